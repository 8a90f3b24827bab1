import { useTranslation } from 'react-i18next';

import { ChoiceTile, Row } from '../../ui';
import type { QuestionInputProps } from './QuestionInputProps';

export function YesNoInput({ value, onChange }: QuestionInputProps) {
  const { t } = useTranslation();
  return (
    <Row role="radiogroup" align="stretch">
      {[true, false].map((option) => (
        <ChoiceTile
          key={String(option)}
          label={t(option ? 'form.answer.yes' : 'form.answer.no')}
          hasCheckMark
          isSelected={value === option}
          onPress={() => onChange(option)}
        />
      ))}
    </Row>
  );
}
