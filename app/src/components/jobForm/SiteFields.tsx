import { DEFAULT_SITE_RADIUS_M, jobInputSchema, LIMITS } from '@orada/domain';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { JobFormValues } from '../../services/jobs/jobFormValues';
import { CoordinatesField } from '../common/CoordinatesField';
import { FormTextField } from '../ui';
import { RadiusField } from './RadiusField';

export const SITE_FIELD_NAMES = ['address', 'coordinates', 'radius'] as const;

export function PinField() {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController<JobFormValues, 'coordinates'>({ name: 'coordinates' });
  const radiusText = useWatch<JobFormValues, 'radius'>({ name: 'radius' });
  const radiusM = jobInputSchema.shape.radiusM.safeParse(Number(radiusText)).data;
  return (
    <CoordinatesField
      ref={ref}
      value={value}
      radiusM={radiusM ?? DEFAULT_SITE_RADIUS_M}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}

export function SiteFields() {
  const { t } = useTranslation();
  const { control } = useFormContext<JobFormValues>();
  return (
    <>
      <FormTextField
        control={control}
        name="address"
        label={t('jobForm.address.label')}
        maxLength={LIMITS.addressLength}
        autoCapitalize="words"
        autoComplete="off"
      />
      <PinField />
      <RadiusField />
    </>
  );
}
