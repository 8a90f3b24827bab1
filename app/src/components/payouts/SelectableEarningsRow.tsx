import { type Earning, sumAmountsMinor } from '@orada/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { type EarningSelection, getCheckedState } from '../../store/earningSelection';
import { Column, Pressable, Row, SelectionMark, Text } from '../ui';

interface SelectableEarningsRowProps {
  earnings: Earning[];
  selection: EarningSelection;
  title: string;
  subtitle: ReactNode;
  /** Indents the row below that of its inspector. */
  isNested?: boolean;
  /** An `IconButton` at the end of the row. */
  trailing?: ReactNode;
}

/** A checkbox for one earning or for a group of them, with their total. */
export function SelectableEarningsRow({
  earnings,
  selection,
  title,
  subtitle,
  isNested = false,
  trailing,
}: SelectableEarningsRowProps) {
  const { formatMoney } = useFormatters();
  const isLargeText = useIsLargeText();
  const checkedState = getCheckedState(selection, earnings);
  const weight = isNested ? 'medium' : 'bold';
  return (
    <Row gap="none" style={[isNested && styles.nested, Boolean(trailing) && styles.withTrailing]}>
      <Pressable
        role="checkbox"
        aria-checked={checkedState}
        onPress={() => selection.toggleEarnings(earnings)}
        style={styles.checkbox}
      >
        <SelectionMark role="checkbox" isSelected={checkedState} />
        <Row fill wrap lineGap="none">
          <Column
            style={[styles.texts, isNested && styles.nestedTexts, isLargeText && styles.fullWidth]}
          >
            <Text weight={weight}>{title}</Text>
            <Text variant="caption" color="textMuted">
              {subtitle}
            </Text>
          </Column>
          <Text weight={weight}>{formatMoney(sumAmountsMinor(earnings))}</Text>
        </Row>
      </Pressable>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
  nestedTexts: { flexBasis: 80 },
  fullWidth: { flexBasis: '100%' },
  nested: { paddingLeft: SPACING.lg, paddingRight: SPACING.xxl },
  withTrailing: { marginRight: -SPACING.lg },
});
