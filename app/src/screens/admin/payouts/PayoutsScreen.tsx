import { useFocusEffect } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ExportedEarnings } from '../../../components/payouts/ExportedEarnings';
import { InspectorFilterCard } from '../../../components/payouts/InspectorFilterCard';
import { InspectorPickerSheet } from '../../../components/payouts/InspectorPickerSheet';
import { PaidEarningList } from '../../../components/payouts/PaidEarningList';
import { PayoutEmptyState } from '../../../components/payouts/PayoutEmptyState';
import { SelectionBar } from '../../../components/payouts/SelectionBar';
import { UnpaidEarningList } from '../../../components/payouts/UnpaidEarningList';
import { FilterChips, IconButton, PageHeader, Screen } from '../../../components/ui';
import { useRefreshPayouts, useUnexportedCount } from '../../../hooks/usePayouts';
import { PAYOUT_FILTERS, type PayoutFilter } from '../../../services/queries/payouts';
import { createEarningSelectionStore } from '../../../store/earningSelection';
import type { TabScreenProps } from '../../../types/navigation';

export function PayoutsScreen({ navigation, route }: TabScreenProps<'Payouts'>) {
  const { t } = useTranslation();
  const inspectorId = route.params?.inspectorId;
  const unexportedCount = useUnexportedCount(inspectorId);
  const [selectionStore] = useState(createEarningSelectionStore);
  const selection = useStore(selectionStore);
  const [filter, setFilter] = useState<PayoutFilter>('unexported');
  const [exportId, setExportId] = useState<string | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const refreshPayouts = useRefreshPayouts();

  // Other administrators approve, export and pay while the tab stays mounted.
  useFocusEffect(useCallback(() => void refreshPayouts(), [refreshPayouts]));

  function showList(nextFilter: PayoutFilter, nextExportId: string | null = null) {
    selection.clearSelection();
    setFilter(nextFilter);
    setExportId(nextExportId);
  }
  const showExport = (id: string) => showList('exported', id);
  // The selection stays, so that one inspector can be found and deselected after "Select all".
  const setInspectorId = (id: string | undefined) => navigation.setParams({ inspectorId: id });

  const listHeader = inspectorId !== undefined && (
    <InspectorFilterCard inspectorId={inspectorId} onClear={() => setInspectorId(undefined)} />
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <PageHeader
            title={t('tabs.earnings')}
            trailing={
              <IconButton
                icon={Search}
                color="primary"
                label={t('payouts.findInspector')}
                onPress={() => setIsPickerOpen(true)}
              />
            }
          />
          <FilterChips
            options={PAYOUT_FILTERS.map((value) => ({
              value,
              label: t(`payouts.filters.${value}`),
              count: value === 'unexported' ? unexportedCount : 0,
            }))}
            value={filter}
            onChange={showList}
          />
        </>
      }
    >
      {filter === 'unexported' && (
        <UnpaidEarningList
          scope={{ exportId: null, inspectorId }}
          selection={selection}
          header={listHeader}
          emptyState={<PayoutEmptyState filter={filter} inspectorId={inspectorId} />}
        />
      )}
      {filter === 'exported' && (
        <ExportedEarnings
          exportId={exportId}
          inspectorId={inspectorId}
          selection={selection}
          header={listHeader}
          onSelectExport={showExport}
          onUndone={() => showList('unexported')}
        />
      )}
      {filter === 'paid' && (
        <PaidEarningList inspectorId={inspectorId} selection={selection} header={listHeader} />
      )}
      {selection.earningsById.size > 0 && (
        <SelectionBar filter={filter} selection={selection} onExported={showExport} />
      )}
      {isPickerOpen && (
        <InspectorPickerSheet
          selectedId={inspectorId}
          onSelect={setInspectorId}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}
