import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useServices } from '../../contexts/ServicesContext';
import { useEarningGroups, useRefreshPayouts } from '../../hooks/usePayouts';
import { fetchUnpaidEarnings, type UnpaidScope } from '../../services/queries/payouts';
import { toggleItem } from '../../services/toggleItem';
import type { EarningSelection } from '../../store/earningSelection';
import { ConnectionBanner } from '../common/ConnectionBanner';
import { PagedList } from '../common/PagedList';
import { Column, ListCardItem } from '../ui';
import { InspectorGroupRow } from './InspectorGroupRow';
import { SelectAllHeader } from './SelectAllHeader';

interface UnpaidEarningListProps {
  scope: UnpaidScope;
  /** When the export of `scope` was created. */
  exportedAt?: number;
  selection: EarningSelection;
  header: ReactNode;
  emptyState: ReactNode;
}

/** Approved earnings, grouped by inspector. */
export function UnpaidEarningList({
  scope,
  exportedAt,
  selection,
  header,
  emptyState,
}: UnpaidEarningListProps) {
  const { t } = useTranslation();
  const { firestore } = useServices().firebase;
  const refreshPayouts = useRefreshPayouts();
  const query = useEarningGroups(scope);
  const groups = query.data ?? [];
  const [expandedIds, setExpandedIds] = useState<string[]>([]);
  return (
    <PagedList
      query={query}
      data={groups}
      keyExtractor={(group) => group.inspectorId}
      onRefresh={refreshPayouts}
      emptyState={emptyState}
      ItemSeparatorComponent={null}
      ListHeaderComponent={
        <Column gap="sm" style={groups.length === 0 && styles.aboveEmptyList}>
          <ConnectionBanner query={query} />
          {header}
          {groups.length > 0 && (
            <SelectAllHeader
              title={t('payouts.awaitingPayment')}
              selection={selection}
              fetchEarnings={() => fetchUnpaidEarnings(firestore, scope)}
            />
          )}
        </Column>
      }
      renderItem={({ item: group, index }) => (
        <ListCardItem isFirst={index === 0} isLast={index === groups.length - 1}>
          <InspectorGroupRow
            group={group}
            exportedAt={exportedAt}
            selection={selection}
            isExpanded={expandedIds.includes(group.inspectorId)}
            onToggleExpanded={() => setExpandedIds(toggleItem(expandedIds, group.inspectorId))}
          />
        </ListCardItem>
      )}
    />
  );
}

const styles = StyleSheet.create({
  aboveEmptyList: { paddingBottom: SPACING.md },
});
