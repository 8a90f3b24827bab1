import type { CompanyCategory } from '@orada/domain';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { CATEGORY_ICONS } from '../../constants/categoryIcons';
import { SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Column, IconTile, Row, Text } from '../ui';

/** With less room than this for the title, the fee moves to its own line. */
const MIN_TITLE_WIDTH = 108;

const TEXT_VARIANTS_BY_SIZE = {
  row: { title: 'cardTitle', subtitle: 'caption', fee: 'body' },
  offer: { title: 'cardTitle', subtitle: 'caption', fee: 'heading' },
  page: { title: 'heading', subtitle: 'body', fee: 'pageTitle' },
} as const;

interface JobHeadingProps {
  size?: keyof typeof TEXT_VARIANTS_BY_SIZE;
  /** Shows the category's icon. */
  category?: CompanyCategory;
  title: string;
  subtitle: string;
  feeMinor: number;
}

/** The title, subtitle and fee at the top of a job's card or page. */
export function JobHeading({ size = 'row', category, title, subtitle, feeMinor }: JobHeadingProps) {
  const { formatMoney } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const variants = TEXT_VARIANTS_BY_SIZE[size];
  const isPage = size === 'page';
  return (
    <Row gap="md">
      {category && !isLargeText && <IconTile icon={CATEGORY_ICONS[category]} />}
      <Row fill wrap gap="none" align={isPage ? 'flex-start' : 'center'} style={styles.texts}>
        <Column style={[styles.titles, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
          <Text role={isPage ? 'heading' : undefined} variant={variants.title}>
            {title}
          </Text>
          <Text variant={variants.subtitle} color="textMuted">
            {subtitle}
          </Text>
        </Column>
        <Text variant={variants.fee} weight="bold">
          {formatMoney(feeMinor)}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  texts: { columnGap: SPACING.sm },
  titles: { flexGrow: 1, flexShrink: 1 },
});
