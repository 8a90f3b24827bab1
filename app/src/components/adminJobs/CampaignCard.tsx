import type { Job } from '@orada/domain';
import Layers from 'lucide-react-native/icons/layers';
import { useTranslation } from 'react-i18next';

import { useCampaignCounts } from '../../hooks/useCampaign';
import { useFormatters } from '../../hooks/useFormatters';
import type { CampaignCounts } from '../../services/queries/campaigns';
import { InfoRow, ListCard } from '../ui';

interface CampaignCardProps {
  job: Job;
  onPress: (counts: CampaignCounts) => void;
}

/** The link to the actions on the job's campaign. Renders nothing for a single job. */
export function CampaignCard({ job, onPress }: CampaignCardProps) {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const { data: counts } = useCampaignCounts(job);
  if (!counts) return null;
  const jobCount = counts.open + counts.assigned + counts.completed;
  if (jobCount < 2) return null;

  return (
    <ListCard>
      <InfoRow
        icon={Layers}
        title={t('adminJobs.campaign.size', { total: formatCount(jobCount) })}
        subtitle={t('adminJobs.campaign.hint')}
        onPress={() => onPress(counts)}
      />
    </ListCard>
  );
}
