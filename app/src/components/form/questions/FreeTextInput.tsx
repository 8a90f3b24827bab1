import { LIMITS } from '@orada/domain';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../ui';
import type { QuestionInputProps } from './QuestionInputProps';

export function FreeTextInput({ question, value, error, onChange, onBlur }: QuestionInputProps) {
  const { t } = useTranslation();
  const text = String(value ?? '');
  const limit = LIMITS.textAnswerLength;
  return (
    <TextField
      label={question.label}
      isLabelHidden
      placeholder={t('form.question.textPlaceholder')}
      multiline
      autoComplete="off"
      maxLength={limit}
      value={text}
      hint={text.length >= limit ? t('form.failure.textTooLong', { limit }) : undefined}
      error={error}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}
