import type { DraftContent, DraftSection } from './draftContent';
import { insertItems } from './insertItems';

function findSectionIndex(content: DraftContent, sectionId: string): number {
  return content.sections.findIndex(({ id }) => id === sectionId);
}

export function updateSection(
  content: DraftContent,
  sectionId: string,
  update: (section: DraftSection) => DraftSection,
): DraftContent {
  const sections = content.sections.map((section) =>
    section.id === sectionId ? update(section) : section,
  );
  return { ...content, sections };
}

/** Changes nothing if the content already has `section`. */
export function insertSection(
  content: DraftContent,
  section: DraftSection,
  index = content.sections.length,
): DraftContent {
  if (findSectionIndex(content, section.id) >= 0) return content;
  return { ...content, sections: insertItems(content.sections, index, [section]) };
}

export function removeSection(content: DraftContent, sectionId: string): DraftContent {
  return { ...content, sections: content.sections.filter(({ id }) => id !== sectionId) };
}

export function moveSection(
  content: DraftContent,
  sectionId: string,
  offset: -1 | 1,
): DraftContent {
  const index = findSectionIndex(content, sectionId);
  const section = content.sections[index];
  if (!section || !content.sections[index + offset]) return content;
  return insertSection(removeSection(content, sectionId), section, index + offset);
}

/** A condition on a question of the same section names the copy of that question. */
export function copySection(section: DraftSection, createId: () => string): DraftSection {
  const copyIds = new Map(section.questions.map(({ id }) => [id, createId()]));
  const getCopyId = (questionId: string) => copyIds.get(questionId) ?? questionId;
  const questions = section.questions.map(({ id, visibleIf, ...fields }) => ({
    ...fields,
    id: getCopyId(id),
    visibleIf: visibleIf && { ...visibleIf, questionId: getCopyId(visibleIf.questionId) },
  }));
  return { id: createId(), title: section.title, questions };
}
