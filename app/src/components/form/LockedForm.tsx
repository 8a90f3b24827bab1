import { EDITABLE_STATUSES, type FormSections } from '@orada/domain';
import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useWork } from '../../hooks/useFieldwork';
import { useDiscardProof } from '../../hooks/useOpenDraft';
import { usePhotoUriLoader } from '../../hooks/usePhotoUri';
import type { Work } from '../../types/fieldwork';
import { CancellationNotice } from '../myJobs/CancellationNotice';
import { ActionRow, Banner, ConfirmSheet, DetailLine, Screen } from '../ui';
import { AnswerList } from './AnswerList';

interface LockedFormProps {
  assignmentId: string;
  template: FormSections;
  header: ReactNode;
}

function LockNotice({ work: { assignment, hasUnsentEdits } }: { work: Work }) {
  const { t } = useTranslation();
  if (assignment.status === 'cancelled') {
    return (
      <>
        <CancellationNotice assignment={assignment} />
        <DetailLine icon={Lock}>{t('form.cancelled.message')}</DetailLine>
      </>
    );
  }
  if (assignment.status === 'submitted') {
    return (
      <Banner
        tone={hasUnsentEdits ? 'warning' : 'success'}
        title={t('form.submitted.title')}
        message={t(hasUnsentEdits ? 'refusals.form_already_received' : 'form.submitted.message')}
      />
    );
  }
  return (
    <Banner
      tone="primary"
      icon={Clock}
      title={t('form.queued.title')}
      message={t('form.queued.message')}
    />
  );
}

function QueuedFormActions({ assignmentId }: { assignmentId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const discardProof = useDiscardProof(assignmentId);
  // A queued form is opened to be edited, but it also becomes queued while under Submit check.
  const [isWarningOpen, setIsWarningOpen] = useState(() => navigation.isFocused());
  return (
    <>
      <ActionRow
        secondary={{ label: t('common.edit'), onPress: () => setIsWarningOpen(true) }}
        primary={{
          label: t('form.queued.showStatus'),
          onPress: () => navigation.navigate('SubmitConfirmation', { assignmentId }, { pop: true }),
        }}
      />
      {isWarningOpen && (
        <ConfirmSheet
          title={t('form.queued.editTitle')}
          message={t('form.queued.editMessage')}
          error={discardProof.isError ? t('form.queued.editFailed') : null}
          confirm={{
            label: t('form.queued.editConfirm'),
            variant: 'danger',
            isLoading: discardProof.isPending,
            onPress: discardProof.mutate,
          }}
          onClose={() => setIsWarningOpen(false)}
        />
      )}
    </>
  );
}

/** The draft of a queued, submitted or cancelled job, with the reason why it cannot be edited. */
export function LockedForm({ assignmentId, template, header }: LockedFormProps) {
  const work = useWork(assignmentId);
  const loadUri = usePhotoUriLoader(assignmentId);
  if (!work) return null;
  const isQueued = EDITABLE_STATUSES.includes(work.assignment.status);
  return (
    <Screen
      isScrollable={false}
      header={header}
      footer={isQueued && <QueuedFormActions assignmentId={assignmentId} />}
    >
      <AnswerList
        template={template}
        answers={work.answers}
        photos={work.photos}
        loadUri={loadUri}
        header={<LockNotice work={work} />}
      />
    </Screen>
  );
}
