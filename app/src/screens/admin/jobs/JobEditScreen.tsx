import { useTranslation } from 'react-i18next';

import { JobFallbackScreen } from '../../../components/adminJobs/JobFallbackScreen';
import { AssignedJobForm } from '../../../components/jobForm/AssignedJobForm';
import { OpenJobForm } from '../../../components/jobForm/OpenJobForm';
import { showToast } from '../../../components/ui';
import { useJobSnapshot } from '../../../hooks/useJobs';
import type { ScreenProps } from '../../../types/navigation';

export function JobEditScreen({ navigation, route }: ScreenProps<'JobEdit'>) {
  const { t } = useTranslation();
  const { jobId } = route.params;
  const query = useJobSnapshot(jobId);
  const job = query.data;

  function finishEdit() {
    showToast({ message: t('jobForm.edit.saved') });
    navigation.popTo('AdminJobDetail', { jobId });
  }

  if (!job) return <JobFallbackScreen title={t('jobForm.edit.title')} query={query} />;
  const Form = job.status === 'assigned' ? AssignedJobForm : OpenJobForm;
  return <Form job={job} onSaved={finishEdit} />;
}
