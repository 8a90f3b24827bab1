import { MINUTE_MS } from '@orada/domain';
import { useTranslation } from 'react-i18next';

import { ConnectionBanner } from '../../components/common/ConnectionBanner';
import { JobHeading } from '../../components/common/JobHeading';
import { SiteMap } from '../../components/common/SiteMap';
import { JobFacts } from '../../components/myJobs/JobFacts';
import { JobFallback } from '../../components/myJobs/JobFallback';
import { JobNotices } from '../../components/myJobs/JobNotices';
import { JobProgress } from '../../components/myJobs/JobProgress';
import { JobStatusBadge } from '../../components/myJobs/JobStatusBadge';
import { OfflineReadinessBadge } from '../../components/myJobs/OfflineReadinessBadge';
import { RemoveJobButton } from '../../components/myJobs/RemoveJobButton';
import { useFormAction } from '../../components/myJobs/useFormAction';
import { useSendAction } from '../../components/myJobs/useSendAction';
import { AgencyContactCard } from '../../components/profile/AgencyContactCard';
import { ActionRow, DetailSkeleton, Row, Screen, ScreenHeader } from '../../components/ui';
import { useJobEntry } from '../../hooks/useAssignments';
import { useNow } from '../../hooks/useNow';
import { hasMissedWindow, isFormDue, type JobEntry } from '../../services/myJobs/jobGroups';
import type { ScreenProps } from '../../types/navigation';

function DetailActions({ entry, onViewAnswers }: { entry: JobEntry; onViewAnswers: () => void }) {
  const { t } = useTranslation();
  const formAction = useFormAction(entry);
  const sendAction = useSendAction(entry.work);
  return (
    <ActionRow
      secondary={sendAction}
      primary={formAction ?? { label: t('myJobs.actions.viewAnswers'), onPress: onViewAnswers }}
    />
  );
}

export function JobDetailScreen({ navigation, route }: ScreenProps<'JobDetail'>) {
  const { assignmentId } = route.params;
  const { t } = useTranslation();
  const { entry, query } = useJobEntry(assignmentId);
  const now = useNow(MINUTE_MS);
  const title = t('myJobs.detail.title');
  if (!entry) return <JobFallback title={title} query={query} skeleton={<DetailSkeleton />} />;

  const { assignment, work } = entry;
  const { job } = assignment;
  const hasForm = work !== undefined || assignment.latestSubmissionId !== null;
  // A missed window is the one notice that only the agency can resolve.
  const needsAgency = hasMissedWindow(entry, now);
  const contactCard = <AgencyContactCard subject={job.title} />;
  const viewAnswers = () => navigation.navigate('SubmittedAnswers', { assignmentId });
  const showMyJobs = () => navigation.popTo('InspectorTabs', { screen: 'MyJobs' });

  return (
    <Screen
      header={<ScreenHeader title={title} onBack={() => navigation.goBack()} />}
      footer={hasForm && <DetailActions entry={entry} onViewAnswers={viewAnswers} />}
    >
      <ConnectionBanner offlineMessage={t('myJobs.detail.offline')} />
      <SiteMap center={job} radiusM={job.radiusM} />
      <JobHeading
        size="page"
        title={job.title}
        subtitle={`${job.companyName} · ${t(`catalogue.jobType.${job.type}`)}`}
        feeMinor={job.feeMinor}
      />
      <Row wrap>
        <JobStatusBadge entry={entry} />
        {work && isFormDue(entry) && <OfflineReadinessBadge work={work} />}
      </Row>
      <JobNotices entry={entry} now={now} />
      <JobProgress entry={entry} />
      {needsAgency && contactCard}
      <JobFacts job={job} />
      {!needsAgency && contactCard}
      {work && <RemoveJobButton work={work} onRemoved={showMyJobs} />}
    </Screen>
  );
}
