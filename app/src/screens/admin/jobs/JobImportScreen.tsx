import { MINUTE_MS } from '@orada/domain';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SubmitFooter } from '../../../components/common/SubmitFooter';
import { UnsavedChangesGuard } from '../../../components/common/UnsavedChangesGuard';
import { DetailFields } from '../../../components/jobForm/DetailFields';
import { RadiusField } from '../../../components/jobForm/RadiusField';
import { TERMS_FIELD_NAMES, TermsFields } from '../../../components/jobForm/TermsFields';
import { ImportConfirmSheet } from '../../../components/jobImport/ImportConfirmSheet';
import { ImportPreviewList } from '../../../components/jobImport/ImportPreviewList';
import { ImportProgress } from '../../../components/jobImport/ImportProgress';
import { ImportSourceFields } from '../../../components/jobImport/ImportSourceFields';
import { ActionRow, PageIntro, Screen, StepHeader } from '../../../components/ui';
import { useBranchList } from '../../../hooks/useBranchList';
import { useJobForm } from '../../../hooks/useJobForm';
import { useJobImport } from '../../../hooks/useJobMutations';
import { useNow } from '../../../hooks/useNow';
import {
  createEmptyValues,
  type JobFormValues,
  toJobSettings,
} from '../../../services/jobs/jobFormValues';
import type { ScreenProps } from '../../../types/navigation';

const STEPS = ['source', 'preview', 'details', 'terms'] as const;
const STEP_FIELD_NAMES = [
  [],
  [],
  ['company', 'template', 'brief'],
  [...TERMS_FIELD_NAMES, 'radius'],
] as const;

export function JobImportScreen({ navigation }: ScreenProps<'JobImport'>) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [includesDoubtfulRows, setIncludesDoubtfulRows] = useState(false);
  const [valuesToConfirm, setValuesToConfirm] = useState<JobFormValues | null>(null);
  const { form, isDirty, stepIndex, errorNote, goToNextStep, goToPreviousStep } = useJobForm({
    defaultValues: createEmptyValues(useNow(MINUTE_MS)),
    stepFieldNames: STEP_FIELD_NAMES,
  });
  const { branchList, error, pendingKind, loadText, loadFile, loadSheet } =
    useBranchList(goToNextStep);
  const { jobImport, creation, startImport, resumeImport, discardImport } = useJobImport();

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

  const step = STEPS[stepIndex] ?? 'source';
  const branches = (branchList?.preview.validRows ?? [])
    .filter((row) => includesDoubtfulRows || !row.warning)
    .map((row) => row.branch);
  const count = branches.length;
  const backButton = goToPreviousStep && { label: t('common.back'), onPress: goToPreviousStep };

  const footers = {
    source: (
      <SubmitFooter
        mutation={{ error, isPending: pendingKind === 'text' }}
        primary={{ label: t('jobImport.source.action'), onPress: () => loadText(text) }}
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
            includesDoubtfulRows={includesDoubtfulRows}
            onIncludeDoubtfulRows={setIncludesDoubtfulRows}
            onSelectSheet={loadSheet}
          />
        )}
        {step === 'details' && (
          <>
            <PageIntro title={t('jobForm.steps.details.title')} message={t('jobImport.shared')} />
            <DetailFields hasTitle={false} />
          </>
        )}
        {step === 'terms' && (
          <>
            <PageIntro title={t('jobForm.steps.terms.title')} message={t('jobImport.shared')} />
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
        hasUnsavedChanges={isDirty || text !== ''}
        onStepBack={goToPreviousStep}
      />
    </FormProvider>
  );
}
