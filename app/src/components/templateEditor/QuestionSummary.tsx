import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { formatItemName } from '../../i18n/templateTexts';
import { describeQuestion } from '../../services/templates/describeQuestion';
import type { DraftQuestion } from '../../services/templates/draftContent';
import { getAnswerType } from '../../services/templates/questionFields';
import { Badge, Column, Icon, ListCardItem, Pressable, Row, Text } from '../ui';
import { ANSWER_TYPE_ICONS } from './answerTypeIcons';

interface QuestionSummaryProps {
  question: DraftQuestion;
  number: string;
  conditionText: string | undefined;
  error: string | undefined;
  onSelect: (questionId: string) => void;
}

/** A question that is not being edited. Memoized, so that typing elsewhere does not render it. */
export const QuestionSummary = memo(function QuestionSummary({
  question,
  number,
  conditionText,
  error,
  onSelect,
}: QuestionSummaryProps) {
  const { t } = useTranslation();
  return (
    <ListCardItem isFirst={false} isLast={false}>
      <Pressable
        testID="question-summary"
        aria-expanded={false}
        onPress={() => onSelect(question.id)}
      >
        <Row gap="md" style={styles.row}>
          {error ? (
            <Icon icon={CircleAlert} color="danger" />
          ) : (
            <Icon icon={ANSWER_TYPE_ICONS[getAnswerType(t, question)]} color="primary" />
          )}
          <Column fill gap="xs">
            <Text weight="medium" color={question.label.trim() ? 'text' : 'textMuted'}>
              {formatItemName(t, 'question', question.label)}
            </Text>
            <Text variant="caption" color="textMuted">
              {`${number} · ${describeQuestion(t, question)}`}
            </Text>
            {conditionText ? (
              <Row>
                <Badge icon={CornerDownRight} tone="primary" label={conditionText} />
              </Row>
            ) : null}
            {error ? (
              <Text variant="caption" color="danger">
                {error}
              </Text>
            ) : null}
          </Column>
          <Icon icon={ChevronDown} color="textMuted" size={18} />
        </Row>
      </Pressable>
    </ListCardItem>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
});
