import { matchesSearch } from '@orada/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { ChoiceRow } from './Choice';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { Text } from './Text';

const MAX_UNSEARCHED_OPTION_COUNT = 8;

interface PickerOption<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface PickerSheetProps<Value extends string> {
  title: string;
  options: readonly PickerOption<Value>[];
  value: Value | null | undefined;
  /** `onClose` is called after it. */
  onSelect: (value: Value) => void;
  onClose: () => void;
  footer?: ReactNode;
}

/** Chooses one option. A long list is virtualized and has a search field. */
export function PickerSheet<Value extends string>({
  options,
  value,
  onSelect,
  ...sheetProps
}: PickerSheetProps<Value>) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');

  function renderOption(option: PickerOption<Value>) {
    return (
      <ChoiceRow
        key={option.value}
        role="radio"
        label={option.label}
        description={option.description}
        isSelected={option.value === value}
        onPress={() => {
          onSelect(option.value);
          sheetProps.onClose();
        }}
      />
    );
  }

  if (options.length <= MAX_UNSEARCHED_OPTION_COUNT) {
    return <Sheet {...sheetProps}>{options.map(renderOption)}</Sheet>;
  }
  return (
    <Sheet isScrollable={false} {...sheetProps}>
      <View style={styles.search}>
        <SearchField label={t('common.search')} value={searchText} onChangeText={setSearchText} />
      </View>
      <FlatList
        data={options.filter((option) => matchesSearch(searchText, option.label))}
        keyExtractor={(option) => option.value}
        renderItem={({ item }) => renderOption(item)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <Text color="textMuted" align="center">
            {t('common.noMatchesMessage')}
          </Text>
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  list: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.md },
});
