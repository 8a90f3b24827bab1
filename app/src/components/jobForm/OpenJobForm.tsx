import { getJobStage, type Job, MINUTE_MS } from '@orada/domain';
import { useTranslation } from 'react-i18next';

import { useJobCallable } from '../../hooks/useJobMutations';
import { useNow } from '../../hooks/useNow';
import { Banner, SectionHeader } from '../ui';
import { DETAIL_FIELD_NAMES, DetailFields } from './DetailFields';
import { JobEditForm } from './JobEditForm';
import { MatchCountBanner } from './MatchCountBanner';
import { SITE_FIELD_NAMES, SiteFields } from './SiteFields';
import { TERMS_FIELD_NAMES, TermsFields } from './TermsFields';

const FIELD_NAMES = [...TERMS_FIELD_NAMES, ...SITE_FIELD_NAMES, ...DETAIL_FIELD_NAMES];

/** Edits every field. Dates and fee come first, as the usual reason why nobody accepted. */
export function OpenJobForm({ job, onSaved }: { job: Job; onSaved: () => void }) {
  const { t } = useTranslation();
  const updateJob = useJobCallable('updateJob');
  const stage = getJobStage(job, useNow(MINUTE_MS));
  return (
    <JobEditForm
      job={job}
      fieldNames={FIELD_NAMES}
      mutation={updateJob}
      onSubmit={(input) => updateJob.mutate({ jobId: job.id, job: input }, { onSuccess: onSaved })}
    >
      {stage === 'offered' && <Banner tone="warning" message={t('jobForm.edit.withdrawsOffers')} />}
      {stage === 'window_ended' && (
        <Banner tone="warning" message={t('adminJobs.notices.window_ended')} />
      )}
      <SectionHeader title={t('jobForm.steps.terms.name')} />
      <TermsFields />
      <SectionHeader title={t('jobForm.steps.site.name')} />
      <SiteFields />
      <MatchCountBanner />
      <SectionHeader title={t('jobForm.steps.details.name')} />
      <DetailFields />
    </JobEditForm>
  );
}
