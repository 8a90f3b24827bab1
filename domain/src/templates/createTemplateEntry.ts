import { summarizeTemplate } from '../formSummary';
import type { FormTemplate, TemplateEntry } from '../model';
import { createSearchTokens } from '../search';

export function createTemplateEntry(template: FormTemplate): TemplateEntry {
  return {
    id: template.id,
    latestVersion: template.version,
    form: summarizeTemplate(template),
    searchTokens: createSearchTokens(template.name),
    updatedAt: template.publishedAt,
  };
}
