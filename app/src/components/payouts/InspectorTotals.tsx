import { EARNING_STATUSES } from '@orada/domain';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { useInspectorTotals } from '../../hooks/usePayouts';
import { Banner, StatRow } from '../ui';

/** The sums of an inspector's earnings by status. */
export function InspectorTotals({ inspectorId }: { inspectorId: string }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { data: totals, isLoadingError, refetch } = useInspectorTotals(inspectorId);
  if (isLoadingError) {
    return (
      <Banner
        message={t('payouts.totals.unavailable')}
        actions={[{ label: t('common.retry'), onPress: () => void refetch() }]}
      />
    );
  }
  return (
    <StatRow
      stats={EARNING_STATUSES.map((status) => ({
        label: t(`payouts.totals.${status}`),
        value: totals ? formatMoney(totals[status]) : '–',
      }))}
    />
  );
}
