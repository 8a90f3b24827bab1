import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';

import type { JobFormValues } from '../services/jobs/jobFormValues';
import { type JobFormOptions, useJobForm } from './useJobForm';
import type { StoredDraft } from './useStoredDraft';

/** A job form that starts from `storedDraft`, if it has a value, and stores every change in it. */
export function useDraftJobForm(storedDraft: StoredDraft<JobFormValues>, options: JobFormOptions) {
  const { initialDraft, saveDraft, removeDraft } = storedDraft;
  const jobForm = useJobForm({ ...options, defaultValues: initialDraft ?? options.defaultValues });
  // The library types watched values as partial, but every field has a default.
  const values = useWatch({ control: jobForm.form.control }) as JobFormValues;
  const isDirty = jobForm.isDirty || initialDraft !== null;

  useEffect(() => {
    if (isDirty) saveDraft(values);
    else removeDraft();
  }, [isDirty, removeDraft, saveDraft, values]);

  return { ...jobForm, isDirty };
}
