import type { TemplateEntry } from '@orada/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TemplatePickerSheet } from '../common/TemplatePickerSheet';
import { PickerSheet, SelectField } from '../ui';

export interface TemplateSelection {
  entry: TemplateEntry;
  version: number;
}

interface VersionFieldProps {
  value: TemplateSelection;
  onChange: (selection: TemplateSelection) => void;
}

function VersionField({ value: { entry, version }, onChange }: VersionFieldProps) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const options = Array.from({ length: entry.latestVersion }, (_, index) => ({
    value: String(entry.latestVersion - index),
    label: t('reports.version', { version: entry.latestVersion - index }),
    description: index === 0 ? t('reports.csv.latestVersion') : undefined,
  }));
  return (
    <>
      <SelectField
        label={t('reports.csv.version')}
        hint={t('reports.csv.versionHint')}
        value={t('reports.version', { version })}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <PickerSheet
          title={t('reports.csv.version')}
          options={options}
          value={String(version)}
          onSelect={(selectedVersion) => onChange({ entry, version: Number(selectedVersion) })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

interface TemplateVersionFieldsProps extends Pick<VersionFieldProps, 'onChange'> {
  value: TemplateSelection | null;
}

/** Chooses a template and, if it has several, one of its versions. */
export function TemplateVersionFields({ value, onChange }: TemplateVersionFieldsProps) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <SelectField
        label={t('reports.csv.template')}
        value={value?.entry.form.name}
        onPress={() => setIsPickerOpen(true)}
      />
      {value && value.entry.latestVersion > 1 && <VersionField value={value} onChange={onChange} />}
      {isPickerOpen && (
        <TemplatePickerSheet
          title={t('reports.csv.template')}
          selectedId={value?.entry.id}
          onSelect={(entry) => onChange({ entry, version: entry.latestVersion })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
