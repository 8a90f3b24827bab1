import Diff from 'lucide-react-native/icons/diff';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { IconButton, TextField } from '../../ui';
import type { QuestionInputProps } from './QuestionInputProps';

/** More than any valid number needs. It keeps pasted text out of the draft. */
const MAX_TEXT_LENGTH = 32;
const MINUS_PATTERN = /^\s*[-−]/;

function toggleSign(text: string): string {
  return MINUS_PATTERN.test(text) ? text.replace(MINUS_PATTERN, '') : text.replace(/^\s*\+?/, '-');
}

/** The answer is the text as typed. The decimal keypad of iOS has no minus key, hence the button. */
export function NumberInput({ question, value, error, onChange, onBlur }: QuestionInputProps) {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const text = String(value ?? '');
  return (
    <TextField
      ref={inputRef}
      label={question.label}
      isLabelHidden
      placeholder={t('form.question.numberPlaceholder')}
      inputMode="decimal"
      autoComplete="off"
      maxLength={MAX_TEXT_LENGTH}
      value={text}
      error={error}
      onChangeText={onChange}
      onBlur={onBlur}
      trailing={
        <IconButton
          icon={Diff}
          color="primary"
          label={t('form.question.changeSign')}
          onPress={() => {
            onChange(toggleSign(text));
            inputRef.current?.focus();
          }}
        />
      }
    />
  );
}
