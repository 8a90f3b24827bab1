import { buildQuestion } from '../../../dev/seed/builders';
import type { Question } from '../model';
import { validateTemplate } from './validateTemplate';

const CLEAN = buildQuestion({ id: 'clean', type: 'yes_no' });
const STATE = buildQuestion({ id: 'state', type: 'single_choice', options: ['Good', 'Worn'] });

function buildContent(...questions: Question[]) {
  return { name: 'Audit', sections: [{ title: 'Roof', questions }] };
}

function buildQuestions(questionCount: number, overrides: Partial<Question> = {}) {
  return Array.from({ length: questionCount }, (_, index) =>
    buildQuestion({ id: `q${index}`, type: 'yes_no', ...overrides }),
  );
}

function buildSections(sectionCount: number) {
  const sections = buildQuestions(sectionCount).map((question) => ({
    title: question.id,
    questions: [question],
  }));
  return { name: 'Audit', sections };
}

function buildChoice(optionCount: number) {
  const options = Array.from({ length: optionCount }, (_, index) => `Option ${index}`);
  return buildContent({ ...STATE, options });
}

function buildNote(questionId: string, equals: boolean | string) {
  return buildQuestion({ id: 'note', type: 'text', visibleIf: { questionId, equals } });
}

describe('a question', () => {
  test.each([
    ['label_blank', { type: 'text', label: ' \n' }],
    ['no_options', { type: 'single_choice', options: [] }],
    ['no_options', { type: 'multi_choice', options: null }],
    ['option_blank', { type: 'single_choice', options: ['Good', ' '] }],
    ['duplicate_option', { type: 'multi_choice', options: ['Good', 'good '] }],
    ['no_photos_allowed', { type: 'photo', required: false, maxPhotos: 0 }],
    ['minimum_above_maximum', { type: 'photo', minPhotos: 3, maxPhotos: 2 }],
    ['required_without_minimum', { type: 'photo', required: true, minPhotos: 0 }],
    ['optional_with_minimum', { type: 'photo', required: false, minPhotos: 1 }],
  ])('is named with %s for %j', (reason, overrides) => {
    const content = buildContent(CLEAN, buildQuestion({ id: 'faulty', ...overrides }));
    expect(validateTemplate(content)).toMatchObject([{ reason, questionId: 'faulty' }]);
  });

  test('cannot repeat an id from another section', () => {
    const sections = ['Roof', 'Yard'].map((title) => ({ title, questions: [CLEAN] }));
    expect(validateTemplate({ name: 'Audit', sections })).toMatchObject([
      { reason: 'duplicate_id', sectionIndex: 1, questionId: 'clean' },
    ]);
  });

  test('is not checked on the fields that its type does not use', () => {
    const question = buildQuestion({ id: 'note', type: 'text', options: [''], minPhotos: 999 });
    expect(validateTemplate(buildContent(question))).toEqual([]);
  });
});

describe('a condition', () => {
  test.each([
    ['the answer No', buildNote('clean', false)],
    ['an option', buildNote('state', 'Worn')],
  ])('can name %s of an earlier question', (_, note) => {
    expect(validateTemplate(buildContent(CLEAN, STATE, note))).toEqual([]);
  });

  test.each([
    ['a deleted question', 'condition_question_deleted', [buildNote('clean', true)]],
    ['a later question', 'condition_question_later', [buildNote('clean', true), CLEAN]],
    ['its own question', 'condition_question_later', [buildNote('note', true)]],
    [
      'a multi-choice question',
      'condition_question_unsuitable',
      [{ ...STATE, type: 'multi_choice' }, buildNote('state', 'Worn')],
    ],
    ['a removed option', 'condition_answer_removed', [STATE, buildNote('state', 'Broken')]],
    ['a text for a yes/no answer', 'condition_answer_removed', [CLEAN, buildNote('clean', 'Yes')]],
  ])('on %s fails with %s', (_, reason, questions) => {
    expect(validateTemplate(buildContent(...questions))).toMatchObject([
      { reason, questionId: 'note' },
    ]);
  });
});

describe.each([
  ['too_many_sections', 50, buildSections],
  ['too_many_questions', 1_000, (count) => buildContent(...buildQuestions(count))],
  ['too_many_options', 50, buildChoice],
  [
    'too_many_photos',
    20,
    (maxPhotos) => buildContent(buildQuestion({ id: 'roof', type: 'photo', maxPhotos })),
  ],
  [
    'too_many_required_photos',
    300,
    (count) => buildContent(...buildQuestions(count, { type: 'photo' })),
  ],
  ['label_too_long', 1_000, (length) => buildContent({ ...CLEAN, label: 'a'.repeat(length) })],
  ['name_too_long', 120, (length) => ({ ...buildContent(CLEAN), name: 'a'.repeat(length) })],
])('the limit behind %s', (reason, limit, buildWithCount) => {
  test(`permits ${limit}`, () => {
    expect(validateTemplate(buildWithCount(limit))).toEqual([]);
  });

  test('is named when it is exceeded', () => {
    expect(validateTemplate(buildWithCount(limit + 1))).toMatchObject([{ reason, limit }]);
  });
});

test('the size limit counts bytes, not characters', () => {
  const content = buildContent(...buildQuestions(300, { label: 'ş'.repeat(900) }));
  expect(validateTemplate(content)).toMatchObject([{ reason: 'too_large', limit: 500 }]);
});

test('a template needs a section', () => {
  expect(validateTemplate(buildSections(0))).toMatchObject([{ reason: 'no_sections' }]);
});

test('every issue is listed, in the order of the form', () => {
  const sections = [
    { title: '', questions: [{ ...STATE, label: '', options: [] }] },
    { title: 'Yard', questions: [] },
  ];
  expect(validateTemplate({ name: ' ', sections }).map(({ reason }) => reason)).toEqual([
    'name_blank',
    'title_blank',
    'label_blank',
    'no_options',
    'no_questions',
  ]);
});
