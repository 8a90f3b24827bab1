import { type Job, jobAmendmentSchema } from '@orada/domain';
import { useTranslation } from 'react-i18next';

import { useJobCallable } from '../../hooks/useJobMutations';
import { Banner } from '../ui';
import { JobEditForm } from './JobEditForm';
import { RadiusField } from './RadiusField';
import { PinField } from './SiteFields';
import { WindowField } from './WindowField';

const FIELD_NAMES = ['window', 'coordinates', 'radius'] as const;

/** Edits the fields that can change after acceptance. */
export function AssignedJobForm({ job, onSaved }: { job: Job; onSaved: () => void }) {
  const { t } = useTranslation();
  const amendJob = useJobCallable('amendJob');
  return (
    <JobEditForm
      job={job}
      fieldNames={FIELD_NAMES}
      mutation={amendJob}
      onSubmit={(input) =>
        amendJob.mutate(
          { jobId: job.id, amendment: jobAmendmentSchema.parse(input) },
          { onSuccess: onSaved },
        )
      }
    >
      <Banner tone="primary" message={t('jobForm.edit.accepted')} />
      <WindowField isEndOnly />
      <PinField />
      <RadiusField minRadiusM={job.radiusM} />
    </JobEditForm>
  );
}
