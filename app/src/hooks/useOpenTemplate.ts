import { type FormTemplate, hasSameContent } from '@orada/domain';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import {
  type DraftContent,
  toDraftContent,
  toTemplateContent,
} from '../services/templates/draftContent';
import { BLANK_CONTENT } from '../services/templates/starterTemplates';
import type { TemplateDraft, TemplateDrafts } from '../services/templates/TemplateDrafts';
import { useLatestTemplate } from './useTemplates';

export interface OpenTemplate {
  drafts: TemplateDrafts;
  /** The stored draft, or else the latest version, which the first edit stores as a draft. */
  draft: TemplateDraft;
  hasEdits: boolean;
  isPublished: boolean;
  /** A version with other content that was published after the edits began. */
  conflictingVersion: number | null;
  editContent: (edit: (content: DraftContent) => DraftContent) => void;
  /** Removes a draft that is blank or equal to the latest version. */
  removeRedundantDraft: () => void;
}

function toDraft(template: FormTemplate): TemplateDraft {
  return {
    templateId: template.id,
    baseVersion: template.version,
    content: toDraftContent(template),
    updatedAt: template.publishedAt,
  };
}

/** `openTemplate` is null while there is no draft and `query` has not loaded the template. */
export function useOpenTemplate(drafts: TemplateDrafts, templateId: string) {
  const query = useLatestTemplate(templateId);
  const latestTemplate = query.data;
  const storedDraft = useStore(drafts.store, (state) =>
    state.drafts.find((draft) => draft.templateId === templateId),
  );
  const uneditedDraft = useMemo(() => latestTemplate && toDraft(latestTemplate), [latestTemplate]);
  const draft = storedDraft ?? uneditedDraft;
  if (!draft) return { query, openTemplate: null };

  const isRedundant = () =>
    hasSameContent(
      toTemplateContent(draft.content),
      latestTemplate ?? toTemplateContent(BLANK_CONTENT),
    );
  const latestVersion = latestTemplate?.version ?? 0;

  const openTemplate: OpenTemplate = {
    drafts,
    draft,
    hasEdits: storedDraft !== undefined,
    isPublished: latestVersion > 0 || draft.baseVersion > 0,
    // After a lost response, the newer version is this draft itself.
    conflictingVersion: latestVersion > draft.baseVersion && !isRedundant() ? latestVersion : null,
    editContent(edit) {
      // Read again, because Undo can be pressed after further edits.
      const currentDraft = drafts.getDraft(templateId) ?? uneditedDraft;
      if (currentDraft) drafts.saveDraft({ ...currentDraft, content: edit(currentDraft.content) });
    },
    removeRedundantDraft() {
      if (storedDraft && isRedundant()) drafts.removeDraft(templateId);
    },
  };
  return { query, openTemplate };
}
