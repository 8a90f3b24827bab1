import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { usePayoutExports } from '../../hooks/usePayouts';
import type { EarningSelection } from '../../store/earningSelection';
import { QueryFallback } from '../common/QueryFallback';
import { Banner, ScreenScrollView } from '../ui';
import { ExportCard } from './ExportCard';
import { PayoutEmptyState } from './PayoutEmptyState';
import { UnpaidEarningList } from './UnpaidEarningList';

interface ExportedEarningsProps {
  /** Null shows the newest export with unpaid earnings. */
  exportId: string | null;
  selection: EarningSelection;
  onSelectExport: (exportId: string) => void;
  onUndone: () => void;
}

/** One export with its actions and its unpaid earnings. */
export function ExportedEarnings({
  exportId,
  selection,
  onSelectExport,
  onUndone,
}: ExportedEarningsProps) {
  const { t } = useTranslation();
  const query = usePayoutExports();
  const allExports = query.data ?? [];
  // Another administrator's newer export must not replace the one whose earnings are selected.
  const [selectedEarning] = selection.earningsById.values();
  const requestedId = exportId ?? selectedEarning?.exportId;
  const requestedExport = allExports.find(({ id }) => id === requestedId);
  // A new export is missing from the cached list until the refetch ends.
  const isAwaitingExport = exportId !== null && query.isFetching;
  const payoutExport = requestedExport ?? (isAwaitingExport ? undefined : allExports[0]);

  if (!payoutExport) {
    return (
      <ScreenScrollView contentContainerStyle={styles.fallback}>
        {query.data && !isAwaitingExport ? (
          <PayoutEmptyState filter="exported" />
        ) : (
          <QueryFallback query={query} />
        )}
      </ScreenScrollView>
    );
  }
  return (
    <UnpaidEarningList
      key={payoutExport.id}
      exportId={payoutExport.id}
      selection={selection}
      emptyState={null}
      header={
        <>
          <ExportCard
            payoutExport={payoutExport}
            allExports={allExports}
            onSelect={onSelectExport}
            onUndone={onUndone}
          />
          {payoutExport.undoneAt !== null && (
            <Banner tone="warning" message={t('payouts.undoExport.unfinished')} />
          )}
          {payoutExport.unpaidCount === 0 && (
            <Banner tone="success" message={t('payouts.export.allPaid')} />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  fallback: { flexGrow: 1, padding: SPACING.lg, paddingTop: SPACING.sm },
});
