import { getDayStart } from '@orada/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useServices } from '../../contexts/ServicesContext';
import { useFormatters } from '../../hooks/useFormatters';
import { useInspectorNames } from '../../hooks/useInspectorNames';
import { usePaidEarnings, useRefreshPayouts } from '../../hooks/usePayouts';
import { fetchEarningsPaidOn } from '../../services/queries/payouts';
import type { EarningSelection } from '../../store/earningSelection';
import { ConnectionBanner } from '../common/ConnectionBanner';
import { PagedList } from '../common/PagedList';
import { Column, ListCardItem } from '../ui';
import { PayoutEmptyState } from './PayoutEmptyState';
import { SelectableEarningsRow } from './SelectableEarningsRow';
import { SelectAllHeader } from './SelectAllHeader';

interface PaidEarningListProps {
  inspectorId: string | undefined;
  selection: EarningSelection;
  header: ReactNode;
}

/** Paid earnings, grouped by payment date. */
export function PaidEarningList({ inspectorId, selection, header }: PaidEarningListProps) {
  const { t } = useTranslation();
  const { firestore } = useServices().firebase;
  const { formatDay, formatShortDate } = useFormatters();
  const refreshPayouts = useRefreshPayouts();
  const query = usePaidEarnings(inspectorId);
  const earnings = query.data ?? [];
  const getName = useInspectorNames(earnings.map((earning) => earning.inspectorId));
  return (
    <PagedList
      query={query}
      data={earnings}
      keyExtractor={(earning) => earning.id}
      onRefresh={refreshPayouts}
      emptyState={<PayoutEmptyState filter="paid" inspectorId={inspectorId} />}
      ItemSeparatorComponent={null}
      ListHeaderComponent={
        <Column gap="sm" style={earnings.length === 0 && styles.aboveEmptyList}>
          <ConnectionBanner query={query} />
          {header}
        </Column>
      }
      renderItem={({ item: earning, index }) => {
        const { paidAt } = earning;
        const isFirstOfDay = earnings[index - 1]?.paidAt !== paidAt;
        return (
          <>
            {isFirstOfDay && paidAt !== null && (
              <SelectAllHeader
                title={formatDay(getDayStart(paidAt))}
                actionLabel={t('payouts.selectDay', { date: formatShortDate(getDayStart(paidAt)) })}
                selection={selection}
                fetchEarnings={() => fetchEarningsPaidOn(firestore, inspectorId, paidAt)}
              />
            )}
            <ListCardItem isFirst={isFirstOfDay} isLast={earnings[index + 1]?.paidAt !== paidAt}>
              <SelectableEarningsRow
                earnings={[earning]}
                selection={selection}
                title={getName(earning.inspectorId)}
                subtitle={earning.jobTitle}
              />
            </ListCardItem>
          </>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  aboveEmptyList: { paddingBottom: SPACING.md },
});
