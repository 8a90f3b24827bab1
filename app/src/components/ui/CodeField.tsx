import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Field, type FieldProps, useControlStyles } from './Field';
import { Row } from './Layout';
import { Text } from './Text';

interface CodeFieldProps extends Pick<FieldProps, 'label' | 'error'> {
  digitCount: number;
  value: string;
  onChangeText: (text: string) => void;
}

/** Digit boxes under one invisible input, so that paste and autofill work as in any field. */
export function CodeField({ label, error, digitCount, value, onChangeText }: CodeFieldProps) {
  const control = useControlStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} isLabelHidden error={error}>
      <View>
        <Row aria-hidden>
          {Array.from({ length: digitCount }, (_, index) => (
            <View
              key={index}
              style={[
                control.box,
                styles.digit,
                isFocused && index === value.length && [control.active, control.selected],
                Boolean(error) && control.invalid,
              ]}
            >
              <Text variant="heading">{value[index]}</Text>
            </View>
          ))}
        </Row>
        <TextInput
          aria-label={label}
          value={value}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  digit: { flex: 1, justifyContent: 'center', minHeight: 60, paddingHorizontal: 0 },
  // iOS ignores touches on a view whose opacity is 0.01 or less.
  input: { color: 'transparent', opacity: 0.02 },
});
