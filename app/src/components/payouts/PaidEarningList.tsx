import { getDayStart } from '@orada/domain';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/ServicesContext';
import { useFormatters } from '../../hooks/useFormatters';
import { useInspectorNames } from '../../hooks/useInspectorNames';
import { usePaidEarnings } from '../../hooks/usePayouts';
import { fetchEarningsPaidOn } from '../../services/queries/payouts';
import type { EarningSelection } from '../../store/earningSelection';
import { ConnectionBanner } from '../common/ConnectionBanner';
import { PagedList } from '../common/PagedList';
import { ListCardItem } from '../ui';
import { PayoutEmptyState } from './PayoutEmptyState';
import { SelectableEarningsRow } from './SelectableEarningsRow';
import { SelectAllHeader } from './SelectAllHeader';

/** Paid earnings, grouped by payment date. */
export function PaidEarningList({ selection }: { selection: EarningSelection }) {
  const { t } = useTranslation();
  const { firestore } = useServices().firebase;
  const { formatDay, formatShortDate } = useFormatters();
  const query = usePaidEarnings();
  const earnings = query.data ?? [];
  const getName = useInspectorNames(earnings.map((earning) => earning.inspectorId));
  return (
    <PagedList
      query={query}
      data={earnings}
      keyExtractor={(earning) => earning.id}
      emptyState={<PayoutEmptyState filter="paid" />}
      ItemSeparatorComponent={null}
      ListHeaderComponent={<ConnectionBanner query={query} />}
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
                fetchEarnings={() => fetchEarningsPaidOn(firestore, paidAt)}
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
