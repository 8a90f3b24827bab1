import type { TemplateEntry } from '@orada/domain';
import { useTranslation } from 'react-i18next';

import { formatFormSize } from '../../i18n/formSummaryTexts';
import { PickerSheet } from '../ui';

interface TemplatePickerSheetProps {
  title: string;
  entries: TemplateEntry[];
  selectedId: string | undefined;
  onSelect: (entry: TemplateEntry) => void;
  onClose: () => void;
}

export function TemplatePickerSheet({
  entries,
  selectedId,
  onSelect,
  ...sheetProps
}: TemplatePickerSheetProps) {
  const { t } = useTranslation();

  function selectTemplate(templateId: string) {
    const entry = entries.find(({ id }) => id === templateId);
    if (entry) onSelect(entry);
  }

  return (
    <PickerSheet
      options={entries.map(({ id, form }) => ({
        value: id,
        label: form.name,
        description: formatFormSize(t, form),
      }))}
      value={selectedId}
      onSelect={selectTemplate}
      {...sheetProps}
    />
  );
}
