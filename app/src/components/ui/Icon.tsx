import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { type ColorName, RADIUS, TEXT_VARIANTS, type Tone, TONES } from '../../constants/theme';
import { useColors } from '../../contexts/ThemeContext';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** Decorative: the text or the control beside it carries the meaning. */
export function Icon({ icon: Glyph, color = 'text', size = 20 }: IconProps) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}

/** An icon centred on the first line of the caption beside it, at any text size. */
export function CaptionIcon({ size = 16, ...props }: IconProps) {
  const { fontScale } = useWindowDimensions();
  const { lineHeight, maxScale } = TEXT_VARIANTS.caption;
  return (
    <View style={[styles.centered, { height: lineHeight * Math.min(fontScale, maxScale) }]}>
      <Icon size={size} {...props} />
    </View>
  );
}

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  /** `large` is the round illustration above a full-screen message. */
  size?: 'regular' | 'large';
}

export function IconTile({ icon, tone = 'primary', size = 'regular' }: IconTileProps) {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.centered, styles[size], { backgroundColor: colors[background] }]}>
      <Icon icon={icon} color={foreground} size={size === 'large' ? 40 : 22} />
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  regular: { width: 44, height: 44, borderRadius: RADIUS.button },
  large: { width: 88, height: 88, borderRadius: RADIUS.full },
});
