import { useTranslation } from 'react-i18next';

import { JobDetail } from '../../../components/adminJobs/JobDetail';
import { JobFallbackScreen } from '../../../components/adminJobs/JobFallbackScreen';
import { ConnectionBanner } from '../../../components/common/ConnectionBanner';
import { useJob, useListedJob } from '../../../hooks/useJobs';
import type { ScreenProps } from '../../../types/navigation';

export function AdminJobDetailScreen({ route }: ScreenProps<'AdminJobDetail'>) {
  const { t } = useTranslation();
  const query = useJob(route.params.jobId);
  const listedJob = useListedJob(route.params.jobId);
  const job = query.data === undefined ? listedJob : query.data;
  if (!job) return <JobFallbackScreen title={t('adminJobs.detail.title')} query={query} />;

  const connectionBanner = <ConnectionBanner query={query.data ? query : undefined} />;
  return <JobDetail job={job} connectionBanner={connectionBanner} />;
}
