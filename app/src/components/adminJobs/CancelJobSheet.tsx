import type { Assignment } from '@orada/domain';
import { useTranslation } from 'react-i18next';

import { useJobCallable } from '../../hooks/useJobMutations';
import { ServerActionSheet } from '../common/ServerActionSheet';
import { showToast } from '../ui';
import { EndAssignmentSheet } from './EndAssignmentSheet';

interface CancelJobSheetProps {
  jobId: string;
  /** Null for an open job. */
  assignment: Assignment | null;
  onClose: () => void;
}

export function CancelJobSheet({ jobId, assignment, onClose }: CancelJobSheetProps) {
  const { t } = useTranslation();
  const cancelJob = useJobCallable('cancelJob');

  function finishCancellation() {
    onClose();
    showToast({ message: t('adminJobs.cancel.done') });
  }

  const sheetProps = {
    title: t('adminJobs.cancel.title'),
    message: t(assignment ? 'adminJobs.cancel.assignedMessage' : 'adminJobs.cancel.openMessage'),
    confirmLabel: t('adminJobs.actions.cancel'),
    mutation: cancelJob,
    onConfirm: (note?: string) =>
      cancelJob.mutate({ jobId, note, isOpenOnly: !assignment }, { onSuccess: finishCancellation }),
    onClose,
  };
  return assignment ? (
    <EndAssignmentSheet assignment={assignment} {...sheetProps} />
  ) : (
    <ServerActionSheet isDestructive dismissLabel={t('adminJobs.keep')} {...sheetProps} />
  );
}
