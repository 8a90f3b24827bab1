import type { Assignment, Job, JobStage } from '@orada/domain';
import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useTranslation } from 'react-i18next';

import { useOfflineReason } from '../../hooks/useConnection';
import { Banner, Column, MenuAction, Sheet } from '../ui';
import { useSendJobOffers } from './useSendJobOffers';

interface JobMenuSheetProps {
  job: Job;
  stage: JobStage;
  /** The assignment that is not cancelled. Null without one, and while it is loading. */
  assignment: Assignment | null;
  onUnassign: (assignment: Assignment) => void;
  onCancel: () => void;
  onClose: () => void;
}

export function JobMenuSheet({
  job,
  stage,
  assignment,
  onUnassign,
  onCancel,
  onClose,
}: JobMenuSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sendJobOffers = useSendJobOffers();
  const offlineReason = useOfflineReason();
  const isEditable = job.status === 'open' || job.status === 'assigned';
  const canEndAssignment = assignment?.submissionCount === 0;

  function closeAndRun(runAction: () => unknown) {
    onClose();
    runAction();
  }

  return (
    <Sheet title={t('common.moreActions')} onClose={onClose}>
      <Column>
        {isEditable && (
          <MenuAction
            icon={Pencil}
            label={t('jobForm.edit.title')}
            onPress={() => closeAndRun(() => navigation.navigate('JobEdit', { jobId: job.id }))}
          />
        )}
        <MenuAction
          icon={Copy}
          label={t('adminJobs.actions.duplicate')}
          onPress={() =>
            closeAndRun(() => navigation.navigate('JobCreate', { sourceJobId: job.id }))
          }
        />
        {stage === 'offered' && !offlineReason && (
          <MenuAction
            icon={Send}
            label={t('adminJobs.actions.sendAgain')}
            onPress={() => closeAndRun(() => sendJobOffers(job.id))}
          />
        )}
        {canEndAssignment && (
          <MenuAction
            icon={UserMinus}
            label={t('adminJobs.actions.unassign')}
            onPress={() => onUnassign(assignment)}
          />
        )}
        {(job.status === 'open' || canEndAssignment) && (
          <MenuAction
            isDestructive
            icon={Ban}
            label={t('adminJobs.actions.cancel')}
            onPress={onCancel}
          />
        )}
      </Column>
      {isEditable && assignment && !canEndAssignment && (
        <Banner message={t('refusals.work_submitted')} />
      )}
    </Sheet>
  );
}
