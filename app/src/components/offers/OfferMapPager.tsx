import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';

import { RADIUS, SHADOWS, SPACING } from '../../constants/theme';
import { createStyleHook } from '../../contexts/ThemeContext';
import { IconButton, Row, Text } from '../ui';

interface OfferMapPagerProps {
  selectedIndex: number;
  offerCount: number;
  onSelect: (index: number) => void;
}

/** Floats over the bottom of the map, as the alternative to swiping the cards. */
export function OfferMapPager({ selectedIndex, offerCount, onSelect }: OfferMapPagerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="none" style={styles.pager}>
      <IconButton
        icon={ChevronLeft}
        label={t('offers.previousOffer')}
        isDisabled={selectedIndex === 0}
        onPress={() => onSelect(selectedIndex - 1)}
      />
      <Text variant="caption" weight="bold" maxFontSizeMultiplier={1.3} aria-live="polite">
        {t('common.fraction', { number: selectedIndex + 1, total: offerCount })}
      </Text>
      <IconButton
        icon={ChevronRight}
        label={t('offers.nextOffer')}
        isDisabled={selectedIndex === offerCount - 1}
        onPress={() => onSelect(selectedIndex + 1)}
      />
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  pager: {
    position: 'absolute',
    bottom: SPACING.sm,
    alignSelf: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
}));
