import type { Offer } from '@orada/domain';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';

import { RADIUS, SPACING } from '../../constants/theme';
import { createStyleHook } from '../../contexts/ThemeContext';
import { useFormatters } from '../../hooks/useFormatters';
import { Column, DetailLine, Row, SectionHeader, Text } from '../ui';

/** The offers that other inspectors accepted first. */
export function LostOfferGroup({ offers }: { offers: Offer[] }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const styles = useStyles();
  if (offers.length === 0) return null;
  return (
    <Column gap="md" style={styles.group}>
      <SectionHeader title={t('offers.lostTitle')} count={offers.length} />
      {offers.map(({ id, job }) => (
        <Column key={id} accessible testID="lost-offer" gap="xs" style={styles.card}>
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
      ))}
    </Column>
  );
}

const useStyles = createStyleHook((colors) => ({
  group: { paddingTop: SPACING.lg },
  card: {
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  fee: { textDecorationLine: 'line-through' },
}));
