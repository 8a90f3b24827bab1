import type { LucideIcon } from 'lucide-react-native';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, RADIUS, SIZES, SPACING } from '../../constants/theme';
import { createStyleHook } from '../../contexts/ThemeContext';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Spinner } from './Spinner';
import { Text } from './Text';

/** Buttons are mostly pinned, so larger labels would leave no room for the content. */
const MAX_LABEL_SCALE = 1.5;

const LABEL_COLORS = {
  primary: 'onPrimary',
  accent: 'onAccent',
  danger: 'onPrimary',
  secondary: 'primary',
  link: 'primary',
  dangerLink: 'danger',
} satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  /** Defaults to the colour of `variant`. */
  labelColor?: ColorName;
  icon?: LucideIcon;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers, where several buttons have the same label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  labelColor = LABEL_COLORS[variant],
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const variantStyles = useVariantStyles();
  const isLink = variant === 'link' || variant === 'dangerLink';
  const color = isDisabled ? 'textMuted' : labelColor;
  return (
    <Pressable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.content,
        isLink ? styles.link : [styles.box, variantStyles[isDisabled ? 'disabled' : variant]],
        style,
      ]}
    >
      {isLoading ? <Spinner color={color} /> : icon && <Icon icon={icon} color={color} />}
      <Text weight="bold" color={color} align="center" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
        {label}
      </Text>
    </Pressable>
  );
}

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, color, isDisabled }: IconButtonProps) {
  return (
    <Pressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.content, styles.link]}
    >
      <Icon icon={icon} color={isDisabled ? 'divider' : color} size={24} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
  },
  link: { minHeight: SIZES.touchTarget, minWidth: SIZES.touchTarget },
  box: {
    minHeight: SIZES.control,
    paddingHorizontal: 20,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
  },
});

function createFilledStyle(backgroundColor: string, edgeColor: string) {
  return { backgroundColor, borderBottomColor: edgeColor, borderBottomWidth: 2 };
}

const useVariantStyles = createStyleHook((colors) => ({
  primary: createFilledStyle(colors.primary, colors.primaryEdge),
  accent: createFilledStyle(colors.accent, colors.accentEdge),
  danger: createFilledStyle(colors.danger, colors.dangerEdge),
  secondary: { borderColor: colors.primary, borderWidth: 1 },
  disabled: { backgroundColor: colors.surfaceMuted },
}));
