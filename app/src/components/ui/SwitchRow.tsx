import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { RADIUS, SIZES, SPACING } from '../../constants/theme';
import { createStyleHook } from '../../contexts/ThemeContext';
import { useTransitionStyle } from '../../hooks/useTransitionStyle';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Pressable } from './Pressable';
import { Text } from './Text';

const THUMB_TRAVEL = 18;

interface SwitchRowProps {
  icon?: LucideIcon;
  label: string;
  hint?: string;
  value: boolean;
  isDisabled?: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so its touch target is larger than the track. */
export function SwitchRow({ icon, label, hint, value, isDisabled, onChange }: SwitchRowProps) {
  const styles = useStyles();
  const transitionStyle = useTransitionStyle('transform');
  const thumbPosition = { transform: [{ translateX: value ? THUMB_TRAVEL : 0 }] };
  return (
    <Pressable
      role="switch"
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      {icon && <Icon icon={icon} color="primary" />}
      <Column fill>
        <Text>{label}</Text>
        {hint ? (
          <Text variant="caption" color="textMuted">
            {hint}
          </Text>
        ) : null}
      </Column>
      <View style={[styles.track, value && styles.activeTrack, isDisabled && styles.disabledTrack]}>
        <Animated.View
          style={[styles.thumb, value && styles.activeThumb, thumbPosition, transitionStyle]}
        />
      </View>
    </Pressable>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.control,
    paddingVertical: SPACING.sm,
  },
  track: {
    width: 46,
    padding: 3,
    borderRadius: RADIUS.full,
    backgroundColor: colors.controlBorder,
  },
  activeTrack: { backgroundColor: colors.primary },
  disabledTrack: { opacity: 0.4 },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.full, backgroundColor: colors.onBrand },
  activeThumb: { backgroundColor: colors.onPrimary },
}));
