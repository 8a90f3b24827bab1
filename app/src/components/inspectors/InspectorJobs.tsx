import type { Inspector } from '@orada/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { useFinishedAssignmentCounts, useUnfinishedAssignments } from '../../hooks/useInspectors';
import { AssignmentRow } from '../common/AssignmentRow';
import {
  Banner,
  Card,
  ListCard,
  SectionHeader,
  Skeleton,
  SkeletonCard,
  StatRow,
  Text,
} from '../ui';

/** An inspector's job counts, and a link to each unfinished job. */
export function InspectorJobs({ inspector }: { inspector: Inspector }) {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const navigation = useNavigation();
  const assignmentQuery = useUnfinishedAssignments(inspector.id);
  const countQuery = useFinishedAssignmentCounts(inspector.id);
  const assignments = assignmentQuery.data;
  const counts = countQuery.data;

  if (!assignments || !counts) {
    const refetchJobs = () => void Promise.all([assignmentQuery.refetch(), countQuery.refetch()]);
    return assignmentQuery.isError || countQuery.isError ? (
      <Banner
        message={t('inspectors.detail.jobsUnavailable')}
        actions={[{ label: t('common.retry'), onPress: refetchJobs }]}
      />
    ) : (
      <Skeleton>
        <SkeletonCard />
      </Skeleton>
    );
  }
  return (
    <>
      <SectionHeader title={t('inspectors.detail.jobs')} />
      <Card>
        <StatRow
          stats={[
            {
              label: t('inspectors.detail.unfinishedCount'),
              value: formatCount(assignments.length),
            },
            {
              label: t('inspectors.detail.approvedCount'),
              value: formatCount(counts.approvedCount),
            },
            {
              label: t('inspectors.detail.cancelledCount'),
              value: formatCount(counts.cancelledCount),
            },
          ]}
        />
      </Card>
      {assignments.length > 0 && (
        <>
          <SectionHeader title={t('inspectors.detail.unfinishedJobs')} />
          {inspector.status === 'suspended' && (
            <Text variant="caption" color="textMuted">
              {t('inspectors.detail.unassignHint')}
            </Text>
          )}
          <ListCard>
            {assignments.map(({ id, jobId, job, status }) => (
              <AssignmentRow
                key={id}
                title={job.title}
                status={status}
                onPress={() => navigation.navigate('AdminJobDetail', { jobId })}
              />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}
