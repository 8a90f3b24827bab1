import { type InspectorStatus, selectSearchToken } from '@orada/domain';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ConnectionBanner } from '../../../components/common/ConnectionBanner';
import { PagedList } from '../../../components/common/PagedList';
import { ApprovalFooter } from '../../../components/inspectors/ApprovalFooter';
import { InspectorListEmptyState } from '../../../components/inspectors/InspectorListEmptyState';
import { InspectorRow } from '../../../components/inspectors/InspectorRow';
import { SelectAllRow } from '../../../components/inspectors/SelectAllRow';
import { useApproveApplications } from '../../../components/inspectors/useApproveApplications';
import {
  Column,
  FilterChips,
  ListCardItem,
  PageHeader,
  Screen,
  SearchField,
} from '../../../components/ui';
import { SPACING } from '../../../constants/theme';
import {
  useApplicationCount,
  useInspectorList,
  useRefreshInspectors,
} from '../../../hooks/useInspectors';
import { useSearchText } from '../../../hooks/useSearchText';
import { toggleItem } from '../../../services/toggleItem';
import type { TabScreenProps } from '../../../types/navigation';

const STATUS_FILTERS: InspectorStatus[] = ['pending', 'approved', 'suspended', 'rejected'];

export function InspectorsScreen({ navigation }: TabScreenProps<'Inspectors'>) {
  const { t } = useTranslation();
  const [status, setStatus] = useState<InspectorStatus>('pending');
  const { typedText, setTypedText, searchText } = useSearchText();
  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  const listQuery = useInspectorList({ status, searchText });
  const applicationCount = useApplicationCount();
  const refreshInspectors = useRefreshInspectors();
  const { approveApplications, isApproving } = useApproveApplications(() => setCheckedIds([]));
  // A tab stays mounted, and applications arrive while another one is open.
  useFocusEffect(useCallback(() => void refreshInspectors(), [refreshInspectors]));

  const inspectors = listQuery.data ?? [];
  const isSearching = selectSearchToken(searchText) !== null;
  const isQueue = status === 'pending' && !isSearching;
  const selectableIds = isQueue ? inspectors.map(({ id }) => id) : [];
  // A checked application can leave the queue through another administrator's decision.
  const selectedIds = selectableIds.filter((id) => checkedIds.includes(id));

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <PageHeader title={t('tabs.inspectors')} />
          <SearchField
            label={t('inspectors.search')}
            value={typedText}
            onChangeText={setTypedText}
          />
        </>
      }
      footer={
        selectedIds.length > 0 && (
          <ApprovalFooter
            selectedCount={selectedIds.length}
            isApproving={isApproving}
            onApprove={() => approveApplications(selectedIds)}
            onClear={() => setCheckedIds([])}
          />
        )
      }
    >
      <PagedList
        query={listQuery}
        data={inspectors}
        keyExtractor={({ id }) => id}
        onRefresh={refreshInspectors}
        ItemSeparatorComponent={null}
        ListHeaderComponent={
          <Column gap="xs" style={selectableIds.length === 0 && styles.listHeader}>
            <ConnectionBanner query={listQuery} />
            {!isSearching && (
              <FilterChips
                options={STATUS_FILTERS.map((value) => ({
                  value,
                  label: t(`inspectors.filters.${value}`),
                  count: value === 'pending' ? applicationCount : 0,
                }))}
                value={status}
                onChange={setStatus}
              />
            )}
            {selectableIds.length > 0 && (
              <SelectAllRow
                selectableIds={selectableIds}
                selectedIds={selectedIds}
                onChange={setCheckedIds}
              />
            )}
          </Column>
        }
        emptyState={<InspectorListEmptyState status={status} isSearching={isSearching} />}
        renderItem={({ item, index }) => (
          <ListCardItem isFirst={index === 0} isLast={index === inspectors.length - 1}>
            <InspectorRow
              inspector={item}
              isStatusShown={isSearching}
              selection={
                isQueue
                  ? {
                      isSelected: selectedIds.includes(item.id),
                      onToggle: () => setCheckedIds((ids) => toggleItem(ids, item.id)),
                    }
                  : undefined
              }
              onPress={() => navigation.navigate('InspectorDetail', { inspectorId: item.id })}
            />
          </ListCardItem>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { paddingBottom: SPACING.sm },
});
