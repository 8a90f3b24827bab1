import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RADIUS, SHADOWS, SPACING } from '../../constants/theme';
import { createStyleHook } from '../../contexts/ThemeContext';
import { useOfflineReason } from '../../hooks/useConnection';
import type { PayoutFilter } from '../../services/queries/payouts';
import type { EarningSelection } from '../../store/earningSelection';
import { ActionRow, type ButtonProps, Card, Column, IconButton, Row } from '../ui';
import { ExportSheet } from './ExportSheet';
import { MarkPaidSheet } from './MarkPaidSheet';
import { SelectionSummary } from './SelectionSummary';
import { UndoPaymentSheet } from './UndoPaymentSheet';

type SheetName = 'export' | 'markPaid' | 'undoPayment';

interface SelectionBarProps {
  filter: PayoutFilter;
  selection: EarningSelection;
  onExported: (exportId: string) => void;
}

/** The total of the selected earnings, and what can be done with them under `filter`. */
export function SelectionBar({ filter, selection, onExported }: SelectionBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const offlineReason = useOfflineReason();
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const sheetProps = {
    earnings: [...selection.earningsById.values()],
    onDeselect: selection.deselectEarnings,
    onDone: selection.clearSelection,
    onClose: () => setOpenSheet(null),
  };

  function createAction(sheetName: SheetName): ButtonProps {
    return {
      label: t(`payouts.${sheetName}.action`),
      isDisabled: offlineReason !== null,
      onPress: () => setOpenSheet(sheetName),
    };
  }

  return (
    <Card style={styles.bar}>
      <Row gap="none" style={styles.summary}>
        <IconButton
          icon={X}
          color="textMuted"
          label={t('payouts.clearSelection')}
          onPress={selection.clearSelection}
        />
        <Column fill>
          <SelectionSummary earnings={sheetProps.earnings} />
        </Column>
      </Row>
      <ActionRow
        note={offlineReason}
        secondary={filter === 'unexported' ? { ...createAction('export'), icon: Share } : undefined}
        primary={createAction(filter === 'paid' ? 'undoPayment' : 'markPaid')}
      />
      {openSheet === 'export' && <ExportSheet onExported={onExported} {...sheetProps} />}
      {openSheet === 'markPaid' && <MarkPaidSheet {...sheetProps} />}
      {openSheet === 'undoPayment' && <UndoPaymentSheet {...sheetProps} />}
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: {
    gap: SPACING.xs,
    margin: SPACING.md,
    marginTop: 0,
    paddingTop: SPACING.sm,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.divider,
    boxShadow: SHADOWS.floating,
  },
  summary: { marginLeft: -SPACING.md },
}));
