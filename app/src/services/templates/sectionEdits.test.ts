import { randomUUID } from 'node:crypto';

import {
  buildDraftContent,
  listQuestionIds,
} from '../../../../tests/support/templates/draftBuilders';
import { createQuestion } from './questionFields';
import { copySection, insertSection, moveSection, removeSection } from './sectionEdits';

const CONTENT = buildDraftContent(['a'], ['b'], ['c']);

function copyWithConditionOn(questionId: string) {
  const dependentQuestion = {
    ...createQuestion('note'),
    visibleIf: { questionId, answerId: 'no' },
  };
  const section = {
    id: 'roof',
    title: 'Roof',
    questions: [createQuestion('inside'), dependentQuestion],
  };
  return copySection(section, randomUUID).questions;
}

test.each([
  [-1, [['b'], ['a'], ['c']]],
  [1, [['a'], ['c'], ['b']]],
] as const)('a section moves by %i with its questions', (offset, expected) => {
  expect(listQuestionIds(moveSection(CONTENT, 's1', offset))).toEqual(expected);
});

test('the first section cannot move up', () => {
  expect(moveSection(CONTENT, 's0', -1)).toBe(CONTENT);
});

test('a deleted section is restored at its index', () => {
  expect(insertSection(removeSection(CONTENT, 's1'), CONTENT.sections[1], 1)).toEqual(CONTENT);
});

test('a section is not restored twice', () => {
  expect(insertSection(CONTENT, CONTENT.sections[1], 1)).toBe(CONTENT);
});

test('copied questions have new ids', () => {
  expect(copyWithConditionOn('inside').map(({ id }) => id)).not.toContain('inside');
});

test('a copied condition on the same section names the copy', () => {
  const [controllingQuestion, dependentQuestion] = copyWithConditionOn('inside');
  expect(dependentQuestion.visibleIf.questionId).toBe(controllingQuestion.id);
});

test('a copied condition on another section is unchanged', () => {
  expect(copyWithConditionOn('outside')[1].visibleIf.questionId).toBe('outside');
});
