import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { FONT_FAMILIES, SPACING, TEXT_VARIANTS } from '../../constants/theme';
import { useColors } from '../../contexts/ThemeContext';
import { Field, type FieldProps, useControlStyles } from './Field';
import { Icon } from './Icon';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  icon?: LucideIcon;
  /** An `IconButton` at the end of the field. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  icon,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const colors = useColors();
  const controlStyles = useControlStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error}>
      <View
        style={[
          controlStyles.box,
          isFocused && controlStyles.active,
          Boolean(error) && controlStyles.invalid,
          inputProps.readOnly && controlStyles.disabled,
          Boolean(trailing) && styles.boxWithTrailing,
        ]}
      >
        {icon && <Icon icon={icon} color="textMuted" size={18} />}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={TEXT_VARIANTS.body.maxScale}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, { color: colors.text }]}
          {...inputProps}
        />
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TEXT_VARIANTS.body.fontSize,
    // The surrounding box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, maxHeight: 200, textAlignVertical: 'top' },
  boxWithTrailing: { paddingRight: 0 },
  trailing: { marginVertical: -1 },
});
