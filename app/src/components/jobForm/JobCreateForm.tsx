import { useNavigation } from '@react-navigation/native';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/ServicesContext';
import { useDraftJobForm } from '../../hooks/useDraftJobForm';
import { useCreateJob } from '../../hooks/useJobMutations';
import type { StoredDraft } from '../../hooks/useStoredDraft';
import { type JobFormValues, toJobInput } from '../../services/jobs/jobFormValues';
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
  /** Stored with the first request, so that a retry after a restart cannot create a second job. */
  jobIdDraft: StoredDraft<string>;
  onCreated: (jobId: string) => void;
}

export function JobCreateForm({
  defaultValues,
  valuesDraft,
  jobIdDraft,
  onCreated,
}: JobCreateFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { crypto } = useServices();
  const createJob = useCreateJob();
  const sendJobOffers = useSendJobOffers();
  const restoredJobId = valuesDraft.initialDraft ? jobIdDraft.initialDraft : null;
  const [jobId] = useState(() => restoredJobId ?? crypto.createId());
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
    jobIdDraft.removeDraft();
  }

  function finishCreation() {
    removeDrafts();
    if (shouldSend) void sendJobOffers(jobId);
    onCreated(jobId);
  }

  const submitJob = form.handleSubmit((values) => {
    jobIdDraft.saveDraft(jobId);
    createJob.mutate({ jobId, job: toJobInput(values) }, { onSuccess: finishCreation });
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
