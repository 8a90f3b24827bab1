import type { Assignment, Job, JobStage } from '@orada/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useOfflineReason } from '../../hooks/useConnection';
import { useIsSendingOffers } from '../../hooks/useJobMutations';
import type { ButtonProps } from '../ui';
import { useSendJobOffers } from './useSendJobOffers';

const SENDABLE_STAGES: JobStage[] = ['not_sent', 'unmatched', 'no_active_offers', 'reopened'];

interface NextActionOptions {
  job: Job;
  stage: JobStage;
  /** Null while it is loading. */
  assignment: Assignment | null;
  onReassign: (assignment: Assignment) => void;
}

/** Returns the button that moves the job on, or null if the job is not waiting for the agency. */
export function useNextJobAction({
  job,
  stage,
  assignment,
  onReassign,
}: NextActionOptions): ButtonProps | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sendJobOffers = useSendJobOffers();
  const isLoading = useIsSendingOffers(job.id);
  const isDisabled = useOfflineReason() !== null;

  if (SENDABLE_STAGES.includes(stage)) {
    const label = t(
      stage === 'not_sent' ? 'adminJobs.actions.send' : 'adminJobs.actions.sendAgain',
    );
    return { label, isLoading, isDisabled, onPress: () => void sendJobOffers(job.id) };
  }
  if (stage === 'window_ended') {
    return {
      label: t('adminJobs.actions.changeDates'),
      onPress: () => navigation.navigate('JobEdit', { jobId: job.id }),
    };
  }
  if (!assignment || (stage !== 'overdue' && stage !== 'in_review')) return null;
  if (assignment.submissionCount > 0) {
    return {
      label: t('adminJobs.actions.review'),
      onPress: () => navigation.navigate('SubmissionReview', { assignmentId: assignment.id }),
    };
  }
  return {
    label: t('adminJobs.actions.reassign'),
    isDisabled,
    onPress: () => onReassign(assignment),
  };
}
