import { type AnswerValue, isAnswered, type Question } from '@orada/domain';
import Flag from 'lucide-react-native/icons/flag';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { createStyleHook } from '../../contexts/ThemeContext';
import { type AnswerControl, isTypedQuestion, useAnswerField } from '../../hooks/useAnswerForm';
import type { OpenDraft } from '../../store/openDraft';
import { Badge, Banner, Card, Row } from '../ui';
import { QuestionHeading } from './QuestionHeading';
import { QuestionInput } from './questions/QuestionInput';

interface QuestionCardProps {
  question: Question;
  control: AnswerControl;
  draft: OpenDraft;
  isFlagged: boolean;
}

/** Memoized, so that only its own answer and error render it again. */
export const QuestionCard = memo(function QuestionCard({
  question,
  control,
  draft,
  isFlagged,
}: QuestionCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { value, error, onBlur } = useAnswerField(control, question.id);
  const isTyped = isTypedQuestion(question);
  // Text is deleted with the keyboard and photos one by one, so one stray tap loses neither.
  const canClear = !question.required && !isTyped && question.type !== 'photo' && isAnswered(value);

  function changeAnswer(nextValue: AnswerValue | undefined) {
    if (!isTyped) Keyboard.dismiss();
    draft.setAnswer(question.id, nextValue);
  }

  return (
    <Card testID={`question-${question.id}`} style={isFlagged && styles.flagged}>
      {isFlagged && (
        <Row>
          <Badge icon={Flag} tone="warning" label={t('form.question.flagged')} />
        </Row>
      )}
      <QuestionHeading
        question={question}
        onClear={canClear ? () => changeAnswer(undefined) : undefined}
      />
      <QuestionInput
        question={question}
        draft={draft}
        value={value}
        error={error}
        onChange={changeAnswer}
        onBlur={onBlur}
      />
      {error && !isTyped ? <Banner tone="danger" message={error} /> : null}
    </Card>
  );
});

const useStyles = createStyleHook((colors) => ({
  flagged: { boxShadow: `inset 0 0 0 1.5px ${colors.warning}` },
}));
