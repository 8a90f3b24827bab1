import { type TemplateIssue, validateTemplate } from '@orada/domain';

import { type DraftContent, toTemplateContent } from './draftContent';

export interface EditorIssue extends TemplateIssue {
  /** The id of the question or the section, or null for the template itself. */
  itemId: string | null;
}

export function listEditorIssues(content: DraftContent): EditorIssue[] {
  return validateTemplate(toTemplateContent(content)).map((issue) => {
    const section = content.sections.find((_, index) => index === issue.sectionIndex);
    return { ...issue, itemId: issue.questionId ?? section?.id ?? null };
  });
}

/** An exceeded limit or a broken condition is shown at once. Unfinished input waits for Publish. */
export function isImmediateIssue({ field, limit }: TemplateIssue): boolean {
  return field === 'visibleIf' || limit !== undefined;
}
