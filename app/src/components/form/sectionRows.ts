import type { FormSections, Question } from '@orada/domain';

export type SectionRow =
  | { type: 'title'; key: string; title: string }
  | { type: 'question'; key: string; question: Question; isFirst: boolean; isLast: boolean };

/** Flattens the questions in `questionIds` for a virtualized list, each section under its title. */
export function listSectionRows(template: FormSections, questionIds: Set<string>): SectionRow[] {
  return template.sections.flatMap((section, sectionIndex): SectionRow[] => {
    const questions = section.questions.filter((question) => questionIds.has(question.id));
    if (questions.length === 0) return [];
    return [
      { type: 'title', key: `title/${sectionIndex}`, title: section.title },
      ...questions.map((question, index): SectionRow => ({
        type: 'question',
        key: `question/${question.id}`,
        question,
        isFirst: index === 0,
        isLast: index === questions.length - 1,
      })),
    ];
  });
}
