import { type Assignment, getJobStage, type Job, matchesSearch } from '@orada/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SIZES, SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useInspectorNames } from '../../hooks/useInspectorNames';
import { useJobAssignment } from '../../hooks/useJobs';
import { JobHeading } from '../common/JobHeading';
import { Button, Card, Divider, Pressable, Row, Text } from '../ui';
import { JobStageBadge } from './JobStageBadge';
import { useNextJobAction } from './useNextJobAction';

interface JobCardProps {
  job: Job;
  now: number;
  onReassign: (assignment: Assignment) => void;
}

function InspectorName({ inspectorId }: { inspectorId: string }) {
  return useInspectorNames([inspectorId])(inspectorId);
}

export function JobCard({ job, now, onReassign }: JobCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDay, formatDuration, formatWindow } = useFormatters();
  const stage = getJobStage(job, now);
  const assignment = useJobAssignment(stage === 'cancelled' ? null : job).data ?? null;
  const nextAction = useNextJobAction({ job, stage, assignment, onReassign });
  const hasMissedWindow = stage === 'overdue' || stage === 'window_ended';
  const dates = hasMissedWindow
    ? t('adminJobs.ended', { day: formatDay(job.windowEnd, 'inline') })
    : formatWindow(job);
  // An imported title is often only the branch's name, which several clients can share.
  const isCompanyInTitle = matchesSearch(job.companyName, job.title);

  return (
    <Card testID="job-card" style={styles.card}>
      <Pressable
        style={styles.heading}
        onPress={() => navigation.navigate('AdminJobDetail', { jobId: job.id })}
      >
        <JobHeading
          category={job.companyCategory}
          title={job.title}
          subtitle={isCompanyInTitle ? dates : `${job.companyName}\n${dates}`}
          feeMinor={job.feeMinor}
        />
      </Pressable>
      <Divider />
      <Row wrap gap="md" lineGap="none" justify="space-between" style={styles.footer}>
        <Row style={styles.badge}>
          <JobStageBadge job={job} assignment={assignment} now={now} />
        </Row>
        {nextAction ? (
          <Button
            variant="link"
            accessibilityLabel={`${nextAction.label}: ${job.title}`}
            {...nextAction}
          />
        ) : (
          <Text variant="caption" color="textMuted" style={styles.note}>
            {stage === 'offered' &&
              t('adminJobs.timeLeft', {
                duration: formatDuration((job.offersExpireAt ?? now) - now),
              })}
            {assignment && <InspectorName inspectorId={assignment.inspectorId} />}
          </Text>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 0, paddingBottom: SPACING.xs },
  heading: { paddingTop: SPACING.lg, paddingBottom: SPACING.md },
  footer: { paddingTop: 2 },
  badge: { minHeight: SIZES.touchTarget, maxWidth: '100%', paddingVertical: SPACING.sm },
  note: { paddingVertical: SPACING.sm },
});
