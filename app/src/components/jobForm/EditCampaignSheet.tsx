import { type Job, jobInputSchema } from '@orada/domain';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useUserServices } from '../../contexts/ServicesContext';
import { useCampaignChange } from '../../hooks/useCampaign';
import { useJobForm } from '../../hooks/useJobForm';
import { useLanguage } from '../../hooks/useLanguage';
import { toFormValues, toJobSettings } from '../../services/jobs/jobFormValues';
import { BatchProgress } from '../common/BatchProgress';
import { ServerActionSheet } from '../common/ServerActionSheet';
import { showToast, SwitchRow } from '../ui';
import { FeeField } from './TermsFields';
import { WindowField } from './WindowField';

interface EditCampaignSheetProps {
  /** Any job of the campaign. The form starts from its values. */
  job: Job;
  openCount: number;
  onClose: () => void;
}

/** Sets the window of every open job of a campaign, and optionally the fee. */
export function EditCampaignSheet({ job, openCount, onClose }: EditCampaignSheetProps) {
  const { t } = useTranslation();
  const { api } = useUserServices();
  const { mutation, progress } = useCampaignChange(job);
  const [shouldChangeFee, setShouldChangeFee] = useState(false);
  const { form, isDirty } = useJobForm({
    defaultValues: toFormValues(job, useLanguage()),
    stepFieldNames: [shouldChangeFee ? ['window', 'fee'] : ['window']],
  });

  function toggleFeeField(isShown: boolean) {
    form.resetField('fee');
    setShouldChangeFee(isShown);
  }

  function finishEdit(count: number) {
    onClose();
    showToast({ message: t('adminJobs.campaign.edit.done', { count }) });
  }

  const submitChanges = form.handleSubmit((values) => {
    const { windowStart, windowEnd, feeMinor } = toJobSettings(values, job);
    const changes = { windowStart, windowEnd, ...(shouldChangeFee && { feeMinor }) };
    const updateJob = (openJob: Job) =>
      api.call('updateJob', {
        jobId: openJob.id,
        job: jobInputSchema.parse({ ...openJob, ...changes }),
      });
    mutation.mutate(updateJob, { onSuccess: finishEdit });
  });

  return (
    <ServerActionSheet
      title={t('adminJobs.campaign.edit.title', { count: openCount })}
      message={t('jobForm.edit.withdrawsOffers')}
      confirmLabel={t('common.save')}
      mutation={mutation}
      hasUnsavedInput={isDirty}
      onConfirm={() => void submitChanges()}
      onClose={onClose}
    >
      {progress && <BatchProgress label={t('adminJobs.campaign.edit.progress')} {...progress} />}
      {!mutation.isPending && (
        <FormProvider {...form}>
          <SwitchRow
            label={t('adminJobs.campaign.edit.changeFee')}
            value={shouldChangeFee}
            onChange={toggleFeeField}
          />
          {shouldChangeFee && <FeeField />}
          <WindowField />
        </FormProvider>
      )}
    </ServerActionSheet>
  );
}
