import { formatMaskedIban, hasIbanChangedSincePayout, type Inspector } from '@orada/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import type { EarningGroup } from '../../services/queries/payouts';
import type { EarningSelection } from '../../store/earningSelection';
import { IconButton, Text } from '../ui';
import { SelectableEarningsRow } from './SelectableEarningsRow';

function IbanText({ inspector, exportedAt }: { inspector: Inspector; exportedAt?: number }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  if (!hasIbanChangedSincePayout(inspector)) return formatMaskedIban(inspector.ibanLast4);
  if (exportedAt !== undefined && inspector.ibanChangedAt > exportedAt) {
    return (
      <Text variant="caption" weight="bold" color="danger">
        {t('payouts.ibanChangedAfterExport')}
      </Text>
    );
  }
  return (
    <Text variant="caption" weight="bold" color="warning">
      {t('payouts.ibanChanged', { date: formatShortDate(inspector.ibanChangedAt) })}
    </Text>
  );
}

interface InspectorGroupRowProps {
  group: EarningGroup;
  /** When the export that contains `group` was created. */
  exportedAt?: number;
  selection: EarningSelection;
  isExpanded: boolean;
  onToggleExpanded: () => void;
}

/** An inspector's total, and their jobs while it is expanded. */
export function InspectorGroupRow({
  group: { inspector, earnings },
  exportedAt,
  selection,
  isExpanded,
  onToggleExpanded,
}: InspectorGroupRowProps) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const name = inspector?.fullName ?? t('common.deletedAccount');
  return (
    <>
      <SelectableEarningsRow
        earnings={earnings}
        selection={selection}
        title={name}
        subtitle={
          <>
            {t('payouts.jobCount', { count: earnings.length })}
            {inspector && ' · '}
            {inspector && <IbanText inspector={inspector} exportedAt={exportedAt} />}
          </>
        }
        trailing={
          <IconButton
            icon={isExpanded ? ChevronUp : ChevronDown}
            color="textMuted"
            label={t(isExpanded ? 'payouts.hideJobs' : 'payouts.showJobs', { name })}
            onPress={onToggleExpanded}
          />
        }
      />
      {isExpanded &&
        earnings.map((earning) => (
          <SelectableEarningsRow
            key={earning.id}
            isNested
            earnings={[earning]}
            selection={selection}
            title={earning.jobTitle}
            subtitle={t('payouts.approvedOn', {
              date: formatShortDate(earning.approvedAt ?? earning.updatedAt),
            })}
          />
        ))}
    </>
  );
}
