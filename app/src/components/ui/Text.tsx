import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  type ColorName,
  FONT_FAMILIES,
  type FontWeight,
  TEXT_VARIANTS,
  type TextVariant,
} from '../../constants/theme';
import { useColors } from '../../contexts/ThemeContext';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Defaults to the weight of `variant`. */
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  /** Takes the remaining width of a row. */
  fill?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  fill = false,
  style,
  ...props
}: TextProps) {
  const colors = useColors();
  const { fontSize, lineHeight, maxScale, weight: defaultWeight } = TEXT_VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      style={[
        {
          color: colors[color],
          fontFamily: FONT_FAMILIES[weight ?? defaultWeight],
          fontSize,
          lineHeight,
          textAlign: align,
        },
        fill ? { flex: 1 } : { flexShrink: 1 },
        style,
      ]}
      {...props}
    />
  );
}
