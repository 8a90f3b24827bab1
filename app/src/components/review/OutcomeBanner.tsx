import type { Assignment } from '@orada/domain';
import Ban from 'lucide-react-native/icons/ban';
import Clock from 'lucide-react-native/icons/clock';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { Banner, DetailLine } from '../ui';

/** The decision on the latest attempt. Renders nothing while that awaits review. */
export function OutcomeBanner({ assignment }: { assignment: Assignment }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { status, job, reviewNote, cancelReason, cancelNote } = assignment;
  const time = formatDateTime(assignment.reviewedAt ?? assignment.updatedAt, 'inline');

  if (status === 'approved') {
    const title = t('review.outcome.approved', { time });
    return <Banner tone="success" title={title} message={t('review.outcome.approvedMessage')} />;
  }
  if (status === 'returned') {
    const title = t('review.outcome.returned', { time });
    return (
      <>
        <Banner tone="warning" icon={Undo2} title={title} message={reviewNote ?? ''} />
        <DetailLine icon={Clock}>
          {t('review.outcome.correctionDue', { time: formatDateTime(job.windowEnd, 'inline') })}
        </DetailLine>
      </>
    );
  }
  if (cancelReason === 'rejected') {
    const title = t('review.outcome.rejected', { time });
    return <Banner tone="danger" icon={Ban} title={title} message={cancelNote ?? ''} />;
  }
  return status === 'cancelled' ? <Banner message={t('refusals.submission_withdrawn')} /> : null;
}
