import type { DraftContent, DraftQuestion, DraftSection } from './draftContent';
import { insertItems } from './insertItems';
import { updateSection } from './sectionEdits';

export interface LocatedQuestion {
  question: DraftQuestion;
  /** The index of `question` in `section`. */
  index: number;
  section: DraftSection;
  sectionIndex: number;
}

/** Returns every question by id, in the order of the form. */
export function locateQuestions(content: DraftContent): Map<string, LocatedQuestion> {
  return new Map(
    content.sections.flatMap((section, sectionIndex) =>
      section.questions.map((question, index) => [
        question.id,
        { question, index, section, sectionIndex },
      ]),
    ),
  );
}

function canControlVisibility({ type, options }: DraftQuestion): boolean {
  return type === 'yes_no' || (type === 'single_choice' && options.length > 0);
}

/** Returns the questions on which `questionId` can depend, nearest first. */
export function listConditionCandidates(
  questionsById: ReadonlyMap<string, LocatedQuestion>,
  questionId: string,
): LocatedQuestion[] {
  const earlierCount = [...questionsById.keys()].indexOf(questionId);
  return [...questionsById.values()]
    .slice(0, earlierCount)
    .filter(({ question }) => canControlVisibility(question))
    .reverse();
}

function updateQuestionLists(
  content: DraftContent,
  update: (questions: DraftQuestion[]) => DraftQuestion[],
): DraftContent {
  const sections = content.sections.map((section) => ({
    ...section,
    questions: update(section.questions),
  }));
  return { ...content, sections };
}

/** The other questions keep their identity, so that their rows do not render again. */
export function updateQuestion(
  content: DraftContent,
  questionId: string,
  update: (question: DraftQuestion) => DraftQuestion,
): DraftContent {
  return updateQuestionLists(content, (questions) =>
    questions.map((question) => (question.id === questionId ? update(question) : question)),
  );
}

/** Inserts at the end of the section by default. */
export function insertQuestions(
  content: DraftContent,
  sectionId: string,
  questions: DraftQuestion[],
  index = Infinity,
): DraftContent {
  return updateSection(content, sectionId, (section) => ({
    ...section,
    questions: insertItems(section.questions, index, questions),
  }));
}

function hasTypedText({ label, options }: DraftQuestion): boolean {
  return label !== '' || options.some(({ text }) => text !== '');
}

/** Appends `questions`. They replace the empty question that a blank form starts with. */
export function pasteQuestions(
  content: DraftContent,
  sectionId: string,
  questions: DraftQuestion[],
): DraftContent {
  return updateSection(content, sectionId, (section) => {
    const keptQuestions = section.questions.some(hasTypedText) ? section.questions : [];
    return { ...section, questions: [...keptQuestions, ...questions] };
  });
}

/** Conditions on the question remain, so that validation reports them and an undo repairs them. */
export function removeQuestion(content: DraftContent, questionId: string): DraftContent {
  return updateQuestionLists(content, (questions) =>
    questions.filter(({ id }) => id !== questionId),
  );
}

/** Puts `question` in a section, and takes it out of its current one if it has one. */
export function setQuestionPosition(
  content: DraftContent,
  question: DraftQuestion,
  sectionId: string,
  index?: number,
): DraftContent {
  return insertQuestions(removeQuestion(content, question.id), sectionId, [question], index);
}

/** At the edge of its section, a question moves to the near end of the adjacent section. */
export function moveQuestion(
  content: DraftContent,
  questionId: string,
  offset: -1 | 1,
): DraftContent {
  const locatedQuestion = locateQuestions(content).get(questionId);
  if (!locatedQuestion) return content;
  const { question, index, section, sectionIndex } = locatedQuestion;
  if (section.questions[index + offset]) {
    return setQuestionPosition(content, question, section.id, index + offset);
  }
  const adjacentSection = content.sections[sectionIndex + offset];
  if (!adjacentSection) return content;
  const targetIndex = offset === 1 ? 0 : adjacentSection.questions.length;
  return setQuestionPosition(content, question, adjacentSection.id, targetIndex);
}

export function duplicateQuestion(
  content: DraftContent,
  questionId: string,
  copyId: string,
): DraftContent {
  return updateQuestionLists(content, (questions) =>
    questions.flatMap((question) =>
      question.id === questionId ? [question, { ...question, id: copyId }] : [question],
    ),
  );
}
