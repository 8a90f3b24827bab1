import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useTemplateEntry } from '../../hooks/useTemplates';
import { formatFormSize } from '../../i18n/formSummaryTexts';
import { type JobFormValues, selectLatestVersion } from '../../services/jobs/jobFormValues';
import { TemplatePickerSheet } from '../common/TemplatePickerSheet';
import { SelectField } from '../ui';

export function TemplateField() {
  const { t } = useTranslation();
  const { field, fieldState } = useController<JobFormValues, 'template'>({ name: 'template' });
  const { data: selectedEntry } = useTemplateEntry(field.value?.templateId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = t('jobForm.template.label');

  function getHint(): string | undefined {
    if (!field.value) return undefined;
    const { templateVersion, form } = field.value;
    const isOutdated = (selectedEntry?.latestVersion ?? 0) > templateVersion;
    return isOutdated ? t('jobForm.template.outdated') : formatFormSize(t, form);
  }

  return (
    <>
      <SelectField
        label={label}
        value={field.value?.form.name}
        hint={getHint()}
        error={fieldState.error?.message}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <TemplatePickerSheet
          title={label}
          selectedId={field.value?.templateId}
          onSelect={(entry) => field.onChange(selectLatestVersion(entry))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
