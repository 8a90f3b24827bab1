import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import { ScrollView } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { createStyleHook } from '../../contexts/ThemeContext';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** `radio` for one of several, `checkbox` for any of several. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  isDisabled?: boolean;
  icon?: LucideIcon;
  /** Hidden when zero. */
  count?: number;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  isDisabled = false,
  icon = role === 'checkbox' && isSelected ? Check : undefined,
  count = 0,
}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Pressable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      hitSlop={SPACING.xs}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selectedChip, isDisabled && styles.disabledChip]}
    >
      {icon && <Icon icon={icon} color={color} size={18} />}
      <Text weight="medium" color={color} style={styles.label}>
        {label}
      </Text>
      {count > 0 && (
        <Text weight="bold" color={color} style={styles.label}>
          {count}
        </Text>
      )}
    </Pressable>
  );
}

interface FilterChipsProps<Value extends string> {
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One row of exclusive filters. It scrolls to the screen's edges, through the screen margin. */
export function FilterChips<Value extends string>({
  options,
  value,
  onChange,
}: FilterChipsProps<Value>) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.filterRow}
      contentContainerStyle={styles.filterContent}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          count={option.count}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createStyleHook((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 40,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primary },
  disabledChip: { opacity: 0.5 },
  label: { fontSize: 15 },
  filterRow: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  filterContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
}));
