import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useTemplateEntries } from '../../hooks/useJobs';
import { formatFormSize } from '../../i18n/formSummaryTexts';
import { type JobFormValues, selectLatestVersion } from '../../services/jobs/jobFormValues';
import { QueryFallback } from '../common/QueryFallback';
import { TemplatePickerSheet } from '../common/TemplatePickerSheet';
import { SelectField, Sheet, SheetSequence, StateMessage } from '../ui';

export function TemplateField() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { field, fieldState } = useController<JobFormValues, 'template'>({ name: 'template' });
  const query = useTemplateEntries();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const entries = query.data ?? [];
  const label = t('jobForm.template.label');
  const closePicker = () => setIsPickerOpen(false);

  function getHint(): string | undefined {
    if (!field.value) return undefined;
    const { templateId, templateVersion, form } = field.value;
    const entry = entries.find(({ id }) => id === templateId);
    const isOutdated = (entry?.latestVersion ?? 0) > templateVersion;
    return isOutdated ? t('jobForm.template.outdated') : formatFormSize(t, form);
  }

  function openTemplates() {
    closePicker();
    navigation.navigate('Templates');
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
        <SheetSequence>
          {entries.length > 0 ? (
            <TemplatePickerSheet
              title={label}
              entries={entries}
              selectedId={field.value?.templateId}
              onSelect={(entry) => field.onChange(selectLatestVersion(entry))}
              onClose={closePicker}
            />
          ) : (
            <Sheet title={label} onClose={closePicker}>
              {query.data ? (
                <StateMessage
                  isInline
                  icon={ClipboardList}
                  title={t('jobForm.template.emptyTitle')}
                  message={t('jobForm.template.emptyMessage')}
                  action={{
                    label: t('adminJobs.firstRun.template.action'),
                    onPress: openTemplates,
                  }}
                />
              ) : (
                <QueryFallback query={query} />
              )}
            </Sheet>
          )}
        </SheetSequence>
      )}
    </>
  );
}
