import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { useServices } from '../../contexts/ServicesContext';
import { createStyleHook } from '../../contexts/ThemeContext';
import { formatCoordinates } from '../../i18n/numberFormatters';
import type { MapViewProps } from '../../types/adapters';
import { Column, LogoPin, Text } from '../ui';

const PIN_HEIGHT = 40;

interface SiteMapProps extends MapViewProps {
  /** Sets the height, which is 140 by default. */
  style?: StyleProp<ViewStyle>;
}

/** A map with a pin and a circle. The pin is a plain view, since native markers fail on iOS. */
export function SiteMap({ style, ...mapProps }: SiteMapProps) {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const styles = useStyles();
  const coordinates = formatCoordinates(mapProps.center);

  if (!MapView) {
    return (
      <Column gap="xs" align="center" style={[styles.frame, styles.placeholder]}>
        <LogoPin height={PIN_HEIGHT} />
        <Text weight="bold" align="center" selectable>
          {coordinates}
        </Text>
        <Text variant="caption" color="textMuted" align="center">
          {t('common.map.unavailable')}
        </Text>
      </Column>
    );
  }
  return (
    <View style={[styles.frame, styles.map, style]}>
      <MapView {...mapProps} />
      <View
        accessible
        role="img"
        aria-label={t('common.map.label', { coordinates })}
        style={[StyleSheet.absoluteFill, styles.pinLayer]}
      >
        <LogoPin height={PIN_HEIGHT} />
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  frame: { overflow: 'hidden', borderRadius: RADIUS.card, backgroundColor: colors.surfaceMuted },
  map: { height: 140 },
  placeholder: { padding: SPACING.lg },
  // The padding puts the pin's tip, not its middle, on the centre of the map.
  pinLayer: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: PIN_HEIGHT,
    pointerEvents: 'none',
  },
}));
