import {
  type Answers,
  type AnswerValue,
  calculateProgress,
  type FormSections,
  getVisibleQuestionIds,
  listQuestions,
  type Question,
  validateDraftAnswers,
} from '@orada/domain';
import { useEffect, useState } from 'react';
import { type Control, type FieldErrors, useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getAnswerError } from '../i18n/answerTexts';
import { getQuestionEntry, type OpenDraft } from '../store/openDraft';
import { useLanguage } from './useLanguage';

/** A bare question id such as `0` or `constructor` is not a usable field name. */
const FIELD_PREFIX = 'question_';

/** An empty field is null, because react-hook-form replaces undefined with the default value. */
type FieldValues = Record<string, AnswerValue | null>;
export type AnswerControl = Control<FieldValues>;

function getFieldName(questionId: string): string {
  return FIELD_PREFIX + questionId;
}

function toFieldValues(template: FormSections, answers: Answers): FieldValues {
  return Object.fromEntries(
    listQuestions(template).map(({ id }) => [
      getFieldName(id),
      getQuestionEntry(answers, id) ?? null,
    ]),
  );
}

function toAnswers(values: FieldValues): Answers {
  const answers: Answers = {};
  for (const [name, value] of Object.entries(values)) {
    if (value !== null) answers[name.slice(FIELD_PREFIX.length)] = value;
  }
  return answers;
}

export function isTypedQuestion({ type }: Question): boolean {
  return type === 'text' || type === 'number';
}

/**
 * Holds the fields and errors of a form. An edit goes to `draft` first and reaches its field from
 * there, so the screen never shows an answer that the draft does not have.
 */
export function useAnswerForm(template: FormSections, draft: OpenDraft) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [defaultValues] = useState(() => toFieldValues(template, draft.getState().answers));
  const { control, getFieldState, setValue, trigger } = useForm<FieldValues>({
    defaultValues,
    mode: 'onBlur',
    resolver: (values, _context, { names }) => {
      const errors: FieldErrors<FieldValues> = {};
      const validatedNames = new Set(names);
      for (const question of listQuestions(template)) {
        const name = getFieldName(question.id);
        if (!validatedNames.has(name)) continue;
        const message = getAnswerError(t, language, question, values[name] ?? undefined);
        if (message) errors[name] = { type: 'validate', message };
      }
      return { values: {}, errors };
    },
  });

  useEffect(() => {
    let previousAnswers = toAnswers(defaultValues);
    function copyChangedAnswers() {
      const { answers } = draft.getState();
      if (answers === previousAnswers) return;
      for (const question of listQuestions(template)) {
        if (answers[question.id] === previousAnswers[question.id]) continue;
        const name = getFieldName(question.id);
        setValue(name, getQuestionEntry(answers, question.id) ?? null);
        // Half-typed input gets no error until its field is left.
        if (!isTypedQuestion(question) || getFieldState(name).invalid) void trigger(name);
      }
      previousAnswers = answers;
    }
    copyChangedAnswers();
    return draft.subscribe(copyChangedAnswers);
  }, [defaultValues, draft, getFieldState, setValue, template, trigger]);

  // `compute` compares its results deeply, so most keystrokes do not render the caller.
  const { progress, visibleQuestionIds } = useWatch({
    control,
    compute: (values: FieldValues) => {
      const answers = toAnswers(values);
      return {
        progress: calculateProgress(template, answers, language),
        visibleQuestionIds: [...getVisibleQuestionIds(template, answers)],
      };
    },
  });

  /** Shows the errors of `questions`, and resolves to the ids of those that have one. */
  async function validateQuestions(questions: Question[]): Promise<string[]> {
    const questionIds = new Set(questions.map((question) => question.id));
    const invalidIds = validateDraftAnswers(template, draft.getState().answers, language)
      .map((issue) => issue.questionId)
      .filter((questionId) => questionIds.has(questionId));
    if (invalidIds.length > 0) await trigger(invalidIds.map(getFieldName));
    return invalidIds;
  }

  return { control, progress, visibleQuestionIds: new Set(visibleQuestionIds), validateQuestions };
}

/** Subscribes to the value and the error of one question. */
export function useAnswerField(control: AnswerControl, questionId: string) {
  const { field, fieldState } = useController({ control, name: getFieldName(questionId) });
  return {
    value: field.value ?? undefined,
    error: fieldState.error?.message,
    onBlur: field.onBlur,
  };
}
