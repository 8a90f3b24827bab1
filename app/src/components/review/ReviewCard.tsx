import { type Assignment, DAY_MS, MINUTE_MS } from '@orada/domain';
import Ban from 'lucide-react-native/icons/ban';
import Clock from 'lucide-react-native/icons/clock';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { AssignmentStatusBadge } from '../common/AssignmentStatusBadge';
import { JobHeading } from '../common/JobHeading';
import { Badge, Card, Divider, Row, Text } from '../ui';

/** A submission that has waited this long is highlighted. */
const LONG_WAIT_MS = 2 * DAY_MS;

interface ReviewCardProps {
  assignment: Assignment;
  inspectorName: string;
  now: number;
  onPress: () => void;
}

function ReviewStatusBadge({ assignment, now }: Pick<ReviewCardProps, 'assignment' | 'now'>) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { status, submittedAt } = assignment;
  if (status === 'cancelled')
    return <Badge icon={Ban} tone="danger" label={t('review.rejected')} />;
  if (status !== 'submitted') return <AssignmentStatusBadge status={status} />;

  const waitMs = now - (submittedAt ?? now);
  const label =
    waitMs < MINUTE_MS
      ? t('review.justArrived')
      : t('review.waiting', { duration: formatDuration(waitMs) });
  return <Badge icon={Clock} tone={waitMs < LONG_WAIT_MS ? 'primary' : 'warning'} label={label} />;
}

export function ReviewCard({ assignment, inspectorName, now, onPress }: ReviewCardProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { job, status, submissionCount, submittedAt, reviewedAt, updatedAt } = assignment;
  const isQueued = status === 'submitted';
  return (
    <Card testID="review-card" onPress={onPress}>
      <JobHeading
        category={job.companyCategory}
        title={job.title}
        subtitle={inspectorName || job.form.name}
        feeMinor={job.feeMinor}
      />
      <Divider />
      <Row wrap justify="space-between">
        <ReviewStatusBadge assignment={assignment} now={now} />
        {isQueued && submissionCount > 1 ? (
          <Badge
            icon={Repeat2}
            tone="neutral"
            label={t('review.attempt', { number: submissionCount })}
          />
        ) : (
          <Text variant="caption" color="textMuted">
            {formatDateTime((isQueued ? submittedAt : reviewedAt) ?? updatedAt)}
          </Text>
        )}
      </Row>
    </Card>
  );
}
