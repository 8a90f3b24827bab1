import {
  type Assignment,
  type CancelReason,
  isSendExpired,
  type Job,
  type JobStage,
} from '@orada/domain';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { useInspectorNames } from '../../hooks/useInspectorNames';
import { Banner } from '../ui';

function CancellationNotice({
  assignment,
  reason,
}: {
  assignment: Assignment;
  reason: CancelReason;
}) {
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
    />
  );
}

interface JobNoticeProps {
  job: Job;
  stage: JobStage;
  assignment: Assignment | null;
  now: number;
}

/** Says why the job's last assignment ended, and why the job needs action. */
export function JobNotice({ job, stage, assignment, now }: JobNoticeProps) {
  const { t } = useTranslation();
  return (
    <>
      {assignment?.cancelReason && (
        <CancellationNotice assignment={assignment} reason={assignment.cancelReason} />
      )}
      {(stage === 'unmatched' || stage === 'window_ended' || stage === 'overdue') && (
        <Banner tone="warning" message={t(`adminJobs.notices.${stage}`)} />
      )}
      {stage === 'no_active_offers' && (
        <Banner
          tone="warning"
          message={t(
            isSendExpired(job, now)
              ? 'adminJobs.notices.expired'
              : 'adminJobs.notices.noRecipients',
          )}
        />
      )}
    </>
  );
}
