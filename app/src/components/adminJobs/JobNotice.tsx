import {
  type Assignment,
  type CancelReason,
  isSendExpired,
  type Job,
  type JobStage,
} from '@orada/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { useInspectorNames } from '../../hooks/useInspectorNames';
import { Banner, type ButtonProps } from '../ui';

interface CancellationNoticeProps {
  assignment: Assignment;
  reason: CancelReason;
  actions: ButtonProps[];
}

function CancellationNotice({ assignment, reason, actions }: CancellationNoticeProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { inspectorId, releaseReason, cancelNote, updatedAt } = assignment;
  const name = useInspectorNames([inspectorId])(inspectorId);
  const explanation = releaseReason ? t(`catalogue.releaseReason.${releaseReason}`) : cancelNote;
  return (
    <Banner
      tone={reason === 'job_cancelled' ? 'neutral' : 'warning'}
      title={t(`adminJobs.cancellations.${reason}`, { name })}
      message={[explanation, formatDateTime(updatedAt)].filter(Boolean).join(' · ')}
      actions={actions}
    />
  );
}

interface JobNoticeProps {
  job: Job;
  stage: JobStage;
  assignment: Assignment | null;
  now: number;
}

function getNoticeName(job: Job, stage: JobStage, now: number) {
  if (stage === 'no_active_offers') return isSendExpired(job, now) ? 'expired' : 'noRecipients';
  return stage === 'unmatched' || stage === 'window_ended' || stage === 'overdue' ? stage : null;
}

/** Says why the job's last assignment ended, and why the job needs action. */
export function JobNotice({ job, stage, assignment, now }: JobNoticeProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const noticeName = getNoticeName(job, stage, now);
  const editAction = {
    label: t('jobForm.edit.title'),
    onPress: () => navigation.navigate('JobEdit', { jobId: job.id }),
  };
  return (
    <>
      {assignment?.cancelReason && (
        <CancellationNotice
          assignment={assignment}
          reason={assignment.cancelReason}
          actions={stage === 'reopened' ? [editAction] : []}
        />
      )}
      {noticeName && (
        <Banner
          tone="warning"
          message={t(`adminJobs.notices.${noticeName}`)}
          // After the window, editing is the screen's primary action.
          actions={stage === 'window_ended' ? [] : [editAction]}
        />
      )}
    </>
  );
}
