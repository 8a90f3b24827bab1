import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useUser } from '../../hooks/useAccount';
import type { ApplicationValues } from '../../services/registration/applicationValues';
import { ChoiceRow, Field, SectionHeader } from '../ui';
import { IbanField } from './IbanField';

type ConsentName = keyof ApplicationValues['consents'];

function ConsentField({ name }: { name: ConsentName }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController<ApplicationValues, `consents.${ConsentName}`>({
    name: `consents.${name}`,
    rules: { required: t('registration.consents.required') },
  });
  const label = t(`registration.consents.${name}.label`);
  return (
    <Field label={label} isLabelHidden error={fieldState.error?.message}>
      <ChoiceRow
        role="checkbox"
        label={label}
        description={t(`registration.consents.${name}.description`)}
        isSelected={field.value}
        onPress={() => field.onChange(!field.value)}
      />
    </Field>
  );
}

export function PaymentFields() {
  const { t } = useTranslation();
  const user = useUser();
  return (
    <>
      <IbanField
        label={t('registration.iban.label')}
        keptIbanLast4={user?.role === 'inspector' ? user.ibanLast4 : undefined}
      />
      <SectionHeader title={t('registration.consents.title')} />
      <ConsentField name="location" />
      <ConsentField name="payment" />
    </>
  );
}
