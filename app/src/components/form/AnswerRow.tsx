import { type AnswerValue, isAnswered, type Question } from '@orada/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { formatAnswer } from '../../i18n/answerTexts';
import { Column, Row, Text } from '../ui';

/** A longer answer goes under its question instead of beside it. */
const MAX_INLINE_ANSWER_LENGTH = 14;

interface AnswerRowProps {
  question: Question;
  value: AnswerValue | undefined;
  /** Replaces the text of the answer. */
  photoGrid: ReactNode;
  accessory: ReactNode;
}

export function AnswerRow({ question, value, photoGrid, accessory }: AnswerRowProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const text = formatAnswer(t, useFormatters(), question, value);
  const isShort = text.length <= MAX_INLINE_ANSWER_LENGTH;
  const isInline = isShort && !isLargeText && !photoGrid;
  const answerText = isAnswered(value) ? (
    <Text weight={isShort ? 'bold' : 'medium'}>{text}</Text>
  ) : (
    <Text variant="caption" color="textMuted">
      {text}
    </Text>
  );
  return (
    <Column gap={photoGrid ? 'md' : 'xs'} style={styles.row}>
      <Row gap="md">
        <Text color="textMuted" fill>
          {question.label}
        </Text>
        {isInline && answerText}
        {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
      </Row>
      {!isInline && (photoGrid || answerText)}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  // An icon button's touch target extends into the padding, so that the row keeps its height.
  accessory: { minWidth: SIZES.touchTarget, alignItems: 'center', margin: -SPACING.md },
});
