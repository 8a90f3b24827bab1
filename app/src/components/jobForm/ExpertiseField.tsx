import type { ExpertiseTag } from '@orada/domain';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { JobFormValues } from '../../services/jobs/jobFormValues';
import { ExpertiseChips } from '../common/ExpertiseChips';
import { Button, Column, SelectField, Sheet, SwitchRow } from '../ui';

export function ExpertiseField() {
  const { t } = useTranslation();
  const { field, fieldState } = useController<JobFormValues, 'expertise'>({ name: 'expertise' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { tags, requiresExpertise } = field.value;
  const closePicker = () => setIsPickerOpen(false);

  function changeTags(nextTags: ExpertiseTag[]) {
    field.onChange({ tags: nextTags, requiresExpertise: requiresExpertise && nextTags.length > 0 });
  }

  return (
    <Column gap="xs">
      <SelectField
        label={t('jobForm.expertise.label')}
        placeholder={t('common.optional')}
        value={tags.map((tag) => t(`catalogue.expertise.${tag}`)).join(', ') || undefined}
        error={fieldState.error?.message}
        onPress={() => setIsPickerOpen(true)}
      />
      {tags.length > 0 && (
        <SwitchRow
          label={t('jobForm.expertise.required')}
          hint={t('jobForm.expertise.requiredHint')}
          value={requiresExpertise}
          onChange={(isRequired) => field.onChange({ tags, requiresExpertise: isRequired })}
        />
      )}
      {isPickerOpen && (
        <Sheet
          title={t('jobForm.expertise.label')}
          footer={<Button label={t('common.done')} onPress={closePicker} />}
          onClose={closePicker}
        >
          <ExpertiseChips value={tags} onChange={changeTags} />
        </Sheet>
      )}
    </Column>
  );
}
