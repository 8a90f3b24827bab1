import type { TFunction } from 'i18next';

import type { starterTemplates as starterTexts } from '../../i18n/en/starterTemplates';
import { type DraftContent, type DraftQuestion, NO_ID, YES_ID } from './draftContent';
import { type AnswerType, createQuestion, setAnswerType } from './questionFields';

type QuestionId = keyof typeof starterTexts.questions;
type OptionId = keyof typeof starterTexts.options;

interface StarterQuestion {
  id: QuestionId;
  /** Defaults to `yes_no`. */
  type?: AnswerType;
  isOptional?: boolean;
  optionIds?: OptionId[];
  visibleIf?: { questionId: QuestionId; answerId: OptionId | typeof YES_ID | typeof NO_ID };
}

interface StarterSection {
  id: keyof typeof starterTexts.sections;
  questions: StarterQuestion[];
}

const NOTES: StarterQuestion = { id: 'notes', type: 'text', isOptional: true };

const STORE_VISIT: StarterSection[] = [
  {
    id: 'entrance',
    questions: [
      { id: 'storefrontPhoto', type: 'photo' },
      { id: 'storefrontClean' },
      { id: 'greeted' },
    ],
  },
  {
    id: 'service',
    questions: [
      { id: 'nameBadges' },
      { id: 'needsAsked' },
      { id: 'promotionMentioned', type: 'yes_no_na' },
      { id: 'productKnowledge', type: 'rating' },
    ],
  },
  {
    id: 'shelves',
    questions: [
      { id: 'priceLabels' },
      { id: 'expiredProduct', type: 'yes_no_na' },
      {
        id: 'expiredPhoto',
        type: 'photo',
        visibleIf: { questionId: 'expiredProduct', answerId: YES_ID },
      },
      { id: 'tidiness', type: 'rating' },
    ],
  },
  {
    id: 'checkout',
    questions: [
      { id: 'queueMinutes', type: 'number' },
      { id: 'priceMatched' },
      {
        id: 'cashierActions',
        type: 'multi_choice',
        isOptional: true,
        optionIds: ['greeting', 'loyaltyCard', 'extraProduct', 'farewell'],
      },
      { id: 'receiptPhoto', type: 'photo' },
      NOTES,
    ],
  },
];

const FIRE_SAFETY: StarterSection[] = [
  {
    id: 'extinguishers',
    questions: [
      { id: 'extinguisherCount', type: 'number' },
      { id: 'extinguishersReachable' },
      { id: 'extinguishersCharged' },
      { id: 'extinguishersServiced' },
      { id: 'serviceLabelPhoto', type: 'photo' },
    ],
  },
  {
    id: 'escapeRoutes',
    questions: [
      { id: 'routesClear' },
      {
        id: 'obstructionPhoto',
        type: 'photo',
        visibleIf: { questionId: 'routesClear', answerId: NO_ID },
      },
      { id: 'exitDoors' },
      { id: 'exitSigns' },
    ],
  },
  {
    id: 'systems',
    questions: [
      { id: 'alarmPanel', type: 'yes_no_na' },
      { id: 'hoseCabinets', type: 'yes_no_na' },
      { id: 'sprinklers', type: 'yes_no_na' },
      { id: 'electricalPanels' },
    ],
  },
  {
    id: 'readiness',
    questions: [{ id: 'evacuationPlan' }, { id: 'emergencyTeams' }, { id: 'drill' }, NOTES],
  },
];

const LIFT: StarterSection[] = [
  {
    id: 'records',
    questions: [
      { id: 'liftNumber', type: 'text' },
      {
        id: 'labelColor',
        type: 'single_choice',
        optionIds: ['green', 'blue', 'yellow', 'red', 'noLabel'],
      },
      { id: 'outOfService', visibleIf: { questionId: 'labelColor', answerId: 'red' } },
      { id: 'carPhoto', type: 'photo' },
      { id: 'monthlyMaintenance' },
    ],
  },
  {
    id: 'carAndDoors',
    questions: [
      { id: 'intercom' },
      { id: 'emergencyLight' },
      { id: 'doorSensor', type: 'yes_no_na' },
      { id: 'doorLocks' },
      { id: 'levelDifference', type: 'number' },
    ],
  },
  {
    id: 'machinery',
    questions: [
      { id: 'machineRoom', type: 'yes_no_na' },
      { id: 'ropes', type: 'yes_no_na' },
      { id: 'governor', type: 'yes_no_na' },
      { id: 'pit' },
    ],
  },
  {
    id: 'result',
    questions: [
      { id: 'defectFound' },
      {
        id: 'defectDescription',
        type: 'text',
        visibleIf: { questionId: 'defectFound', answerId: YES_ID },
      },
      {
        id: 'defectPhoto',
        type: 'photo',
        visibleIf: { questionId: 'defectFound', answerId: YES_ID },
      },
    ],
  },
];

const STARTER_SECTIONS = { storeVisit: STORE_VISIT, fireSafety: FIRE_SAFETY, lift: LIFT };

export const STARTER_NAMES = ['storeVisit', 'fireSafety', 'lift'] as const;

export const BLANK_CONTENT: DraftContent = {
  name: '',
  sections: [{ id: 'firstSection', title: '', questions: [createQuestion('firstQuestion')] }],
};

/** Returns a starter template in the language of `t`. */
export function createStarterContent(
  t: TFunction,
  name: (typeof STARTER_NAMES)[number],
): DraftContent {
  function toQuestion(starterQuestion: StarterQuestion): DraftQuestion {
    const { id, type = 'yes_no', isOptional, optionIds = [], visibleIf = null } = starterQuestion;
    const options = optionIds.map((optionId) => ({
      id: optionId,
      text: t(`templates.starters.options.${optionId}`),
    }));
    const question = createQuestion(id, t(`templates.starters.questions.${id}`));
    return setAnswerType(t, { ...question, required: !isOptional, options, visibleIf }, type);
  }

  return {
    name: t(`templates.starters.${name}.name`),
    sections: STARTER_SECTIONS[name].map(({ id, questions }) => ({
      id,
      title: t(`templates.starters.sections.${id}`),
      questions: questions.map(toQuestion),
    })),
  };
}
