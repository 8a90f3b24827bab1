import { useTranslation } from 'react-i18next';

import { JobDetail } from '../../../components/adminJobs/JobDetail';
import { JobFallbackScreen } from '../../../components/adminJobs/JobFallbackScreen';
import { ConnectionBanner } from '../../../components/shared/ConnectionBanner';
import { useJob } from '../../../hooks/useJobs';
import type { ScreenProps } from '../../../types/navigation';

export function AdminJobDetailScreen({ route }: ScreenProps<'AdminJobDetail'>) {
  const { t } = useTranslation();
  const query = useJob(route.params.jobId);
  if (!query.data) return <JobFallbackScreen title={t('adminJobs.detail.title')} query={query} />;
  return <JobDetail job={query.data} connectionBanner={<ConnectionBanner query={query} />} />;
}
