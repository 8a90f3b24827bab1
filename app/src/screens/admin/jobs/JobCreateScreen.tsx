import { useTranslation } from 'react-i18next';

import { JobFallbackScreen } from '../../../components/adminJobs/JobFallbackScreen';
import { JobCreateForm } from '../../../components/jobForm/JobCreateForm';
import { useDefaultJobValues } from '../../../hooks/useDefaultJobValues';
import { useStoredDraft } from '../../../hooks/useStoredDraft';
import { jobFormValuesSchema } from '../../../services/jobs/jobFormValues';
import type { ScreenProps } from '../../../types/navigation';

export function JobCreateScreen({ navigation, route }: ScreenProps<'JobCreate'>) {
  const { t } = useTranslation();
  const sourceJobId = route.params?.sourceJobId;
  const { defaultValues, query } = useDefaultJobValues(sourceJobId);
  const storedDraft = useStoredDraft(`jobDrafts/${sourceJobId ?? 'new'}`, jobFormValuesSchema);

  if (!defaultValues) return <JobFallbackScreen title={t('adminJobs.newJob')} query={query} />;
  if (storedDraft.isLoading) return null;
  return (
    <JobCreateForm
      defaultValues={defaultValues}
      storedDraft={storedDraft}
      onCreated={(jobId) => navigation.replace('AdminJobDetail', { jobId })}
    />
  );
}
