import type { JobTerms } from '@orada/domain';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';

import { RADIUS, SPACING } from '../../constants/theme';
import { createStyleHook } from '../../contexts/ThemeContext';
import { useFormatters } from '../../hooks/useFormatters';
import { Column, DetailLine, Row, Text } from '../ui';

/** A job that another inspector accepted first. */
export function LostOfferCard({ job }: { job: JobTerms }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const styles = useStyles();
  return (
    <Column accessible testID="lost-offer" gap="xs" style={styles.card}>
      <Row wrap justify="space-between">
        <Text weight="bold" color="textMuted">
          {t(`catalogue.category.${job.companyCategory}`)}
        </Text>
        <Text color="textMuted" style={styles.fee}>
          {formatMoney(job.feeMinor)}
        </Text>
      </Row>
      <DetailLine icon={MapPin}>{job.address}</DetailLine>
      <DetailLine icon={CircleSlash}>{t('refusals.unavailable')}</DetailLine>
    </Column>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: {
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  fee: { textDecorationLine: 'line-through' },
}));
