import { readFile } from 'node:fs/promises';

import { type TemplateContent, templateContentSchema } from '@orada/domain';
import { ZodError } from 'zod/v3';

const MAX_LISTED_ISSUE_COUNT = 5;

function describeError(error: unknown): string {
  if (!(error instanceof ZodError)) return String(error);
  return error.issues
    .slice(0, MAX_LISTED_ISSUE_COUNT)
    .map(({ path, message }) => `${path.join('.')}: ${message}`)
    .join('; ');
}

/** Reads a JSON file with the `name` and `sections` of a template. */
export async function readTemplateFile(templatePath: string): Promise<TemplateContent> {
  try {
    return templateContentSchema.parse(JSON.parse(await readFile(templatePath, 'utf8')));
  } catch (error) {
    throw new Error(`cannot load template file ${templatePath}: ${describeError(error)}`);
  }
}
