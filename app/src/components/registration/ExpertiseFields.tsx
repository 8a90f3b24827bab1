import { JOB_TYPES, profileSchema } from '@orada/domain';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ApplicationValues } from '../../services/registration/applicationValues';
import { toggleItem } from '../../services/toggleItem';
import { ExpertiseChips } from '../common/ExpertiseChips';
import { ChoiceRow, Column, Field } from '../ui';

function TypesField() {
  const { t } = useTranslation();
  const { field, fieldState } = useController<ApplicationValues, 'types'>({
    name: 'types',
    rules: {
      validate: (types) =>
        profileSchema.shape.types.safeParse(types).success || t('registration.types.required'),
    },
  });
  return (
    <Field label={t('registration.types.label')} isLabelHidden error={fieldState.error?.message}>
      {JOB_TYPES.map((type) => (
        <ChoiceRow
          key={type}
          role="checkbox"
          label={t(`catalogue.inspectorType.${type}`)}
          description={t(`registration.types.descriptions.${type}`)}
          isSelected={field.value.includes(type)}
          onPress={() => field.onChange(toggleItem(field.value, type))}
        />
      ))}
    </Field>
  );
}

export function ExpertiseFields() {
  const { t } = useTranslation();
  const { field } = useController<ApplicationValues, 'expertise'>({ name: 'expertise' });
  return (
    <Column gap="xl">
      <TypesField />
      <Field label={t('registration.expertise.label')} hint={t('registration.expertise.hint')}>
        <ExpertiseChips value={field.value} onChange={field.onChange} />
      </Field>
    </Column>
  );
}
