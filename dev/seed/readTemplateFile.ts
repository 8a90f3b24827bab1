import { readFile } from 'node:fs/promises';

import {
  describeTemplateIssue,
  normalizeTemplate,
  type TemplateContent,
  templateContentSchema,
  validateTemplate,
} from '@orada/domain';
import { ZodError } from 'zod/v3';

const MAX_LISTED_ISSUE_COUNT = 5;

function joinIssues(descriptions: string[]): string {
  return descriptions.slice(0, MAX_LISTED_ISSUE_COUNT).join('; ');
}

function describeError(error: unknown): string {
  if (!(error instanceof ZodError)) return String(error);
  return joinIssues(error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`));
}

/**
 * Reads a JSON file with the `name` and `sections` of a template that can be filled.
 * A condition that can never hold only hides its question, so it is a warning here.
 */
export async function readTemplateFile(templatePath: string): Promise<TemplateContent> {
  try {
    const content = templateContentSchema.parse(JSON.parse(await readFile(templatePath, 'utf8')));
    const issues = validateTemplate(content);
    const errors = issues.filter((issue) => issue.field !== 'visibleIf');
    if (errors.length > 0) throw new Error(joinIssues(errors.map(describeTemplateIssue)));
    for (const issue of issues) console.warn(`Always hidden: ${describeTemplateIssue(issue)}`);
    return normalizeTemplate(content);
  } catch (error) {
    throw new Error(`cannot load template file ${templatePath}: ${describeError(error)}`);
  }
}
