import type { Earning } from '@orada/domain';
import { useTranslation } from 'react-i18next';

import type { useChangedIbanOwners } from '../../hooks/usePayouts';
import { Banner } from '../ui';

interface ChangedIbanBannerProps {
  query: ReturnType<typeof useChangedIbanOwners>;
  earnings: Earning[];
  /** Offers to leave out the earnings of the named inspectors. */
  onDeselect?: (earnings: Earning[]) => void;
}

/** Names the inspectors with a new IBAN, since "Select all" includes rows that were never shown. */
export function ChangedIbanBanner({ query, earnings, onDeselect }: ChangedIbanBannerProps) {
  const { t } = useTranslation();
  const owners = query.data ?? [];
  if (query.isLoadingError) {
    return (
      <Banner
        tone="danger"
        message={t('errors.unreachable')}
        actions={[{ label: t('common.retry'), onPress: () => void query.refetch() }]}
      />
    );
  }
  if (owners.length === 0) return null;

  const names = owners.map(({ fullName }) => fullName).join(', ');
  const ownerIds = owners.map(({ id }) => id);
  const ownerEarnings = earnings.filter(({ inspectorId }) => ownerIds.includes(inspectorId));
  return (
    <Banner
      tone="warning"
      message={t('payouts.ibanCheck.warning', { names })}
      actions={
        onDeselect && [
          { label: t('payouts.ibanCheck.deselect'), onPress: () => onDeselect(ownerEarnings) },
        ]
      }
    />
  );
}
