import type { Job, JobInput } from '@orada/domain';
import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useJobForm } from '../../hooks/useJobForm';
import { useLanguage } from '../../hooks/useLanguage';
import { type JobFieldName, toFormValues, toJobInput } from '../../services/jobs/jobFormValues';
import { SubmitFooter } from '../common/SubmitFooter';
import { UnsavedChangesGuard } from '../common/UnsavedChangesGuard';
import { Screen, ScreenHeader } from '../ui';

interface JobEditFormProps extends PropsWithChildren {
  job: Job;
  /** The fields that `children` show. */
  fieldNames: readonly JobFieldName[];
  /** The mutation that `onSubmit` starts. */
  mutation: { isPending: boolean; error: unknown };
  onSubmit: (input: JobInput) => void;
}

/** The screen, form state and Save button around the fields of an edit. */
export function JobEditForm({ job, fieldNames, mutation, onSubmit, children }: JobEditFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { form, isDirty, errorNote } = useJobForm({
    defaultValues: toFormValues(job, useLanguage()),
    stepFieldNames: [fieldNames],
    job,
  });
  const submitJob = form.handleSubmit((values) => onSubmit(toJobInput(values, job)));

  return (
    <FormProvider {...form}>
      <Screen
        header={<ScreenHeader title={t('jobForm.edit.title')} onBack={() => navigation.goBack()} />}
        footer={
          <SubmitFooter
            mutation={mutation}
            note={errorNote}
            primary={{ label: t('jobForm.edit.save'), onPress: () => void submitJob() }}
          />
        }
      >
        {children}
      </Screen>
      <UnsavedChangesGuard hasUnsavedChanges={isDirty} />
    </FormProvider>
  );
}
