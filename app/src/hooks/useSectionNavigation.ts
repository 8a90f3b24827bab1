import type { FormProgress, FormSections } from '@orada/domain';
import { Keyboard } from 'react-native';

import type { OpenDraft } from '../store/openDraft';
import { useDraftState } from './useOpenDraft';

/** A question to scroll to. The caller holds it, because it can be a route parameter. */
export interface QuestionTarget {
  questionId: string | undefined;
  setQuestionId: (questionId: string | undefined) => void;
}

/** The open section is that of `target`, or else the one that the draft has stored. */
export function useSectionNavigation(
  { sections }: FormSections,
  draft: OpenDraft,
  progress: FormProgress,
  target: QuestionTarget,
) {
  const storedIndex = useDraftState(draft, (state) => state.sectionIndex);
  const targetIndex = sections.findIndex(({ questions }) =>
    questions.some(({ id }) => id === target.questionId),
  );
  const sectionIndex = targetIndex >= 0 ? targetIndex : Math.min(storedIndex, sections.length - 1);
  // Back and Next skip a section whose questions are all hidden.
  const nonEmptySections = sections
    .map(({ title }, index) => ({ title, index }))
    .filter(({ index }) => progress.sections[index]?.questionCount !== 0);

  return {
    sectionIndex,
    previousSection: nonEmptySections.filter(({ index }) => index < sectionIndex).at(-1),
    nextSection: nonEmptySections.find(({ index }) => index > sectionIndex),
    openSection: (index: number) => {
      Keyboard.dismiss();
      draft.setSectionIndex(index);
      if (target.questionId !== undefined) target.setQuestionId(undefined);
    },
  };
}
