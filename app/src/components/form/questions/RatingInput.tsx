import { RATING_VALUES } from '@orada/domain';
import { useTranslation } from 'react-i18next';

import { formatRating } from '../../../i18n/answerTexts';
import { ChoiceTile, Column, Row, Text } from '../../ui';
import type { QuestionInputProps } from './QuestionInputProps';

export function RatingInput({ value, onChange }: QuestionInputProps) {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <Row role="radiogroup" align="stretch">
        {RATING_VALUES.map((rating) => (
          <ChoiceTile
            key={rating}
            label={String(rating)}
            accessibilityLabel={formatRating(t, rating)}
            isSelected={value === rating}
            onPress={() => onChange(rating)}
          />
        ))}
      </Row>
      <Row justify="space-between">
        <Text variant="caption" color="textMuted">
          {t('form.question.lowestRating')}
        </Text>
        <Text variant="caption" color="textMuted" align="right">
          {t('form.question.highestRating')}
        </Text>
      </Row>
    </Column>
  );
}
