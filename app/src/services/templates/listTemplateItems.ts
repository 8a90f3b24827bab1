import { summarizeTemplate, type TemplateEntry } from '@orada/domain';

import { toTemplateContent } from './draftContent';
import type { TemplateDraft } from './TemplateDrafts';

/** `latestVersion` is 0 for a template that has never been published. */
export interface TemplateItem extends Omit<TemplateEntry, 'searchTokens'> {
  hasEdits: boolean;
}

/** Merges published templates with drafts, most recently changed first. */
export function listTemplateItems(
  entries: TemplateEntry[],
  drafts: TemplateDraft[],
): TemplateItem[] {
  const itemsById = new Map<string, TemplateItem>(
    entries.map((entry) => [entry.id, { ...entry, hasEdits: false }]),
  );
  for (const { templateId: id, baseVersion, content, updatedAt } of drafts) {
    const latestVersion = itemsById.get(id)?.latestVersion ?? baseVersion;
    const form = summarizeTemplate(toTemplateContent(content));
    itemsById.set(id, { id, latestVersion, form, updatedAt, hasEdits: true });
  }
  return [...itemsById.values()].sort((left, right) => right.updatedAt - left.updatedAt);
}
