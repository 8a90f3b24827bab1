import { parseMoney } from '@orada/domain';
import TurkishLira from 'lucide-react-native/icons/turkish-lira';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import type { JobFormValues } from '../../services/jobs/jobFormValues';
import { FormTextField } from '../ui';
import { ExpertiseField } from './ExpertiseField';
import { WindowField } from './WindowField';

export const TERMS_FIELD_NAMES = ['window', 'fee', 'expertise'] as const;

export function FeeField() {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { control } = useFormContext<JobFormValues>();
  const fee = parseMoney(useWatch({ control, name: 'fee' }));
  return (
    <FormTextField
      control={control}
      name="fee"
      label={t('jobForm.fee.label')}
      // Shows how a text such as `1.250` was read.
      hint={fee.ok ? t('jobForm.fee.hint', { fee: formatMoney(fee.value) }) : undefined}
      icon={TurkishLira}
      inputMode="decimal"
    />
  );
}

export function TermsFields() {
  return (
    <>
      <WindowField />
      <FeeField />
      <ExpertiseField />
    </>
  );
}
