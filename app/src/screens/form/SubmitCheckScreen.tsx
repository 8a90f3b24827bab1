import type { Progress } from '@orada/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AccessMessage } from '../../components/submitCheck/AccessMessage';
import { CheckActions } from '../../components/submitCheck/CheckActions';
import { CheckDetails } from '../../components/submitCheck/CheckDetails';
import { Banner, Screen, ScreenHeader } from '../../components/ui';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useWork, useWorkProgress } from '../../hooks/useFieldwork';
import { useJobRedirect } from '../../hooks/useJobRedirect';
import { useSubmitCheck } from '../../hooks/useSubmitCheck';
import { ApiError } from '../../services/api/ApiError';
import { getActiveDelivery } from '../../services/myJobs/deliveries';
import type { Work } from '../../types/fieldwork';
import type { ScreenProps } from '../../types/navigation';

function SubmitErrorBanner({ error }: { error: Error }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const message =
    error instanceof ApiError ? getErrorMessage(error) : t('submitCheck.storageFailure');
  return <Banner tone="danger" title={t('submitCheck.notSubmitted')} message={message} />;
}

interface LiveCheckProps extends Pick<ScreenProps<'SubmitCheck'>, 'navigation'> {
  work: Work;
  progress: Progress;
  onSubmitted: () => void;
}

function LiveCheck({ work, progress, onSubmitted, navigation }: LiveCheckProps) {
  const { t } = useTranslation();
  const { check, isSubmitting, submitError, retryCheck, submitForm } = useSubmitCheck(
    work,
    progress,
    onSubmitted,
  );

  return (
    <Screen
      header={<ScreenHeader title={t('submitCheck.title')} onBack={() => navigation.goBack()} />}
      footer={
        <CheckActions
          status={check.status}
          isSubmitting={isSubmitting}
          onSubmit={submitForm}
          onRetry={retryCheck}
          onBackToForm={() => navigation.popTo('FormFill', { assignmentId: work.assignment.id })}
        />
      }
      scrollKey={submitError?.message}
    >
      {submitError && <SubmitErrorBanner error={submitError} />}
      {check.status === check.accessFailure ? (
        <AccessMessage failure={check.accessFailure} />
      ) : (
        <CheckDetails check={check} />
      )}
    </Screen>
  );
}

export function SubmitCheckScreen({ navigation, route }: ScreenProps<'SubmitCheck'>) {
  const { assignmentId } = route.params;
  const work = useWork(assignmentId);
  const progress = useWorkProgress(work);
  // The delivery alone would miss a form that the server refuses before the next render.
  const [hasStoredForm, setHasStoredForm] = useState(false);
  const isSubmitted = hasStoredForm || getActiveDelivery(work) !== null;

  // Job detail explains a job that was closed during the check.
  const exitRoute = isSubmitted ? 'SubmitConfirmation' : 'JobDetail';
  useJobRedirect(isSubmitted || !work?.isEditable ? exitRoute : null, assignmentId);

  if (!work || !progress) return null;
  return (
    <LiveCheck
      work={work}
      progress={progress}
      navigation={navigation}
      onSubmitted={() => setHasStoredForm(true)}
    />
  );
}
