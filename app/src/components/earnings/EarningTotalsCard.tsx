import type { EarningStatus } from '@orada/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SPACING, type TextVariant } from '../../constants/theme';
import { createStyleHook } from '../../contexts/ThemeContext';
import { useFormatters } from '../../hooks/useFormatters';
import type { EarningTotals } from '../../services/queries/earnings';
import { Column, Row, Text } from '../ui';

/** From ₺1,000,000 the display size is too wide for a small phone. */
const MIN_WIDE_TOTAL_MINOR = 100_000_000;

interface TotalProps {
  status: EarningStatus;
  totals: EarningTotals | undefined;
  variant: TextVariant;
}

function Total({ status, totals, variant }: TotalProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const styles = useStyles();
  return (
    <Column accessible style={styles.total}>
      <Text variant="caption" color="onBrandMuted">
        {t(`earnings.totals.${status}`)}
      </Text>
      <Text
        testID={`earning-total-${status}`}
        variant={variant}
        color="onBrand"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {totals ? formatMoney(totals[status]) : '–'}
      </Text>
    </Column>
  );
}

/** `totals` is undefined until it has been loaded. */
export function EarningTotalsCard({ totals }: Pick<TotalProps, 'totals'>) {
  const styles = useStyles();
  const isWide = (totals?.approved ?? 0) >= MIN_WIDE_TOTAL_MINOR;
  return (
    <View style={styles.card}>
      <Total status="approved" totals={totals} variant={isWide ? 'pageTitle' : 'display'} />
      <View style={styles.divider} />
      <Row wrap gap="md" align="flex-start">
        <Total status="pending" totals={totals} variant="cardTitle" />
        <Total status="paid" totals={totals} variant="cardTitle" />
      </Row>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { gap: SPACING.md, padding: 20, borderRadius: RADIUS.sheet, backgroundColor: colors.brand },
  divider: { height: 1, backgroundColor: colors.brandDivider },
  total: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
}));
