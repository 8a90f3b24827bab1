import type { DraftContent } from '../../../app/src/services/templates/draftContent';
import { createQuestion } from '../../../app/src/services/templates/questionFields';

/** Returns yes/no questions labelled by their ids, in the sections `s0`, `s1` and so on. */
export function buildDraftContent(...idsBySection: string[][]): DraftContent {
  return {
    name: 'Audit',
    sections: idsBySection.map((ids, index) => ({
      id: `s${index}`,
      title: `Part ${index + 1}`,
      questions: ids.map((id) => createQuestion(id, id)),
    })),
  };
}

export function listQuestionIds({ sections }: DraftContent): string[][] {
  return sections.map(({ questions }) => questions.map(({ id }) => id));
}
