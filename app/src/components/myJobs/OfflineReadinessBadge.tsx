import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { useTranslation } from 'react-i18next';

import type { Work } from '../../types/fieldwork';
import { Badge } from '../ui';

/** Whether the form would open at a site without a connection. */
export function OfflineReadinessBadge({ work }: { work: Work }) {
  const { t } = useTranslation();
  if (work.isReadyOffline) {
    return <Badge icon={CircleCheck} tone="primary" label={t('myJobs.readiness.ready')} />;
  }
  if (work.formStatus === 'downloading' && !work.hasDownloadFailed) {
    return <Badge icon={CloudDownload} tone="neutral" label={t('myJobs.readiness.downloading')} />;
  }
  return <Badge icon={CircleAlert} tone="warning" label={t('myJobs.readiness.notReady')} />;
}
