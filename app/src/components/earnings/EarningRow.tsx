import { type Earning, type EarningStatus, getDayStart } from '@orada/domain';
import Banknote from 'lucide-react-native/icons/banknote';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Badge, type BadgeProps, Column, Pressable, Text } from '../ui';

const STATUS_STYLES: Record<EarningStatus, Omit<BadgeProps, 'label'>> = {
  pending: { icon: Clock, tone: 'warning' },
  approved: { icon: Check, tone: 'primary' },
  paid: { icon: Banknote, tone: 'success' },
};

/** Returns when the earning reached its current status. */
function getStatusTime({ paidAt, approvedAt, createdAt }: Earning): number {
  return paidAt ? getDayStart(paidAt) : (approvedAt ?? createdAt);
}

export function EarningRow({ earning, onPress }: { earning: Earning; onPress: () => void }) {
  const { t } = useTranslation();
  const { formatMoney, formatShortDate } = useFormatters();
  const isLargeText = useIsLargeText();
  const { status, jobTitle, amountMinor } = earning;
  return (
    <Pressable
      accessibilityHint={t('myJobs.detail.hint')}
      onPress={onPress}
      style={[styles.row, !isLargeText && styles.horizontal]}
    >
      <Column fill={!isLargeText}>
        <Text weight="bold">{jobTitle}</Text>
        <Text variant="caption" color="textMuted">
          {t(`earnings.dates.${status}`, { date: formatShortDate(getStatusTime(earning)) })}
        </Text>
      </Column>
      <Column gap="xs" align="flex-end" style={isLargeText && [styles.horizontal, styles.wrapping]}>
        <Text weight="bold">{formatMoney(amountMinor)}</Text>
        <Badge label={t(`earnings.statuses.${status}`)} {...STATUS_STYLES[status]} />
      </Column>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, paddingVertical: SPACING.md },
  horizontal: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  wrapping: { flexWrap: 'wrap' },
});
