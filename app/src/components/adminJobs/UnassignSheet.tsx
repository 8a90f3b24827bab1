import { type Assignment, MINUTE_MS } from '@orada/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useJobCallable } from '../../hooks/useJobMutations';
import { useNow } from '../../hooks/useNow';
import { showToast } from '../ui';
import { EndAssignmentSheet } from './EndAssignmentSheet';

interface UnassignSheetProps {
  assignment: Assignment;
  onClose: () => void;
}

/** A job whose window has ended cannot be sent again, so its edit screen opens afterwards. */
export function UnassignSheet({ assignment, onClose }: UnassignSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unassignJob = useJobCallable('unassignJob');
  const needsNewDates = assignment.job.windowEnd <= useNow(MINUTE_MS);

  function finishUnassignment() {
    onClose();
    if (needsNewDates) navigation.navigate('JobEdit', { jobId: assignment.jobId });
    else showToast({ message: t('adminJobs.unassign.done') });
  }

  return (
    <EndAssignmentSheet
      assignment={assignment}
      title={t('adminJobs.unassign.title')}
      message={t(needsNewDates ? 'adminJobs.unassign.endedMessage' : 'adminJobs.unassign.message')}
      confirmLabel={t('adminJobs.actions.unassign')}
      mutation={unassignJob}
      onConfirm={(note) =>
        unassignJob.mutate({ assignmentId: assignment.id, note }, { onSuccess: finishUnassignment })
      }
      onClose={onClose}
    />
  );
}
