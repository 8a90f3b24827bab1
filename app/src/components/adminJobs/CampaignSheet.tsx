import type { Job } from '@orada/domain';
import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Calendar from 'lucide-react-native/icons/calendar';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import type { CampaignCounts } from '../../services/queries/campaigns';
import { EditCampaignSheet } from '../jobForm/EditCampaignSheet';
import { Column, Divider, MenuAction, Sheet, StatRow, Text } from '../ui';
import { CancelCampaignSheet } from './CancelCampaignSheet';

const STATUSES = ['open', 'assigned', 'completed'] as const;

interface CampaignSheetProps {
  job: Job;
  counts: CampaignCounts;
  onClose: () => void;
}

/** The progress and the actions of the job's campaign. It must be inside a `SheetSequence`. */
export function CampaignSheet({ job, counts, onClose }: CampaignSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatCount } = useFormatters();
  const [action, setAction] = useState<'edit' | 'cancel' | null>(null);

  function repeatCampaign() {
    onClose();
    navigation.navigate('JobImport', { sourceJobId: job.id });
  }

  if (action) {
    const ActionSheet = action === 'edit' ? EditCampaignSheet : CancelCampaignSheet;
    return <ActionSheet job={job} openCount={counts.open} onClose={onClose} />;
  }
  return (
    <Sheet title={t('adminJobs.campaign.title')} onClose={onClose}>
      <Text color="textMuted">{t('adminJobs.campaign.message')}</Text>
      <StatRow
        stats={STATUSES.map((status) => ({
          label: t(`adminJobs.filters.${status}`),
          value: formatCount(counts[status]),
        }))}
      />
      <Divider />
      <Column>
        <MenuAction icon={Copy} label={t('adminJobs.campaign.repeat')} onPress={repeatCampaign} />
        {counts.open > 0 && (
          <>
            <MenuAction
              icon={Calendar}
              label={t('adminJobs.campaign.edit.action')}
              onPress={() => setAction('edit')}
            />
            <MenuAction
              isDestructive
              icon={Ban}
              label={t('adminJobs.campaign.cancel.action')}
              onPress={() => setAction('cancel')}
            />
          </>
        )}
      </Column>
    </Sheet>
  );
}
