import { formatMaskedIban } from '@orada/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useInspectorList } from '../../hooks/useInspectors';
import { useSearchText } from '../../hooks/useSearchText';
import { PagedList } from '../common/PagedList';
import { InspectorListEmptyState } from '../inspectors/InspectorListEmptyState';
import { ChoiceRow, SearchField, Sheet } from '../ui';

interface InspectorPickerSheetProps {
  selectedId: string | undefined;
  /** `onClose` is called after it. */
  onSelect: (inspectorId: string) => void;
  onClose: () => void;
}

/** Lists the approved inspectors. A search finds those of any status. */
export function InspectorPickerSheet({ selectedId, onSelect, onClose }: InspectorPickerSheetProps) {
  const { t } = useTranslation();
  const { typedText, setTypedText, searchText } = useSearchText();
  const query = useInspectorList({ status: 'approved', searchText });
  return (
    <Sheet title={t('payouts.findInspector')} isScrollable={false} onClose={onClose}>
      <View style={styles.search}>
        <SearchField label={t('inspectors.search')} value={typedText} onChangeText={setTypedText} />
      </View>
      <PagedList
        query={query}
        data={query.data ?? []}
        keyExtractor={({ id }) => id}
        emptyState={<InspectorListEmptyState status="approved" isSearching={searchText !== ''} />}
        renderItem={({ item: { id, fullName, city, ibanLast4 } }) => (
          <ChoiceRow
            role="radio"
            label={fullName}
            description={`${city} · ${formatMaskedIban(ibanLast4)}`}
            isSelected={id === selectedId}
            onPress={() => {
              onSelect(id);
              onClose();
            }}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
