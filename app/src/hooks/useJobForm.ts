import type { Job } from '@orada/domain';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useServices } from '../contexts/ServicesContext';
import type { JobFieldName, JobFormValues } from '../services/jobs/jobFormValues';
import { validateJobForm } from '../services/jobs/validateJobForm';
import { useFormatters } from './useFormatters';

export interface JobFormOptions {
  defaultValues: JobFormValues;
  /** The fields of each step. Submitting validates only those of the current step. */
  stepFieldNames: readonly (readonly JobFieldName[])[];
  initialStepIndex?: number;
  /** The job that is being edited. */
  job?: Job;
}

export function useJobForm({
  defaultValues,
  stepFieldNames,
  initialStepIndex = 0,
  job,
}: JobFormOptions) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const formatters = useFormatters();
  const [stepIndex, setStepIndex] = useState(initialStepIndex);

  const form = useForm<JobFormValues>({
    defaultValues,
    mode: 'onTouched',
    resolver: (values) => {
      const messages = validateJobForm(values, { t, formatters, now: clock.now(), job });
      const invalidNames = stepFieldNames[stepIndex]?.filter((name) => messages[name]) ?? [];
      if (invalidNames.length === 0) return { values, errors: {} };
      const errors = Object.fromEntries(
        invalidNames.map((name) => [name, { type: 'validate', message: messages[name] }]),
      );
      return { values: {}, errors };
    },
  });

  function goToStep(index: number) {
    // Clears the submitted state, in which the new step would show errors from the first keystroke.
    form.reset(undefined, { keepValues: true, keepDefaultValues: true, keepDirty: true });
    setStepIndex(index);
  }

  const { isDirty, isSubmitted, errors } = form.formState;
  return {
    form,
    isDirty,
    stepIndex,
    /** For the footer, since the invalid field may be scrolled out of view. */
    errorNote: isSubmitted && Object.keys(errors).length > 0 ? t('jobForm.fixErrors') : null,
    goToNextStep: () => void form.handleSubmit(() => goToStep(stepIndex + 1))(),
    goToPreviousStep: stepIndex > 0 ? () => goToStep(stepIndex - 1) : undefined,
  };
}
