import type { CallableInput } from '@orada/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useInspector } from '../../hooks/useAccount';
import { useCallable } from '../../hooks/useCallable';
import {
  type ApplicationValues,
  toApplicationValues,
} from '../../services/registration/applicationValues';
import { SubmitFooter } from '../common/SubmitFooter';
import { UnsavedChangesGuard } from '../common/UnsavedChangesGuard';
import { Screen, ScreenHeader, showToast } from '../ui';

interface ProfileFormProps<Name extends 'updateProfile' | 'changeIban'> extends PropsWithChildren {
  title: string;
  callableName: Name;
  /** Picks the edited fields, so that saving cannot overwrite the others. */
  createInput: (values: ApplicationValues) => CallableInput<Name>;
}

/** A screen that edits some of the registration fields, which are its `children`. */
export function ProfileForm<Name extends 'updateProfile' | 'changeIban'>({
  title,
  callableName,
  createInput,
  children,
}: ProfileFormProps<Name>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const update = useCallable(callableName);
  const form = useForm({ defaultValues: toApplicationValues(useInspector()), mode: 'onTouched' });

  const saveChanges = form.handleSubmit((values) =>
    update.mutate(createInput(values), {
      onSuccess: () => {
        showToast({ message: t('profile.saved') });
        navigation.dispatch(StackActions.popToTop());
      },
    }),
  );

  return (
    <Screen
      header={<ScreenHeader title={title} onBack={() => navigation.goBack()} />}
      footer={
        <SubmitFooter
          mutation={update}
          primary={{ label: t('common.save'), onPress: () => void saveChanges() }}
        />
      }
    >
      <FormProvider {...form}>{children}</FormProvider>
      <UnsavedChangesGuard hasUnsavedChanges={form.formState.isDirty} />
    </Screen>
  );
}
