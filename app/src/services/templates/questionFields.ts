import { isChoiceType } from '@orada/domain';
import type { TFunction } from 'i18next';

import { type DraftOption, type DraftQuestion, NO_ID, YES_ID } from './draftContent';
import { insertItems } from './insertItems';

const DEFAULT_MAX_PHOTO_COUNT = 4;

const BLANK_OPTIONS: DraftOption[] = [
  { id: 'firstOption', text: '' },
  { id: 'secondOption', text: '' },
];

/** The question types, and `yes_no_na`: a single choice with preset options. */
export const ANSWER_TYPES = [
  'yes_no',
  'yes_no_na',
  'single_choice',
  'multi_choice',
  'number',
  'text',
  'rating',
  'photo',
] as const;
export type AnswerType = (typeof ANSWER_TYPES)[number];

export function createQuestion(id: string, label = ''): DraftQuestion {
  return {
    id,
    type: 'yes_no',
    label,
    required: true,
    minPhotos: 0,
    maxPhotos: 0,
    options: [],
    visibleIf: null,
  };
}

function listYesNoAnswers(t: TFunction): DraftOption[] {
  return [
    { id: YES_ID, text: t('form.answer.yes') },
    { id: NO_ID, text: t('form.answer.no') },
  ];
}

/** Shares its ids with the yes/no answers, so that conditions outlast a change between the two. */
function listPresetOptions(t: TFunction): DraftOption[] {
  return [...listYesNoAnswers(t), { id: 'notApplicable', text: t('templates.notApplicable') }];
}

/** Returns the answers that a condition can name. It is empty for an unsuitable question. */
export function listConditionAnswers(t: TFunction, question: DraftQuestion): DraftOption[] {
  if (question.type === 'yes_no') return listYesNoAnswers(t);
  return question.type === 'single_choice' ? question.options : [];
}

export function getAnswerType(t: TFunction, { type, options }: DraftQuestion): AnswerType {
  if (type !== 'single_choice') return type;
  const presetOptions = listPresetOptions(t);
  const isPreset =
    options.length === presetOptions.length &&
    options.every(({ text }, index) => text === presetOptions[index]?.text);
  return isPreset ? 'yes_no_na' : type;
}

/** An option of the user's that already has a preset text stays, with the conditions on it. */
function applyPreset(t: TFunction, question: DraftQuestion): DraftQuestion {
  const presetOptions = listPresetOptions(t);
  const presetIds = presetOptions.map(({ id }) => id);
  const customOptions = question.options.filter(({ id }) => !presetIds.includes(id));
  const options = presetOptions.map(
    (option) => customOptions.find(({ text }) => text === option.text) ?? option,
  );
  return { ...question, type: 'single_choice', options };
}

export function setAnswerType(
  t: TFunction,
  question: DraftQuestion,
  type: AnswerType,
): DraftQuestion {
  if (type === 'yes_no_na') return applyPreset(t, question);
  if (isChoiceType(type) && question.options.length === 0) {
    return { ...question, type, options: BLANK_OPTIONS };
  }
  if (type === 'photo') {
    const maxPhotos = question.maxPhotos || DEFAULT_MAX_PHOTO_COUNT;
    return setRequired({ ...question, type, maxPhotos }, question.required);
  }
  return { ...question, type };
}

export function setRequired(question: DraftQuestion, required: boolean): DraftQuestion {
  return { ...question, required, minPhotos: required ? Math.max(question.minPhotos, 1) : 0 };
}

export function setMinPhotos(question: DraftQuestion, minPhotos: number): DraftQuestion {
  const maxPhotos = Math.max(question.maxPhotos, minPhotos);
  return { ...question, required: minPhotos > 0, minPhotos, maxPhotos };
}

export function setMaxPhotos(question: DraftQuestion, maxPhotos: number): DraftQuestion {
  return { ...question, minPhotos: Math.min(question.minPhotos, maxPhotos), maxPhotos };
}

/** Changes nothing if the question already has `option`. */
export function insertOption(
  question: DraftQuestion,
  option: DraftOption,
  index = question.options.length,
): DraftQuestion {
  if (question.options.some(({ id }) => id === option.id)) return question;
  return { ...question, options: insertItems(question.options, index, [option]) };
}

export function renameOption(question: DraftQuestion, id: string, text: string): DraftQuestion {
  const options = question.options.map((option) => (option.id === id ? { id, text } : option));
  return { ...question, options };
}

export function removeOption(question: DraftQuestion, optionId: string): DraftQuestion {
  return { ...question, options: question.options.filter(({ id }) => id !== optionId) };
}
