import type { PayoutExport } from '@orada/domain';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { usePayoutExports } from '../../hooks/usePayouts';
import type { EarningSelection } from '../../store/earningSelection';
import { QueryFallback } from '../common/QueryFallback';
import { Banner, DetailLine, ScreenScrollView } from '../ui';
import { ExportCard } from './ExportCard';
import { PayoutEmptyState } from './PayoutEmptyState';
import { UnpaidEarningList } from './UnpaidEarningList';

function ExportNotices({ payoutExport }: { payoutExport: PayoutExport }) {
  const { t } = useTranslation();
  const { undoneAt, unpaidCount, earningCount } = payoutExport;
  if (undoneAt !== null) {
    return <Banner tone="warning" message={t('payouts.undoExport.unfinished')} />;
  }
  if (unpaidCount === earningCount) return null;
  return (
    <>
      {unpaidCount > 0 ? (
        <Banner tone="warning" message={t('payouts.export.partlyPaid')} />
      ) : (
        <Banner tone="success" message={t('payouts.export.allPaid')} />
      )}
      {/* Only an inspector who has been paid can delete their account. */}
      <DetailLine icon={Info}>{t('payouts.export.deletedAccounts')}</DetailLine>
    </>
  );
}

interface ExportedEarningsProps {
  /** Null shows the newest export with unpaid earnings. */
  exportId: string | null;
  inspectorId: string | undefined;
  selection: EarningSelection;
  header: ReactNode;
  onSelectExport: (exportId: string) => void;
  onUndone: () => void;
}

/** One export with its actions and its unpaid earnings. */
export function ExportedEarnings({
  exportId,
  inspectorId,
  selection,
  header,
  onSelectExport,
  onUndone,
}: ExportedEarningsProps) {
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
        {header}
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
      scope={{ exportId: payoutExport.id, inspectorId }}
      exportedAt={payoutExport.createdAt}
      selection={selection}
      emptyState={
        inspectorId !== undefined &&
        payoutExport.unpaidCount > 0 && (
          <PayoutEmptyState filter="exported" inspectorId={inspectorId} />
        )
      }
      header={
        <>
          {header}
          <ExportCard
            payoutExport={payoutExport}
            allExports={allExports}
            onSelect={onSelectExport}
            onUndone={onUndone}
          />
          <ExportNotices payoutExport={payoutExport} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  fallback: { flexGrow: 1, gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.sm },
});
