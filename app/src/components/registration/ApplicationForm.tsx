import { type PropsWithChildren, useEffect, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { useCallable } from '../../hooks/useCallable';
import { useLanguage } from '../../hooks/useLanguage';
import type { RegistrationDraft } from '../../hooks/useRegistrationDraft';
import {
  type ApplicationValues,
  toApplicationInput,
} from '../../services/registration/applicationValues';
import { ConnectionBanner } from '../common/ConnectionBanner';
import { SubmitFooter } from '../common/SubmitFooter';
import { UnsavedChangesGuard } from '../common/UnsavedChangesGuard';
import { ActionRow, type ButtonProps, PageIntro, Screen, StepHeader } from '../ui';
import { APPLICATION_STEPS } from './applicationSteps';
import { PrivacyNoticeLink } from './PrivacyNoticeLink';

interface ApplicationFormProps extends PropsWithChildren {
  initialDraft: RegistrationDraft;
  submitLabel: string;
  /** Replaces the Back button on the first step. */
  exitAction: ButtonProps;
  /** Saves each change. Without it, leaving a changed form asks for confirmation. */
  onDraftChange?: (draft: RegistrationDraft) => void;
  /** Also called if the new status has already unmounted the form. */
  onSubmitted: () => void;
}

/** The four steps of an application. `children` appear above the fields of every step. */
export function ApplicationForm({
  initialDraft,
  submitLabel,
  exitAction,
  onDraftChange,
  onSubmitted,
  children,
}: ApplicationFormProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const submission = useCallable('submitApplication');
  const form = useForm<ApplicationValues>({
    defaultValues: initialDraft.values,
    mode: 'onTouched',
  });
  const { formState, getFieldState, getValues, setValue, subscribe, trigger } = form;
  const [stepIndex, setStepIndex] = useState(initialDraft.stepIndex);
  const step = APPLICATION_STEPS[stepIndex] ?? APPLICATION_STEPS[0];
  const nextStep = APPLICATION_STEPS[stepIndex + 1];

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => onDraftChange?.({ stepIndex, values }),
      }),
    [onDraftChange, stepIndex, subscribe],
  );

  function openStep(index: number) {
    setStepIndex(index);
    onDraftChange?.({ stepIndex: index, values: getValues() });
  }

  const openPreviousStep = stepIndex > 0 ? () => openStep(stepIndex - 1) : undefined;
  useAndroidBackButton(openPreviousStep);

  function validateStep(): Promise<boolean> {
    Keyboard.dismiss();
    // Only a touched field is validated again on each change, which clears its error at once.
    for (const name of step.fieldNames) setValue(name, getValues(name), { shouldTouch: true });
    return trigger(step.fieldNames, { shouldFocus: true });
  }

  async function openNextStep() {
    if (await validateStep()) openStep(stepIndex + 1);
  }

  async function submitApplication() {
    if (!(await validateStep())) return;
    const input = toApplicationInput(getValues(), language);
    // The footer shows a failure.
    await submission.mutateAsync(input).then(onSubmitted, () => undefined);
  }

  // On a small screen, the field with the error can be out of view.
  const hasError = step.fieldNames.some((name) => getFieldState(name, formState).invalid);
  const errorNote = hasError ? t('jobForm.fixErrors') : null;
  const backAction = openPreviousStep
    ? { label: t('common.back'), onPress: openPreviousStep }
    : exitAction;
  return (
    <FormProvider {...form}>
      <Screen
        scrollKey={stepIndex}
        header={
          <StepHeader
            title={t('registration.title')}
            stepIndex={stepIndex}
            stepCount={APPLICATION_STEPS.length}
            onBack={openPreviousStep}
          />
        }
        footer={
          nextStep ? (
            <ActionRow
              note={errorNote}
              secondary={backAction}
              primary={{
                label: t('common.nextStep', {
                  step: t(`registration.steps.${nextStep.name}.label`),
                }),
                onPress: () => void openNextStep(),
              }}
            />
          ) : (
            <SubmitFooter
              mutation={submission}
              note={errorNote}
              secondary={backAction}
              primary={{ label: submitLabel, onPress: () => void submitApplication() }}
            />
          )
        }
      >
        <ConnectionBanner offlineMessage={t('registration.offlineForm')} />
        <PageIntro
          title={t(`registration.steps.${step.name}.title`)}
          message={t(`registration.steps.${step.name}.message`)}
        />
        {children}
        <step.Fields />
        {step.hasPrivacyLink && <PrivacyNoticeLink />}
      </Screen>
      {!onDraftChange && <UnsavedChangesGuard hasUnsavedChanges={formState.isDirty} />}
    </FormProvider>
  );
}
