import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ANSWER_TYPES, type AnswerType } from '../../services/templates/questionFields';
import { Chip, Row, SelectField, Sheet } from '../ui';
import { ANSWER_TYPE_ICONS } from './answerTypeIcons';

interface AnswerTypeFieldProps {
  value: AnswerType;
  onChange: (type: AnswerType) => void;
}

export function AnswerTypeField({ value, onChange }: AnswerTypeFieldProps) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = t('templates.question.type');

  function selectType(type: AnswerType) {
    setIsPickerOpen(false);
    if (type !== value) onChange(type);
  }

  return (
    <>
      <SelectField
        label={label}
        value={t(`templates.types.${value}`)}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <Sheet title={label} onClose={() => setIsPickerOpen(false)}>
          <Row wrap lineGap="md" role="radiogroup" aria-label={label}>
            {ANSWER_TYPES.map((type) => (
              <Chip
                key={type}
                role="radio"
                icon={ANSWER_TYPE_ICONS[type]}
                label={t(`templates.types.${type}`)}
                isSelected={type === value}
                onPress={() => selectType(type)}
              />
            ))}
          </Row>
        </Sheet>
      )}
    </>
  );
}
