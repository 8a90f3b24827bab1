import { MINUTE_MS } from '@orada/domain';
import { useTranslation } from 'react-i18next';

import { JobFallbackScreen } from '../../../components/adminJobs/JobFallbackScreen';
import { JobCreateForm } from '../../../components/jobForm/JobCreateForm';
import { useJobSnapshot, useTemplateEntries } from '../../../hooks/useJobs';
import { useLanguage } from '../../../hooks/useLanguage';
import { useNow } from '../../../hooks/useNow';
import { createDuplicateValues, createEmptyValues } from '../../../services/jobs/jobFormValues';
import type { ScreenProps } from '../../../types/navigation';

interface DuplicateJobFormProps {
  sourceJobId: string;
  now: number;
  onCreated: (jobId: string) => void;
}

function DuplicateJobForm({ sourceJobId, now, onCreated }: DuplicateJobFormProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const jobQuery = useJobSnapshot(sourceJobId);
  const entriesQuery = useTemplateEntries();
  const { data: job } = jobQuery;
  const { data: entries } = entriesQuery;

  if (!job || !entries) {
    return (
      <JobFallbackScreen title={t('adminJobs.newJob')} query={job ? entriesQuery : jobQuery} />
    );
  }
  const defaultValues = createDuplicateValues(job, { language, now, entries });
  return <JobCreateForm defaultValues={defaultValues} onCreated={onCreated} />;
}

export function JobCreateScreen({ navigation, route }: ScreenProps<'JobCreate'>) {
  const now = useNow(MINUTE_MS);
  const openJob = (jobId: string) => navigation.replace('AdminJobDetail', { jobId });
  return route.params ? (
    <DuplicateJobForm sourceJobId={route.params.sourceJobId} now={now} onCreated={openJob} />
  ) : (
    <JobCreateForm defaultValues={createEmptyValues(now)} onCreated={openJob} />
  );
}
