import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { RADIUS, SPACING } from '../../constants/theme';
import { createStyleHook, useColors } from '../../contexts/ThemeContext';
import { useFormatters } from '../../hooks/useFormatters';
import { LogoPin, Text } from '../ui';

const RINGS = [
  { radius: 49.5, strokeOpacity: 0.12 },
  { radius: 34, strokeOpacity: 0.26 },
  { radius: 18.5, strokeOpacity: 0.42 },
];

const FEE_LABELS = [
  { feeMinor: 65_000, position: { right: '74%', top: '20%' } },
  { feeMinor: 240_000, position: { left: '74%', top: '33%' } },
  { feeMinor: 48_000, position: { right: '58%', top: '76%' } },
] as const;

/** The logo at the centre of a radar, with fees around it. */
export function WelcomeIllustration({ size }: { size: number }) {
  const { formatMoney } = useFormatters();
  const { accent } = useColors();
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.illustration, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        {RINGS.map(({ radius, strokeOpacity }) => (
          <Circle
            key={radius}
            cx={50}
            cy={50}
            r={radius}
            fill={accent}
            fillOpacity={0.07}
            stroke={accent}
            strokeOpacity={strokeOpacity}
            strokeWidth={0.4}
          />
        ))}
      </Svg>
      <LogoPin height={size / 4} color="accent" checkColor="brand" />
      {FEE_LABELS.map(({ feeMinor, position }) => (
        <View key={feeMinor} style={[styles.fee, position]}>
          <Text variant="caption" weight="bold" color="brand" maxFontSizeMultiplier={1}>
            {formatMoney(feeMinor)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  illustration: { alignItems: 'center', justifyContent: 'center' },
  fee: {
    position: 'absolute',
    paddingHorizontal: SPACING.md,
    paddingVertical: 7,
    borderRadius: RADIUS.full,
    backgroundColor: colors.onBrand,
  },
}));
