import type { TemplateField } from '@orada/domain';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../contexts/ServicesContext';
import { formatTemplateIssue } from '../i18n/templateTexts';
import { isImmediateIssue, listEditorIssues } from '../services/templates/editorIssues';
import { locateQuestions } from '../services/templates/questionEdits';
import { BLANK_CONTENT } from '../services/templates/starterTemplates';
import { toggleItem } from '../services/toggleItem';
import type { OpenTemplate } from './useOpenTemplate';

/** A longer form opens with its sections collapsed, as a table of contents. */
const MAX_EXPANDED_QUESTION_COUNT = 40;

/** The list scrolls to each new selection. A selected question shows its fields. */
interface Selection {
  /** The id of a question or a section, or null for the name of the form. */
  itemId: string | null;
  /** An item that was just added takes the keyboard focus. */
  isNew?: boolean;
}

/** The state and the actions that the parts of the editor share. */
export function useTemplateEditor({ draft: { content }, editContent }: OpenTemplate) {
  const { t } = useTranslation();
  const { crypto } = useServices();
  const questionsById = useMemo(() => locateQuestions(content), [content]);
  const issues = useMemo(() => listEditorIssues(content), [content]);
  const [areAllIssuesShown, setAreAllIssuesShown] = useState(false);
  const [selection, setSelection] = useState<Selection | null>(() => {
    const [firstQuestionId = null] = questionsById.keys();
    return content === BLANK_CONTENT ? { itemId: firstQuestionId } : null;
  });
  const [collapsedSectionIds, setCollapsedSectionIds] = useState(() =>
    questionsById.size > MAX_EXPANDED_QUESTION_COUNT ? content.sections.map(({ id }) => id) : [],
  );
  const selectItem = useCallback((itemId: string | null) => setSelection({ itemId }), []);

  const selectedId = selection?.itemId;
  const selectedSectionId = selectedId && (questionsById.get(selectedId)?.section.id ?? selectedId);
  if (selectedSectionId && collapsedSectionIds.includes(selectedSectionId)) {
    setCollapsedSectionIds(toggleItem(collapsedSectionIds, selectedSectionId));
  }

  const shownIssues = areAllIssuesShown ? issues : issues.filter(isImmediateIssue);

  return {
    content,
    questionsById,
    issues,
    selection,
    collapsedSectionIds,
    editContent,
    /** Keeps its identity, for memoized rows. */
    selectItem,
    selectNewItem: (itemId: string) => setSelection({ itemId, isNew: true }),
    clearSelection: () => setSelection(null),
    isNewItem: (itemId: string) => itemId === selectedId && selection?.isNew === true,
    toggleSection: (sectionId: string) => {
      if (sectionId === selectedSectionId) setSelection(null);
      setCollapsedSectionIds(toggleItem(collapsedSectionIds, sectionId));
    },
    createId: () => crypto.createId(),
    showAllIssues: () => setAreAllIssuesShown(true),
    /** Without `field`, returns the first error of the item. */
    getError: (itemId: string | null, field?: TemplateField) => {
      const issue = shownIssues.find(
        (candidate) => candidate.itemId === itemId && (!field || candidate.field === field),
      );
      return issue && formatTemplateIssue(t, issue);
    },
  };
}

export type Editor = ReturnType<typeof useTemplateEditor>;
