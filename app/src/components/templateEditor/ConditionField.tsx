import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatItemName, formatQuestionNumber } from '../../i18n/templateTexts';
import { listConditionCandidates } from '../../services/templates/questionEdits';
import { listConditionAnswers } from '../../services/templates/questionFields';
import { Chip, Field, PickerSheet, Row, SelectField } from '../ui';
import type { QuestionFieldProps } from './QuestionFieldProps';

/** No question has an empty id. */
const NO_CONDITION = '';

/** Chooses the earlier question, and its answer, on which `question` depends. */
export function ConditionField({ editor, question, onEdit }: QuestionFieldProps) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { visibleIf } = question;
  const candidates = listConditionCandidates(editor.questionsById, question.id);
  const controller = visibleIf && editor.questionsById.get(visibleIf.questionId)?.question;
  const answers = controller ? listConditionAnswers(t, controller) : [];
  const isUnavailable = !visibleIf && candidates.length === 0;
  const label = t('templates.condition.label');

  function setCondition(condition: typeof visibleIf) {
    onEdit((current) => ({ ...current, visibleIf: condition }));
  }

  function selectController(questionId: string) {
    if (questionId === visibleIf?.questionId) return;
    const candidate = editor.questionsById.get(questionId)?.question;
    const [firstAnswer] = candidate ? listConditionAnswers(t, candidate) : [];
    setCondition(firstAnswer ? { questionId, answerId: firstAnswer.id } : null);
  }

  return (
    <>
      <SelectField
        label={label}
        value={controller ? formatItemName(t, 'question', controller.label) : undefined}
        placeholder={visibleIf ? undefined : t('templates.condition.none')}
        hint={isUnavailable ? t('templates.condition.unavailable') : undefined}
        error={editor.getError(question.id, 'visibleIf')}
        isDisabled={isUnavailable}
        onPress={() => setIsPickerOpen(true)}
      />
      {visibleIf && answers.length > 0 && (
        <Field label={t('templates.condition.answer')}>
          <Row wrap role="radiogroup" aria-label={t('templates.condition.answer')}>
            {answers.map(({ id, text }) => (
              <Chip
                key={id}
                role="radio"
                label={formatItemName(t, 'option', text)}
                isSelected={id === visibleIf.answerId}
                onPress={() => setCondition({ ...visibleIf, answerId: id })}
              />
            ))}
          </Row>
        </Field>
      )}
      {isPickerOpen && (
        <PickerSheet
          title={label}
          options={[
            { value: NO_CONDITION, label: t('templates.condition.none') },
            ...candidates.map((candidate) => ({
              value: candidate.question.id,
              label: formatItemName(t, 'question', candidate.question.label),
              description: t('templates.question.number', {
                number: formatQuestionNumber(candidate),
              }),
            })),
          ]}
          value={visibleIf?.questionId ?? NO_CONDITION}
          onSelect={selectController}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
