import { formatIban, formatMaskedIban, parseIban } from '@orada/domain';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { ApplicationValues } from '../../services/registration/applicationValues';
import { FormTextField } from '../ui';

/** The screen width that a grouped IBAN needs at the default text size. */
const MIN_SINGLE_LINE_WIDTH = 350;

interface IbanFieldProps {
  label: string;
  /** Makes the field optional: left empty, it keeps the IBAN that ends in these digits. */
  keptIbanLast4?: string;
}

export function IbanField({ label, keptIbanLast4 }: IbanFieldProps) {
  const { t } = useTranslation();
  const { control } = useFormContext<ApplicationValues>();
  const { width, fontScale } = useWindowDimensions();

  function validateIban(text: string) {
    const result = parseIban(text);
    if (result.ok || (result.reason === 'empty' && keptIbanLast4)) return true;
    const digitCount = text.replace(/\D/g, '').length;
    return t(`registration.iban.errors.${result.reason}`, { digitCount });
  }

  return (
    <FormTextField
      control={control}
      name="iban"
      rules={{ validate: validateIban }}
      formatText={formatIban}
      label={label}
      hint={
        keptIbanLast4
          ? t('registration.iban.keepHint', { iban: formatMaskedIban(keptIbanLast4) })
          : t('registration.iban.hint')
      }
      placeholder="TR"
      autoComplete="off"
      autoCorrect={false}
      inputMode="numeric"
      // Every digit stays in view, so that the user can check it.
      multiline={width / fontScale < MIN_SINGLE_LINE_WIDTH}
    />
  );
}
