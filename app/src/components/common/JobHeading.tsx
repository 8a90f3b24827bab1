import type { CompanyCategory } from '@orada/domain';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { CATEGORY_ICONS } from '../../constants/categoryIcons';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Column, IconTile, Row, Text } from '../ui';

const MAX_INLINE_FEE_LENGTH = 9;

/** With less room than `minTitleWidth` for the title, the fee moves to its own line. */
const VARIANTS_BY_SIZE = {
  row: { title: 'cardTitle', subtitle: 'caption', fee: 'body', minTitleWidth: 124 },
  offer: { title: 'cardTitle', subtitle: 'caption', fee: 'heading', minTitleWidth: 108 },
  page: { title: 'heading', subtitle: 'body', fee: 'pageTitle', minTitleWidth: 180 },
} as const;

interface JobHeadingProps {
  size?: keyof typeof VARIANTS_BY_SIZE;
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
  const variants = VARIANTS_BY_SIZE[size];
  const isPage = size === 'page';
  const feeText = formatMoney(feeMinor);
  const titleWidth =
    feeText.length > MAX_INLINE_FEE_LENGTH ? '100%' : variants.minTitleWidth * fontScale;
  const subtitleText = (
    <Text variant={variants.subtitle} color="textMuted">
      {subtitle}
    </Text>
  );
  return (
    <Row gap="md">
      {category && !isLargeText && <IconTile icon={CATEGORY_ICONS[category]} />}
      <Column fill>
        <Row wrap lineGap="none">
          <Column style={[styles.titles, { flexBasis: titleWidth }]}>
            <Text role={isPage ? 'heading' : undefined} variant={variants.title}>
              {title}
            </Text>
            {!isPage && subtitleText}
          </Column>
          <Text variant={variants.fee} weight="bold">
            {feeText}
          </Text>
        </Row>
        {isPage && subtitleText}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  titles: { flexGrow: 1, flexShrink: 1 },
});
