import { MAX_APPROVAL_COUNT } from '@orada/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SIZES, SPACING } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Pressable, Row, SelectionMark, Text } from '../ui';

interface SelectAllRowProps {
  selectableIds: string[];
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

export function SelectAllRow({ selectableIds, selectedIds, onChange }: SelectAllRowProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const approvableIds = selectableIds.slice(0, MAX_APPROVAL_COUNT);
  const isAllSelected = selectedIds.length >= approvableIds.length;
  const checkedState = isAllSelected || (selectedIds.length > 0 && 'mixed');
  return (
    <Row justify="space-between" style={styles.row}>
      <Pressable
        role="checkbox"
        aria-checked={checkedState}
        onPress={() => onChange(isAllSelected ? [] : approvableIds)}
        style={styles.checkbox}
      >
        <SelectionMark role="checkbox" isSelected={checkedState} />
        <Text weight="medium">{t('inspectors.selection.selectAll')}</Text>
      </Pressable>
      {!isLargeText && (
        <Text variant="caption" color="textMuted">
          {t('inspectors.selection.order')}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg },
  checkbox: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: SIZES.touchTarget,
  },
});
