import { summarizeTemplate } from '../formSummary';
import type { FormTemplate, TemplateEntry } from '../model';

export function createTemplateEntry(template: FormTemplate): TemplateEntry {
  return {
    id: template.id,
    latestVersion: template.version,
    form: summarizeTemplate(template),
    updatedAt: template.publishedAt,
  };
}
