import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useBranchList } from '../../hooks/useBranchList';
import { useDraftJobForm } from '../../hooks/useDraftJobForm';
import { useJobImport } from '../../hooks/useJobMutations';
import type { StoredDraft } from '../../hooks/useStoredDraft';
import { type BranchList, toStoredList } from '../../services/jobs/branchList';
import { type JobFormValues, toJobSettings } from '../../services/jobs/jobFormValues';
import { SubmitFooter } from '../common/SubmitFooter';
import { UnsavedChangesGuard } from '../common/UnsavedChangesGuard';
import { DetailFields } from '../jobForm/DetailFields';
import { DraftNotice } from '../jobForm/DraftNotice';
import { RadiusField } from '../jobForm/RadiusField';
import { TERMS_FIELD_NAMES, TermsFields } from '../jobForm/TermsFields';
import { ActionRow, PageIntro, Screen, StepHeader } from '../ui';
import { ImportConfirmSheet } from './ImportConfirmSheet';
import { ImportPreviewList } from './ImportPreviewList';
import { ImportProgress } from './ImportProgress';
import { ImportSourceFields } from './ImportSourceFields';

const STEPS = ['source', 'preview', 'details', 'terms'] as const;
const STEP_FIELD_NAMES = [
  [],
  [],
  ['company', 'template', 'brief'],
  [...TERMS_FIELD_NAMES, 'radius'],
] as const;

interface ImportFormProps {
  defaultValues: JobFormValues;
  /** With a list, the form opens on its preview. */
  initialList: BranchList | null;
  valuesDraft: StoredDraft<JobFormValues>;
  listDraft: StoredDraft<BranchList>;
}

export function ImportForm({
  defaultValues,
  initialList,
  valuesDraft,
  listDraft,
}: ImportFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [text, setText] = useState('');
  const [includesDoubtfulRows, setIncludesDoubtfulRows] = useState(false);
  const [valuesToConfirm, setValuesToConfirm] = useState<JobFormValues | null>(null);
  const { form, isDirty, stepIndex, errorNote, goToNextStep, goToPreviousStep } = useDraftJobForm(
    valuesDraft,
    { defaultValues, stepFieldNames: STEP_FIELD_NAMES, initialStepIndex: initialList ? 1 : 0 },
  );
  const step = STEPS[stepIndex] ?? 'source';

  function showList(list: BranchList) {
    const storedList = toStoredList(list);
    if (storedList) listDraft.saveDraft(storedList);
    else listDraft.removeDraft();
    if (step === 'source') goToNextStep();
  }

  function removeDrafts() {
    valuesDraft.removeDraft();
    listDraft.removeDraft();
  }

  const { branchList, error, pendingKind, loadText, loadFile, loadSheet } = useBranchList(
    initialList,
    showList,
  );
  const { jobImport, creation, startImport, resumeImport, discardImport } =
    useJobImport(removeDrafts);

  if (jobImport) {
    return (
      <ImportProgress
        jobImport={jobImport}
        creation={creation}
        onResume={resumeImport}
        onReturnToForm={discardImport}
      />
    );
  }

  const branches = (branchList?.preview.validRows ?? [])
    .filter((row) => includesDoubtfulRows || !row.warning)
    .map((row) => row.branch);
  const count = branches.length;
  const backButton = goToPreviousStep && { label: t('common.back'), onPress: goToPreviousStep };
  const notice = (
    <DraftNotice storedDrafts={[valuesDraft, listDraft]} isInitialStep={step === 'preview'} />
  );

  const footers = {
    source: (
      <SubmitFooter
        mutation={{ error, isPending: pendingKind === 'text' }}
        primary={
          branchList && text === ''
            ? { label: t('common.next'), onPress: goToNextStep }
            : { label: t('jobImport.source.action'), onPress: () => loadText(text) }
        }
      />
    ),
    preview: (
      <SubmitFooter
        mutation={{ error, isPending: pendingKind !== null }}
        note={
          count === 0
            ? t('jobImport.preview.nothingReady')
            : t('jobImport.preview.selected', { count })
        }
        secondary={backButton}
        primary={{ label: t('common.next'), isDisabled: count === 0, onPress: goToNextStep }}
      />
    ),
    details: (
      <ActionRow
        note={errorNote}
        secondary={backButton}
        primary={{ label: t('common.next'), onPress: goToNextStep }}
      />
    ),
    terms: (
      <ActionRow
        note={errorNote}
        secondary={backButton}
        primary={{
          label: t('jobImport.create', { count }),
          onPress: () => void form.handleSubmit((values) => setValuesToConfirm(values))(),
        }}
      />
    ),
  };

  return (
    <FormProvider {...form}>
      <Screen
        scrollKey={step}
        isScrollable={step !== 'preview'}
        header={
          <StepHeader
            title={t('jobImport.title')}
            stepIndex={stepIndex}
            stepCount={STEPS.length}
            onBack={() => navigation.goBack()}
          />
        }
        footer={footers[step]}
      >
        {step === 'source' && (
          <ImportSourceFields
            text={text}
            isLoadingFile={pendingKind === 'file'}
            onChangeText={setText}
            onPickFile={loadFile}
          />
        )}
        {step === 'preview' && branchList && (
          <ImportPreviewList
            branchList={branchList}
            notice={notice}
            includesDoubtfulRows={includesDoubtfulRows}
            onIncludeDoubtfulRows={setIncludesDoubtfulRows}
            onSelectSheet={loadSheet}
          />
        )}
        {step === 'details' && (
          <>
            <PageIntro title={t('jobForm.steps.details.title')} message={t('jobImport.shared')} />
            {notice}
            <DetailFields hasTitle={false} />
          </>
        )}
        {step === 'terms' && (
          <>
            <PageIntro title={t('jobForm.steps.terms.title')} message={t('jobImport.shared')} />
            {notice}
            <TermsFields />
            <RadiusField />
          </>
        )}
      </Screen>
      {valuesToConfirm && (
        <ImportConfirmSheet
          values={valuesToConfirm}
          jobCount={count}
          onConfirm={() => {
            setValuesToConfirm(null);
            startImport(toJobSettings(valuesToConfirm), branches);
          }}
          onClose={() => setValuesToConfirm(null)}
        />
      )}
      <UnsavedChangesGuard
        hasUnsavedChanges={
          isDirty || text !== '' || (branchList !== null && branchList.origin !== 'jobs')
        }
        onStepBack={goToPreviousStep}
        onDiscard={removeDrafts}
      />
    </FormProvider>
  );
}
