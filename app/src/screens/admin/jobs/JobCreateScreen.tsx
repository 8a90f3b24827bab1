import { useTranslation } from 'react-i18next';

import { JobFallbackScreen } from '../../../components/adminJobs/JobFallbackScreen';
import { DraftErrorScreen } from '../../../components/jobForm/DraftErrorScreen';
import { JobCreateForm } from '../../../components/jobForm/JobCreateForm';
import { useDefaultJobValues } from '../../../hooks/useDefaultJobValues';
import { useStoredDraft } from '../../../hooks/useStoredDraft';
import { jobFormValuesSchema, jobRequestSchema } from '../../../services/jobs/jobFormValues';
import type { ScreenProps } from '../../../types/navigation';

export function JobCreateScreen({ navigation, route }: ScreenProps<'JobCreate'>) {
  const { t } = useTranslation();
  const sourceJobId = route.params?.sourceJobId;
  const { defaultValues, query } = useDefaultJobValues(sourceJobId);
  const draftName = `jobDrafts/${sourceJobId ?? 'new'}`;
  const valuesDraft = useStoredDraft(`${draftName}/values`, jobFormValuesSchema);
  const requestDraft = useStoredDraft(`${draftName}/request`, jobRequestSchema);
  const unreadDrafts = [valuesDraft, requestDraft].filter((draft) => draft.hasReadError);
  const title = t('adminJobs.newJob');

  if (!defaultValues) return <JobFallbackScreen title={title} query={query} />;
  if (unreadDrafts.length > 0) return <DraftErrorScreen title={title} drafts={unreadDrafts} />;
  if (valuesDraft.isLoading || requestDraft.isLoading) return null;
  return (
    <JobCreateForm
      defaultValues={defaultValues}
      valuesDraft={valuesDraft}
      requestDraft={requestDraft}
      onCreated={(jobId) => navigation.replace('AdminJobDetail', { jobId })}
    />
  );
}
