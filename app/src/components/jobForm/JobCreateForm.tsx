import { useNavigation } from '@react-navigation/native';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/ServicesContext';
import { useDraftJobForm } from '../../hooks/useDraftJobForm';
import { useCreateJob } from '../../hooks/useJobMutations';
import type { StoredDraft } from '../../hooks/useStoredDraft';
import { type JobFormValues, type JobRequest, toJobInput } from '../../services/jobs/jobFormValues';
import { useSendJobOffers } from '../adminJobs/useSendJobOffers';
import { SubmitFooter } from '../common/SubmitFooter';
import { UnsavedChangesGuard } from '../common/UnsavedChangesGuard';
import { ActionRow, Divider, PageIntro, Screen, StepHeader, SwitchRow } from '../ui';
import { DETAIL_FIELD_NAMES, DetailFields } from './DetailFields';
import { DraftNotice } from './DraftNotice';
import { MatchCountBanner } from './MatchCountBanner';
import { SITE_FIELD_NAMES, SiteFields } from './SiteFields';
import { TERMS_FIELD_NAMES, TermsFields } from './TermsFields';

const STEPS = ['details', 'site', 'terms'] as const;
const STEP_FIELD_NAMES = [DETAIL_FIELD_NAMES, SITE_FIELD_NAMES, TERMS_FIELD_NAMES];

interface JobCreateFormProps {
  defaultValues: JobFormValues;
  valuesDraft: StoredDraft<JobFormValues>;
  /** Stored with each request, so that a retry after a restart cannot create a second job. */
  requestDraft: StoredDraft<JobRequest>;
  onCreated: (jobId: string) => void;
}

export function JobCreateForm({
  defaultValues,
  valuesDraft,
  requestDraft,
  onCreated,
}: JobCreateFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { crypto } = useServices();
  const createJob = useCreateJob();
  const sendJobOffers = useSendJobOffers();
  const restoredRequest = valuesDraft.initialDraft ? requestDraft.initialDraft : null;
  const [newJobId] = useState(() => crypto.createId());
  const [shouldSend, setShouldSend] = useState(true);
  const { form, isDirty, stepIndex, errorNote, goToNextStep, goToPreviousStep } = useDraftJobForm(
    valuesDraft,
    {
      defaultValues,
      stepFieldNames: STEP_FIELD_NAMES,
    },
  );
  const [step = 'details', nextStep] = STEPS.slice(stepIndex);
  const backButton = goToPreviousStep && { label: t('common.back'), onPress: goToPreviousStep };

  function removeDrafts() {
    valuesDraft.removeDraft();
    requestDraft.removeDraft();
  }

  function finishCreation(jobId: string) {
    removeDrafts();
    if (shouldSend) void sendJobOffers(jobId);
    onCreated(jobId);
  }

  const submitJob = form.handleSubmit((values) => {
    const { title, coordinates } = values;
    // Another job that is typed over a restored draft must not replace the one already stored.
    const isRetry = restoredRequest?.title === title && restoredRequest.coordinates === coordinates;
    const jobId = isRetry ? restoredRequest.jobId : newJobId;
    requestDraft.saveDraft({ jobId, title, coordinates });
    createJob.mutate(
      { jobId, job: toJobInput(values) },
      { onSuccess: () => finishCreation(jobId) },
    );
  });

  const footer = nextStep ? (
    <ActionRow
      note={errorNote}
      secondary={backButton}
      primary={{
        label: t('common.nextStep', { step: t(`jobForm.steps.${nextStep}.name`) }),
        onPress: goToNextStep,
      }}
    />
  ) : (
    <SubmitFooter
      mutation={createJob}
      note={errorNote}
      secondary={backButton}
      primary={{
        label: t(shouldSend ? 'adminJobs.actions.send' : 'jobForm.saveJob'),
        icon: shouldSend ? Send : undefined,
        onPress: () => void submitJob(),
      }}
    />
  );

  return (
    <FormProvider {...form}>
      <Screen
        scrollKey={step}
        header={
          <StepHeader
            title={t('adminJobs.newJob')}
            stepIndex={stepIndex}
            stepCount={STEPS.length}
            onBack={() => navigation.goBack()}
          />
        }
        footer={footer}
      >
        <PageIntro title={t(`jobForm.steps.${step}.title`)} />
        <DraftNotice storedDrafts={[valuesDraft]} isInitialStep={stepIndex === 0} />
        {step === 'details' && <DetailFields />}
        {step === 'site' && <SiteFields />}
        {step === 'terms' && (
          <>
            <TermsFields />
            <Divider />
            <SwitchRow label={t('jobForm.sendNow')} value={shouldSend} onChange={setShouldSend} />
          </>
        )}
        {step !== 'details' && <MatchCountBanner />}
      </Screen>
      <UnsavedChangesGuard
        hasUnsavedChanges={isDirty}
        onStepBack={goToPreviousStep}
        onDiscard={removeDrafts}
      />
    </FormProvider>
  );
}
