import {
  buildDraftContent,
  listQuestionIds,
} from '../../../../tests/support/templates/draftBuilders';
import { listEditorIssues } from './editorIssues';
import {
  duplicateQuestion,
  listConditionCandidates,
  locateQuestions,
  moveQuestion,
  pasteQuestions,
  removeQuestion,
  setQuestionPosition,
  updateQuestion,
} from './questionEdits';
import { createQuestion } from './questionFields';
import { BLANK_CONTENT } from './starterTemplates';

const CONTENT = buildDraftContent(['a', 'b'], ['c'], []);

test.each([
  ['down within its section', 'a', 1, [['b', 'a'], ['c'], []]],
  ['up within its section', 'b', -1, [['b', 'a'], ['c'], []]],
  ['down to the start of the next section', 'b', 1, [['a'], ['b', 'c'], []]],
  ['up to the end of the previous section', 'c', -1, [['a', 'b', 'c'], [], []]],
  ['into an empty section', 'c', 1, [['a', 'b'], [], ['c']]],
] as const)('a question moves %s', (_, questionId, offset, expected) => {
  expect(listQuestionIds(moveQuestion(CONTENT, questionId, offset))).toEqual(expected);
});

test('the first question of the form cannot move up', () => {
  expect(moveQuestion(CONTENT, 'a', -1)).toBe(CONTENT);
});

test('a question that is sent to another section arrives at its end', () => {
  const content = setQuestionPosition(CONTENT, CONTENT.sections[0].questions[0], 's1');
  expect(listQuestionIds(content)).toEqual([['b'], ['c', 'a'], []]);
});

test('a copy follows its original', () => {
  expect(duplicateQuestion(CONTENT, 'a', 'copy').sections[0].questions).toMatchObject([
    { id: 'a' },
    { id: 'copy', label: 'a' },
    { id: 'b' },
  ]);
});

test('an edit keeps the identity of the other questions', () => {
  const content = updateQuestion(CONTENT, 'a', (question) => ({ ...question, label: 'Changed' }));
  expect(content.sections[0].questions[1]).toBe(CONTENT.sections[0].questions[1]);
});

test('pasted questions follow the existing ones', () => {
  const content = pasteQuestions(CONTENT, 's1', [createQuestion('d')]);
  expect(listQuestionIds(content)[1]).toEqual(['c', 'd']);
});

test('pasted questions replace the empty question of a blank form', () => {
  const content = pasteQuestions(BLANK_CONTENT, BLANK_CONTENT.sections[0].id, [
    createQuestion('d'),
  ]);
  expect(listQuestionIds(content)).toEqual([['d']]);
});

test('a condition is offered the suitable earlier questions, nearest first', () => {
  const content = updateQuestion(
    buildDraftContent(['a', 'b'], ['c', 'd', 'e']),
    'b',
    (question) => ({ ...question, type: 'text' }),
  );
  const candidates = listConditionCandidates(locateQuestions(content), 'd');
  expect(candidates.map(({ question }) => question.id)).toEqual(['c', 'a']);
});

describe('a question on which another depends', () => {
  const content = updateQuestion(CONTENT, 'b', (question) => ({
    ...question,
    visibleIf: { questionId: 'a', answerId: 'no' },
  }));

  test('leaves an issue on the other when it is deleted', () => {
    expect(listEditorIssues(removeQuestion(content, 'a'))[0]).toMatchObject({
      itemId: 'b',
      reason: 'condition_question_deleted',
    });
  });

  test('leaves an issue on the other when it moves past it', () => {
    expect(listEditorIssues(moveQuestion(content, 'a', 1))[0]).toMatchObject({
      itemId: 'b',
      reason: 'condition_question_later',
    });
  });

  test('is restored with the condition intact', () => {
    const [question] = content.sections[0].questions;
    expect(setQuestionPosition(removeQuestion(content, 'a'), question, 's0', 0)).toEqual(content);
  });
});
