import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';

import { getJobGroup, type JobEntry } from '../../services/myJobs/jobGroups';
import { AssignmentStatusBadge } from '../common/AssignmentStatusBadge';
import { Badge } from '../ui';

/** The assignment's status, unless its form has yet to reach the server. */
export function JobStatusBadge({ entry }: { entry: JobEntry }) {
  const { t } = useTranslation();
  const group = getJobGroup(entry);
  switch (group) {
    case 'queued':
      return <Badge icon={CloudUpload} tone="warning" label={t('myJobs.groups.queued')} />;
    case 'refused':
      return <Badge icon={CircleAlert} tone="danger" label={t('myJobs.groups.refused')} />;
    default:
      return <AssignmentStatusBadge status={group} />;
  }
}
