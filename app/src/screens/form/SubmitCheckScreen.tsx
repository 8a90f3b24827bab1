import type { Progress } from '@orada/domain';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { ProximityDiagram } from '../../components/location/ProximityDiagram';
import { CheckActions } from '../../components/submitCheck/CheckActions';
import { CheckHeadline } from '../../components/submitCheck/CheckHeadline';
import { ConditionList } from '../../components/submitCheck/ConditionList';
import { Banner, Screen, ScreenHeader, Text } from '../../components/ui';
import type { Tone } from '../../constants/theme';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useWork, useWorkProgress } from '../../hooks/useFieldwork';
import { useJobRedirect } from '../../hooks/useJobRedirect';
import { useSubmitCheck } from '../../hooks/useSubmitCheck';
import { ApiError } from '../../services/api/ApiError';
import type { SubmitCheck } from '../../services/location/evaluateSubmitCheck';
import { getActiveDelivery } from '../../services/myJobs/deliveries';
import type { Work } from '../../types/fieldwork';
import type { ScreenProps } from '../../types/navigation';

/** A share of the screen's height that leaves room for the headline on a small phone. */
const DIAGRAM_HEIGHT_RATIO = 0.255;

function getPositionTone({ failures }: SubmitCheck): Tone {
  if (failures.includes('outside_radius') || failures.includes('mocked_fix')) return 'danger';
  if (failures.includes('low_accuracy') || failures.includes('stale_fix')) return 'warning';
  return failures.length === 0 ? 'success' : 'primary';
}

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
}

function LiveCheck({ work, progress, navigation }: LiveCheckProps) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { id: assignmentId, job } = work.assignment;
  const { check, isSubmitting, submitError, retryCheck, submitForm } = useSubmitCheck(
    assignmentId,
    job,
    progress,
  );
  const isImprovedByMoving = check.status === 'too_far' || check.status === 'inaccurate';

  return (
    <Screen
      header={<ScreenHeader title={t('submitCheck.title')} onBack={() => navigation.goBack()} />}
      footer={
        <CheckActions
          status={check.status}
          isSubmitting={isSubmitting}
          onSubmit={submitForm}
          onRetry={retryCheck}
          onBackToForm={() => navigation.popTo('FormFill', { assignmentId })}
        />
      }
      scrollKey={submitError?.message}
    >
      {submitError && <SubmitErrorBanner error={submitError} />}
      <ProximityDiagram
        site={job}
        position={check.fix}
        positionLabel={t('submitCheck.diagram.you')}
        tone={getPositionTone(check)}
        height={Math.round(height * DIAGRAM_HEIGHT_RATIO)}
      />
      <CheckHeadline check={check} />
      <ConditionList check={check} />
      <Text variant="caption" color="textMuted" align="center">
        {t(isImprovedByMoving ? 'submitCheck.liveNote' : 'submitCheck.privacyNote')}
      </Text>
    </Screen>
  );
}

/** Job detail explains a job that was closed during the check. */
function getRedirectRoute(work: Work | undefined) {
  if (getActiveDelivery(work)) return 'SubmitConfirmation';
  return work?.isEditable ? null : 'JobDetail';
}

export function SubmitCheckScreen({ navigation, route }: ScreenProps<'SubmitCheck'>) {
  const { assignmentId } = route.params;
  const work = useWork(assignmentId);
  const progress = useWorkProgress(work);
  useJobRedirect(getRedirectRoute(work), assignmentId);
  return work && progress && <LiveCheck work={work} progress={progress} navigation={navigation} />;
}
