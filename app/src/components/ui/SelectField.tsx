import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Field, type FieldProps, useControlStyles } from './Field';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface SelectFieldProps extends FieldProps {
  /** The text of the selected value. */
  value: string | undefined;
  placeholder?: string;
  icon?: LucideIcon;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A field that opens a picker. */
export function SelectField({
  value,
  placeholder,
  icon = ChevronDown,
  isDisabled = false,
  onPress,
  ...fieldProps
}: SelectFieldProps) {
  const { t } = useTranslation();
  const styles = useControlStyles();
  const text = value ?? placeholder ?? t('common.choose');

  function openPicker() {
    // A field that keeps its focus reopens the keyboard when the picker closes.
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field {...fieldProps}>
      <Pressable
        aria-label={`${fieldProps.label}: ${text}`}
        disabled={isDisabled}
        onPress={openPicker}
        style={[
          styles.box,
          Boolean(fieldProps.error) && styles.invalid,
          isDisabled && styles.disabled,
        ]}
      >
        <Text color={value === undefined ? 'textMuted' : 'text'} fill style={styles.label}>
          {text}
        </Text>
        {!isDisabled && <Icon icon={icon} color="textMuted" />}
      </Pressable>
    </Field>
  );
}
