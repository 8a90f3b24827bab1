import { EARNING_STATUSES } from '@orada/domain';
import Wallet from 'lucide-react-native/icons/wallet';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ConnectionBanner } from '../../components/common/ConnectionBanner';
import { PagedList } from '../../components/common/PagedList';
import { EarningRow } from '../../components/earnings/EarningRow';
import { EarningTotalsCard } from '../../components/earnings/EarningTotalsCard';
import { listEarningRows } from '../../components/earnings/listEarningRows';
import {
  Column,
  FilterChips,
  ListCardItem,
  PageHeader,
  Screen,
  SectionHeader,
  StateMessage,
} from '../../components/ui';
import { SPACING } from '../../constants/theme';
import { useEarnings } from '../../hooks/useEarnings';
import { useFormatters } from '../../hooks/useFormatters';
import type { EarningFilter } from '../../services/queries/earnings';
import type { TabScreenProps } from '../../types/navigation';

const FILTERS: EarningFilter[] = ['all', ...EARNING_STATUSES];

export function EarningsScreen({ navigation }: TabScreenProps<'Earnings'>) {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const [filter, setFilter] = useState<EarningFilter>('all');
  const { totalsQuery, listQuery, screenQuery } = useEarnings(filter);
  const rows = useMemo(() => listEarningRows(listQuery.data ?? []), [listQuery.data]);
  // Without any data, the summary would only push Retry off a small screen.
  const showsSummary = !screenQuery.isError || screenQuery.dataUpdatedAt > 0;

  return (
    <Screen isScrollable={false} header={<PageHeader title={t('tabs.earnings')} />}>
      <PagedList
        query={listQuery}
        data={rows}
        keyExtractor={(row) => row.earning.id}
        ItemSeparatorComponent={null}
        ListHeaderComponent={
          showsSummary ? (
            <Column gap="sm" style={styles.summary}>
              <ConnectionBanner query={screenQuery} />
              <EarningTotalsCard totals={totalsQuery.data} />
              <FilterChips
                options={FILTERS.map((value) => ({ value, label: t(`earnings.filters.${value}`) }))}
                value={filter}
                onChange={setFilter}
              />
            </Column>
          ) : null
        }
        renderItem={({ item: { earning, isFirstOfMonth, isLastOfMonth }, index }) => (
          <>
            {isFirstOfMonth && (
              <View style={[styles.month, index > 0 && styles.laterMonth]}>
                <SectionHeader title={formatMonth(earning.createdAt)} />
              </View>
            )}
            <ListCardItem isFirst={isFirstOfMonth} isLast={isLastOfMonth}>
              <EarningRow
                earning={earning}
                onPress={() =>
                  navigation.navigate('JobDetail', { assignmentId: earning.assignmentId })
                }
              />
            </ListCardItem>
          </>
        )}
        emptyState={
          <StateMessage
            icon={Wallet}
            title={t(`earnings.empty.${filter}.title`)}
            message={t(`earnings.empty.${filter}.message`)}
          />
        }
        onRefresh={screenQuery.refetch}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { paddingBottom: SPACING.sm },
  month: { paddingBottom: SPACING.md },
  laterMonth: { paddingTop: SPACING.md },
});
