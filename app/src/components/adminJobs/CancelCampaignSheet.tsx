import type { Job } from '@orada/domain';
import { useTranslation } from 'react-i18next';

import { useUserServices } from '../../contexts/ServicesContext';
import { useCampaignChange } from '../../hooks/useCampaign';
import { BatchProgress } from '../common/BatchProgress';
import { ServerActionSheet } from '../common/ServerActionSheet';
import { showToast } from '../ui';

interface CancelCampaignSheetProps {
  /** Any job of the campaign. */
  job: Job;
  openCount: number;
  onClose: () => void;
}

export function CancelCampaignSheet({ job, openCount, onClose }: CancelCampaignSheetProps) {
  const { t } = useTranslation();
  const { api } = useUserServices();
  const { mutation, progress } = useCampaignChange(job);
  const cancelJob = ({ id }: Job) => api.call('cancelJob', { jobId: id, isOpenOnly: true });

  function finishCancellation(count: number) {
    onClose();
    showToast({ message: t('adminJobs.campaign.cancel.done', { count }) });
  }

  return (
    <ServerActionSheet
      isDestructive
      title={t('adminJobs.campaign.cancel.title', { count: openCount })}
      message={t('adminJobs.campaign.cancel.message')}
      confirmLabel={t('adminJobs.campaign.cancel.confirm')}
      dismissLabel={t('adminJobs.keep')}
      mutation={mutation}
      onConfirm={() => mutation.mutate(cancelJob, { onSuccess: finishCancellation })}
      onClose={onClose}
    >
      {progress && <BatchProgress label={t('adminJobs.campaign.cancel.progress')} {...progress} />}
    </ServerActionSheet>
  );
}
