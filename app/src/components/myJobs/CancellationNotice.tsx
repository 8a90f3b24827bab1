import type { Assignment } from '@orada/domain';
import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';

import { Banner } from '../ui';

export function CancellationNotice({ assignment }: { assignment: Assignment }) {
  const { t } = useTranslation();
  const { cancelReason, cancelNote } = assignment;
  const reason = t(`myJobs.cancelReasons.${cancelReason ?? 'job_cancelled'}`);
  if (!cancelNote) return <Banner icon={Ban} message={reason} />;
  return <Banner icon={Ban} title={reason} message={cancelNote} />;
}
