import { type Assignment, getJobStage, type Job, MINUTE_MS } from '@orada/domain';
import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOfflineReason } from '../../hooks/useConnection';
import { useRefreshJobs } from '../../hooks/useJobMutations';
import { useJobAssignment } from '../../hooks/useJobs';
import { useNow } from '../../hooks/useNow';
import type { CampaignCounts } from '../../services/queries/campaigns';
import { JobHeading } from '../common/JobHeading';
import {
  ActionRow,
  Banner,
  type ButtonProps,
  IconButton,
  Row,
  Screen,
  ScreenHeader,
  SheetSequence,
} from '../ui';
import { AssignmentCard } from './AssignmentCard';
import { CampaignCard } from './CampaignCard';
import { CampaignSheet } from './CampaignSheet';
import { CancelJobSheet } from './CancelJobSheet';
import { JobDescription } from './JobDescription';
import { JobMenuSheet } from './JobMenuSheet';
import { JobNotice } from './JobNotice';
import { JobStageBadge } from './JobStageBadge';
import { OfferSummaryCard } from './OfferSummaryCard';
import { UnassignSheet } from './UnassignSheet';
import { useNextJobAction } from './useNextJobAction';

/** A sheet keeps its assignment or counts, because the job changes before the call returns. */
type OpenSheet =
  | { kind: 'menu' }
  | { kind: 'unassign'; assignment: Assignment }
  | { kind: 'cancel'; assignment: Assignment | null }
  | { kind: 'campaign'; counts: CampaignCounts };

export function JobDetail({ job, connectionBanner }: { job: Job; connectionBanner: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refreshJobs = useRefreshJobs();
  const offlineReason = useOfflineReason();
  const now = useNow(MINUTE_MS);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const assignmentQuery = useJobAssignment(job);
  const assignment = assignmentQuery.data ?? null;
  const currentAssignment = job.assignmentId ? assignment : null;
  const stage = getJobStage(job, now);

  const closeSheet = () => setSheet(null);
  const confirmUnassign = (target: Assignment) =>
    setSheet({ kind: 'unassign', assignment: target });
  const nextAction = useNextJobAction({ job, stage, assignment, onReassign: confirmUnassign });
  const defaultAction: ButtonProps =
    stage === 'completed' || stage === 'cancelled'
      ? {
          icon: Copy,
          label: t('adminJobs.actions.duplicate'),
          onPress: () => navigation.navigate('JobCreate', { sourceJobId: job.id }),
        }
      : {
          icon: Pencil,
          label: t('common.edit'),
          onPress: () => navigation.navigate('JobEdit', { jobId: job.id }),
        };

  return (
    <Screen
      onRefresh={refreshJobs}
      header={
        <ScreenHeader
          title={t('adminJobs.detail.title')}
          onBack={() => navigation.goBack()}
          trailing={
            <IconButton
              icon={Ellipsis}
              label={t('common.moreActions')}
              onPress={() => setSheet({ kind: 'menu' })}
            />
          }
        />
      }
      footer={
        <ActionRow
          note={nextAction?.isDisabled ? offlineReason : null}
          primary={nextAction ?? { variant: 'secondary', ...defaultAction }}
        />
      }
    >
      {connectionBanner}
      <JobHeading
        size="page"
        title={job.title}
        subtitle={`${job.companyName} · ${t(`catalogue.jobType.${job.type}`)}`}
        feeMinor={job.feeMinor}
      />
      <Row>
        <JobStageBadge job={job} assignment={assignment} now={now} />
      </Row>
      <JobNotice job={job} stage={stage} assignment={assignment} now={now} />
      {currentAssignment && <AssignmentCard assignment={currentAssignment} />}
      {assignmentQuery.isLoadingError && (
        <Banner
          message={t('adminJobs.detail.assignmentLoadFailed')}
          actions={[{ label: t('common.retry'), onPress: () => void assignmentQuery.refetch() }]}
        />
      )}
      {job.sendCount > 0 && <OfferSummaryCard job={job} />}
      <CampaignCard job={job} onPress={(counts) => setSheet({ kind: 'campaign', counts })} />
      <JobDescription job={job} />

      {sheet && (
        <SheetSequence>
          {sheet.kind === 'menu' && (
            <JobMenuSheet
              job={job}
              stage={stage}
              assignment={currentAssignment}
              onUnassign={confirmUnassign}
              onCancel={() => setSheet({ kind: 'cancel', assignment: currentAssignment })}
              onClose={closeSheet}
            />
          )}
          {sheet.kind === 'unassign' && (
            <UnassignSheet assignment={sheet.assignment} onClose={closeSheet} />
          )}
          {sheet.kind === 'cancel' && (
            <CancelJobSheet jobId={job.id} assignment={sheet.assignment} onClose={closeSheet} />
          )}
          {sheet.kind === 'campaign' && (
            <CampaignSheet job={job} counts={sheet.counts} onClose={closeSheet} />
          )}
        </SheetSequence>
      )}
    </Screen>
  );
}
