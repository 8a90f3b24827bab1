import { JOB_TYPES, LIMITS } from '@orada/domain';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { JobFormValues } from '../../services/jobs/jobFormValues';
import { ChoiceRow, ChoiceTile, Column, Field, FormTextField, Row } from '../ui';
import { CompanyField } from './CompanyField';
import { TemplateField } from './TemplateField';

export const DETAIL_FIELD_NAMES = ['company', 'title', 'template', 'brief'] as const;

/** An import has no title field, because each branch brings its own title. */
export function DetailFields({ hasTitle = true }: { hasTitle?: boolean }) {
  const { t } = useTranslation();
  const { control } = useFormContext<JobFormValues>();
  const { field: typeField } = useController({ control, name: 'type' });
  const [TypeGroup, TypeChoice] = useIsLargeText() ? [Column, ChoiceRow] : [Row, ChoiceTile];
  return (
    <>
      <CompanyField />
      <Field label={t('jobForm.type')}>
        <TypeGroup gap="sm" align="stretch" role="radiogroup" aria-label={t('jobForm.type')}>
          {JOB_TYPES.map((type) => (
            <TypeChoice
              key={type}
              role="radio"
              label={t(`catalogue.jobType.${type}`)}
              isSelected={type === typeField.value}
              onPress={() => typeField.onChange(type)}
            />
          ))}
        </TypeGroup>
      </Field>
      {hasTitle && (
        <FormTextField
          control={control}
          name="title"
          label={t('jobForm.title.label')}
          hint={t('jobForm.title.hint')}
          maxLength={LIMITS.nameLength}
          autoCapitalize="words"
        />
      )}
      <TemplateField />
      <FormTextField
        control={control}
        name="brief"
        label={t('jobForm.brief.label')}
        hint={t('jobForm.brief.hint')}
        maxLength={LIMITS.briefLength}
        multiline
      />
    </>
  );
}
