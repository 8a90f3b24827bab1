import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ExportedEarnings } from '../../../components/payouts/ExportedEarnings';
import { PaidEarningList } from '../../../components/payouts/PaidEarningList';
import { PayoutEmptyState, type PayoutFilter } from '../../../components/payouts/PayoutEmptyState';
import { SelectionBar } from '../../../components/payouts/SelectionBar';
import { UnpaidEarningList } from '../../../components/payouts/UnpaidEarningList';
import { FilterChips, PageHeader, Screen } from '../../../components/ui';
import { useRefreshPayouts, useUnexportedCount } from '../../../hooks/usePayouts';
import { createEarningSelectionStore } from '../../../store/earningSelection';

export function PayoutsScreen() {
  const { t } = useTranslation();
  const unexportedCount = useUnexportedCount();
  const [selectionStore] = useState(createEarningSelectionStore);
  const selection = useStore(selectionStore);
  const [filter, setFilter] = useState<PayoutFilter>('unexported');
  const [exportId, setExportId] = useState<string | null>(null);
  const refreshPayouts = useRefreshPayouts();

  // Other administrators approve, export and pay while the tab stays mounted.
  useFocusEffect(useCallback(() => void refreshPayouts(), [refreshPayouts]));

  function showList(nextFilter: PayoutFilter, nextExportId: string | null = null) {
    selection.clearSelection();
    setFilter(nextFilter);
    setExportId(nextExportId);
  }
  const showExport = (id: string) => showList('exported', id);

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <PageHeader title={t('tabs.earnings')} />
          <FilterChips
            options={[
              {
                value: 'unexported',
                label: t('payouts.filters.unexported'),
                count: unexportedCount,
              },
              { value: 'exported', label: t('payouts.filters.exported') },
              { value: 'paid', label: t('payouts.filters.paid') },
            ]}
            value={filter}
            onChange={showList}
          />
        </>
      }
    >
      {filter === 'unexported' && (
        <UnpaidEarningList
          exportId={null}
          selection={selection}
          emptyState={<PayoutEmptyState filter={filter} />}
        />
      )}
      {filter === 'exported' && (
        <ExportedEarnings
          exportId={exportId}
          selection={selection}
          onSelectExport={showExport}
          onUndone={() => showList('unexported')}
        />
      )}
      {filter === 'paid' && <PaidEarningList selection={selection} />}
      {selection.earningsById.size > 0 && (
        <SelectionBar filter={filter} selection={selection} onExported={showExport} />
      )}
    </Screen>
  );
}
