import type { TemplateEntry } from '@orada/domain';
import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useSearchText } from '../../hooks/useSearchText';
import { useTemplateEntries } from '../../hooks/useTemplates';
import { formatFormSize } from '../../i18n/formSummaryTexts';
import { ChoiceRow, Column, SearchField, Sheet, StateMessage } from '../ui';
import { ConnectionBanner } from './ConnectionBanner';
import { NoMatchesMessage } from './NoMatchesMessage';
import { PagedList } from './PagedList';

interface TemplatePickerSheetProps {
  title: string;
  selectedId: string | undefined;
  /** `onClose` is called after it. */
  onSelect: (entry: TemplateEntry) => void;
  onClose: () => void;
}

export function TemplatePickerSheet({
  title,
  selectedId,
  onSelect,
  onClose,
}: TemplatePickerSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { typedText, setTypedText, searchText } = useSearchText();
  const query = useTemplateEntries(searchText);

  function selectEntry(entry: TemplateEntry) {
    onSelect(entry);
    onClose();
  }

  function openTemplates() {
    onClose();
    navigation.navigate('Templates');
  }

  return (
    <Sheet title={title} isScrollable={false} onClose={onClose}>
      <Column gap="sm" style={styles.search}>
        <SearchField label={t('templates.search')} value={typedText} onChangeText={setTypedText} />
        <ConnectionBanner query={query} />
      </Column>
      <PagedList
        query={query}
        data={query.data ?? []}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item: entry }) => (
          <ChoiceRow
            role="radio"
            label={entry.form.name}
            description={formatFormSize(t, entry.form)}
            isSelected={entry.id === selectedId}
            onPress={() => selectEntry(entry)}
          />
        )}
        emptyState={
          searchText === '' ? (
            <StateMessage
              icon={ClipboardList}
              title={t('jobForm.template.emptyTitle')}
              message={t('jobForm.template.emptyMessage')}
              action={{ label: t('adminJobs.firstRun.template.action'), onPress: openTemplates }}
            />
          ) : (
            <NoMatchesMessage />
          )
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
