import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { createStyleHook } from '../../contexts/ThemeContext';
import { useControlStyles } from './Field';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface SelectionMarkProps {
  role: 'radio' | 'checkbox';
  isSelected: boolean | 'mixed';
}

/** The drawing of a radio button or a checkbox. Its parent is the control. */
export function SelectionMark({ role, isSelected }: SelectionMarkProps) {
  const styles = useStyles();
  if (role === 'radio') {
    return <View style={[styles.mark, styles.radio, isSelected && styles.selectedRadio]} />;
  }
  return (
    <View style={[styles.mark, isSelected && styles.selectedCheckbox]}>
      {isSelected && (
        <Icon icon={isSelected === 'mixed' ? Minus : Check} color="onPrimary" size={16} />
      )}
    </View>
  );
}

interface ChoiceProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

interface ChoiceRowProps extends ChoiceProps {
  role: 'radio' | 'checkbox';
  description?: string;
}

/** A full-width option with a radio button or a checkbox. */
export function ChoiceRow({ role, label, description, isSelected, onPress }: ChoiceRowProps) {
  const styles = useStyles();
  const control = useControlStyles();
  return (
    <Pressable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[control.box, styles.row, isSelected && [control.active, control.selected]]}
    >
      <SelectionMark role={role} isSelected={isSelected} />
      <Column fill style={control.label}>
        <Text weight="medium" color={isSelected ? 'primary' : 'text'}>
          {label}
        </Text>
        {description ? (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        ) : null}
      </Column>
    </Pressable>
  );
}

interface ChoiceTileProps extends ChoiceProps {
  hasCheckMark?: boolean;
  accessibilityLabel?: string;
}

/** One of several equally wide, exclusive options in a `Row`. */
export function ChoiceTile({
  label,
  isSelected,
  onPress,
  hasCheckMark = false,
  accessibilityLabel,
}: ChoiceTileProps) {
  const styles = useStyles();
  const control = useControlStyles();
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[control.box, styles.tile, isSelected && [control.active, control.selected]]}
    >
      {hasCheckMark && isSelected && <Icon icon={Check} color="primary" size={18} />}
      <Text
        weight={isSelected ? 'bold' : 'medium'}
        color={isSelected ? 'primary' : 'text'}
        align="center"
        style={control.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { gap: SPACING.md },
  tile: { flex: 1, justifyContent: 'center', gap: SPACING.xs, paddingHorizontal: SPACING.xs },
  mark: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 2,
    borderColor: colors.controlBorder,
  },
  radio: { borderRadius: RADIUS.full },
  selectedRadio: { borderWidth: 7, borderColor: colors.primary },
  selectedCheckbox: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
