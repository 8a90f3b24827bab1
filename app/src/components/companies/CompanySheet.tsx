import {
  type Company,
  COMPANY_CATEGORIES,
  type CompanyCategory,
  companyNameSchema,
  LIMITS,
} from '@orada/domain';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CATEGORY_ICONS } from '../../constants/categoryIcons';
import { useServices } from '../../contexts/ServicesContext';
import { useSaveCompany } from '../../hooks/useCompanies';
import { ServerActionSheet } from '../common/ServerActionSheet';
import { Chip, Field, FormTextField, Row } from '../ui';

interface CompanySheetProps {
  /** The company to edit. Without it, the sheet creates one. */
  company?: Company;
  onSaved: (company: Company) => void;
  onClose: () => void;
}

export function CompanySheet({ company, onSaved, onClose }: CompanySheetProps) {
  const { t } = useTranslation();
  const { crypto } = useServices();
  const saveCompany = useSaveCompany();
  const [id] = useState(() => company?.id ?? crypto.createId());
  const { control, handleSubmit, formState } = useForm<{ name: string; category: CompanyCategory }>(
    {
      defaultValues: { name: company?.name ?? '', category: company?.category },
    },
  );
  const { field: categoryField } = useController({ control, name: 'category' });

  const submitCompany = handleSubmit((values) =>
    saveCompany.mutate({ id, ...values }, { onSuccess: onSaved }),
  );

  return (
    <ServerActionSheet
      title={t(company ? 'companies.editTitle' : 'companies.new')}
      confirmLabel={t(company ? 'common.save' : 'companies.add')}
      disabledReason={categoryField.value ? null : t('companies.categoryRequired')}
      mutation={saveCompany}
      hasUnsavedInput={formState.isDirty}
      onConfirm={() => void submitCompany()}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('companies.name')}
        hint={t(company ? 'companies.renameHint' : 'companies.nameHint')}
        rules={{
          validate: (name) =>
            companyNameSchema.safeParse(name).success || t('companies.nameRequired'),
        }}
        maxLength={LIMITS.nameLength}
        autoCapitalize="words"
        autoComplete="organization"
      />
      <Field label={t('companies.category')}>
        <Row wrap role="radiogroup" aria-label={t('companies.category')}>
          {COMPANY_CATEGORIES.map((category) => (
            <Chip
              key={category}
              role="radio"
              icon={CATEGORY_ICONS[category]}
              label={t(`catalogue.category.${category}`)}
              isSelected={category === categoryField.value}
              onPress={() => categoryField.onChange(category)}
            />
          ))}
        </Row>
      </Field>
    </ServerActionSheet>
  );
}
