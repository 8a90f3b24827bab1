import { validateTemplate } from '@orada/domain';

import { buildQuestion } from '../../../../dev/seed/builders';
import { i18n } from '../../i18n';
import { type DraftQuestion, toDraftContent, toTemplateContent } from './draftContent';
import { updateQuestion } from './questionEdits';
import {
  createQuestion,
  getAnswerType,
  insertOption,
  removeOption,
  renameOption,
  setAnswerType,
  setMaxPhotos,
  setMinPhotos,
  setRequired,
} from './questionFields';

const t = i18n.getFixedT('en');
const PHOTO = setAnswerType(t, createQuestion('roof'), 'photo');
const YES_NO = buildQuestion({ id: 'clean', type: 'yes_no' });
const CHOICE = buildQuestion({ id: 'clean', type: 'single_choice', options: ['No', 'N/A'] });

/** Applies `edit` to `question` in a template whose second question depends on its answer. */
function editController(question, equals, edit: (question: DraftQuestion) => DraftQuestion) {
  const note = buildQuestion({
    id: 'note',
    type: 'text',
    visibleIf: { questionId: 'clean', equals },
  });
  const content = toDraftContent({
    name: 'Audit',
    sections: [{ title: 'Roof', questions: [question, note] }],
  });
  const template = toTemplateContent(updateQuestion(content, 'clean', edit));
  return { template, equals: template.sections[0].questions[1].visibleIf.equals };
}

describe('a condition', () => {
  test('follows the rename of its option', () => {
    const { equals } = editController(CHOICE, 'No', (question) =>
      renameOption(question, 'No', 'Dirty'),
    );
    expect(equals).toBe('Dirty');
  });

  test("stays on its option while another is retyped through that option's text", () => {
    const { equals } = editController(CHOICE, 'No', (question) =>
      renameOption(renameOption(question, 'N/A', 'No'), 'N/A', 'Not applicable'),
    );
    expect(equals).toBe('No');
  });

  test('is reported when its option is removed', () => {
    const { template } = editController(CHOICE, 'No', (question) => removeOption(question, 'No'));
    expect(validateTemplate(template)).toMatchObject([{ reason: 'condition_answer_removed' }]);
  });

  test('is repaired when its option is restored', () => {
    const { equals } = editController(CHOICE, 'No', (question) =>
      insertOption(removeOption(question, 'No'), question.options[0], 0),
    );
    expect(equals).toBe('No');
  });

  test.each([
    ['a yes/no answer', YES_NO, false],
    ['an option that the preset also has', CHOICE, 'No'],
  ])('on %s outlasts the preset', (_, controller, answer) => {
    const { equals } = editController(controller, answer, (question) =>
      setAnswerType(t, question, 'yes_no_na'),
    );
    expect(equals).toBe('No');
  });
});

test('the preset is a single choice in the language of the editor', () => {
  expect(setAnswerType(i18n.getFixedT('tr'), PHOTO, 'yes_no_na')).toMatchObject({
    type: 'single_choice',
    options: [{ text: 'Evet' }, { text: 'Hayır' }, { text: 'Uygulanamaz' }],
  });
});

test('an edited preset is an ordinary single choice', () => {
  const question = renameOption(setAnswerType(t, PHOTO, 'yes_no_na'), 'yes', 'Always');
  expect(getAnswerType(t, question)).toBe('single_choice');
});

test('options outlast a change to another type and back', () => {
  const { template } = editController(CHOICE, 'No', (question) =>
    setAnswerType(t, setAnswerType(t, question, 'text'), 'single_choice'),
  );
  expect(template.sections[0].questions[0]).toEqual(CHOICE);
});

describe('a photo question', () => {
  test('starts with 1 to 4 photos', () => {
    expect(PHOTO).toMatchObject({ required: true, minPhotos: 1, maxPhotos: 4 });
  });

  test('loses its minimum when it becomes optional', () => {
    expect(setRequired(PHOTO, false).minPhotos).toBe(0);
  });

  test('becomes optional with a minimum of 0', () => {
    expect(setMinPhotos(PHOTO, 0).required).toBe(false);
  });

  test('raises its maximum to a higher minimum', () => {
    expect(setMinPhotos(PHOTO, 5).maxPhotos).toBe(5);
  });

  test('lowers its minimum to a lower maximum', () => {
    expect(setMaxPhotos(setMinPhotos(PHOTO, 4), 3).minPhotos).toBe(3);
  });
});
