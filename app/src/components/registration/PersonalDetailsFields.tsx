import { LIMITS, parseFullName, parsePhoneNumber, PROVINCES } from '@orada/domain';
import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ApplicationValues } from '../../services/registration/applicationValues';
import { Column, FormTextField, PickerSheet, SelectField } from '../ui';

const CITY_OPTIONS = PROVINCES.map((province) => ({ value: province, label: province }));

function CityField() {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { field, fieldState } = useController<ApplicationValues, 'city'>({
    name: 'city',
    rules: { required: t('registration.city.required') },
  });
  return (
    <>
      <SelectField
        label={t('registration.city.label')}
        value={field.value ?? undefined}
        error={fieldState.error?.message}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <PickerSheet
          title={t('registration.city.label')}
          options={CITY_OPTIONS}
          value={field.value}
          onSelect={field.onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

export function PersonalDetailsFields() {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<ApplicationValues>();

  function validateFullName(text: string) {
    const result = parseFullName(text);
    return (
      result.ok || t(`registration.fullName.errors.${result.reason}`, { limit: LIMITS.nameLength })
    );
  }

  function validatePhone(text: string) {
    const result = parsePhoneNumber(text);
    return result.ok || t(`registration.phone.errors.${result.reason}`);
  }

  return (
    <Column gap="lg">
      <FormTextField
        control={control}
        name="fullName"
        rules={{ validate: validateFullName }}
        label={t('registration.fullName.label')}
        hint={t('registration.fullName.hint')}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('phone')}
      />
      <FormTextField
        control={control}
        name="phone"
        rules={{ validate: validatePhone }}
        label={t('registration.phone.label')}
        placeholder="05xx xxx xx xx"
        autoComplete="tel"
        inputMode="tel"
      />
      <CityField />
    </Column>
  );
}
