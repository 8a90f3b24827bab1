import { calculateDistanceM, type Coordinates, findWindowFailure } from '@orada/domain';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { getActiveDelivery } from '../../services/myJobs/deliveries';
import { isFormDue, type JobEntry, needsAction } from '../../services/myJobs/jobGroups';
import { JobHeading } from '../common/JobHeading';
import { ActionRow, Button, Card, Pressable, Row } from '../ui';
import { JobNotices } from './JobNotices';
import { JobProgress } from './JobProgress';
import { OfflineReadinessBadge } from './OfflineReadinessBadge';
import { useFormAction } from './useFormAction';
import { useSendAction } from './useSendAction';

/** Returns the one event in a job's timeline that matters in its current state. */
function getKeyEvent({ assignment, work }: JobEntry, now: number) {
  const { status, job, submittedAt, updatedAt } = assignment;
  if (status === 'approved' || status === 'cancelled') return { name: status, time: updatedAt };
  if (status === 'submitted') return { name: status, time: submittedAt ?? updatedAt };
  const delivery = getActiveDelivery(work);
  if (delivery) return { name: 'completed', time: delivery.submittedAt } as const;
  switch (findWindowFailure(job, now)) {
    case 'window_not_started':
      return { name: 'starts', time: job.windowStart } as const;
    case 'window_ended':
      return { name: 'closed', time: job.windowEnd } as const;
    case null:
      return { name: 'due', time: job.windowEnd } as const;
  }
}

function CardActions({ entry, now }: { entry: JobEntry; now: number }) {
  const { assignment, work } = entry;
  const formAction = useFormAction(entry);
  const sendAction = useSendAction(work);
  if (work && formAction && needsAction(work, now)) {
    const accessibilityLabel = `${formAction.label}, ${assignment.job.title}`;
    return <ActionRow secondary={sendAction} primary={{ ...formAction, accessibilityLabel }} />;
  }
  return sendAction && <Button variant="secondary" {...sendAction} />;
}

interface JobCardProps extends JobEntry {
  /** The inspector's position, if it is known. */
  position: Coordinates | null;
  now: number;
}

/** Memoized, so that the upload progress of one job renders no other card. */
export const JobCard = memo(function JobCard({ position, now, ...entry }: JobCardProps) {
  const { t } = useTranslation();
  const { formatDateTime, formatDistance } = useFormatters();
  const navigation = useNavigation();
  const { assignment, work } = entry;
  const { job } = assignment;

  const event = getKeyEvent(entry, now);
  const subtitleParts = [
    t(`myJobs.events.${event.name}`, { time: formatDateTime(event.time, 'inline') }),
  ];
  if (position && isFormDue(entry)) {
    subtitleParts.push(formatDistance(calculateDistanceM(position, job)));
  }
  const showsReadiness =
    work && isFormDue(entry) && (assignment.status === 'assigned' || !work.isReadyOffline);

  return (
    <Card testID="job-card">
      <Pressable
        accessibilityHint={t('myJobs.detail.hint')}
        onPress={() => navigation.navigate('JobDetail', { assignmentId: assignment.id })}
        style={styles.summary}
      >
        <JobHeading
          category={job.companyCategory}
          title={job.title}
          subtitle={subtitleParts.join(' · ')}
          feeMinor={job.feeMinor}
        />
        <JobNotices entry={entry} now={now} />
        <JobProgress entry={entry} />
        {showsReadiness && (
          <Row>
            <OfflineReadinessBadge work={work} />
          </Row>
        )}
      </Pressable>
      <CardActions entry={entry} now={now} />
    </Card>
  );
});

const styles = StyleSheet.create({
  // Extends over the card's padding, so that all of the card outside the buttons responds.
  summary: { gap: SPACING.md, margin: -SPACING.md, padding: SPACING.md },
});
