import { MAX_SITE_RADIUS_M } from '@orada/domain';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import type { JobFormValues } from '../../services/jobs/jobFormValues';
import { Chip, Field, Row, TextField } from '../ui';

const PRESET_RADII_M = [100, 200, 400];

/** Presets below `minRadiusM` are not shown. */
export function RadiusField({ minRadiusM = 0 }: { minRadiusM?: number }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController<JobFormValues, 'radius'>({ name: 'radius' });
  const presets = PRESET_RADII_M.filter((radiusM) => radiusM >= minRadiusM);
  const [isCustom, setIsCustom] = useState(!presets.includes(Number(value)));

  return (
    <Field label={t('jobForm.radius.label')}>
      <Row wrap role="radiogroup" aria-label={t('jobForm.radius.label')}>
        {presets.map((radiusM) => (
          <Chip
            key={radiusM}
            role="radio"
            label={formatDistance(radiusM)}
            isSelected={!isCustom && radiusM === Number(value)}
            onPress={() => {
              setIsCustom(false);
              onChange(String(radiusM));
            }}
          />
        ))}
        <Chip
          role="radio"
          label={t('jobForm.radius.other')}
          isSelected={isCustom}
          onPress={() => setIsCustom(true)}
        />
      </Row>
      {isCustom && (
        <TextField
          ref={ref}
          label={t('jobForm.radius.metres')}
          value={value}
          error={fieldState.error?.message}
          inputMode="numeric"
          maxLength={String(MAX_SITE_RADIUS_M).length}
          onChangeText={onChange}
          onBlur={onBlur}
        />
      )}
    </Field>
  );
}
