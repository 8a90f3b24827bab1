import { z } from 'zod/v3';

import { countSchema, idSchema, instantSchema } from './primitives';

export const QUESTION_TYPES = [
  'yes_no',
  'single_choice',
  'multi_choice',
  'number',
  'text',
  'rating',
  'photo',
] as const;
export type QuestionType = (typeof QUESTION_TYPES)[number];

export const questionSchema = z.object({
  id: idSchema,
  type: z.enum(QUESTION_TYPES),
  label: z.string(),
  required: z.boolean(),
  options: z.array(z.string()).nullish(),
  minPhotos: countSchema,
  maxPhotos: countSchema,
  /** Names an earlier `yes_no` or `single_choice` question. */
  visibleIf: z
    .object({ questionId: idSchema, equals: z.union([z.boolean(), z.string()]) })
    .nullish(),
});
export type Question = z.infer<typeof questionSchema>;

const sectionSchema = z.object({ title: z.string(), questions: z.array(questionSchema) });
export type Section = z.infer<typeof sectionSchema>;

export const templateContentSchema = z.object({
  name: z.string(),
  sections: z.array(sectionSchema),
});
export type TemplateContent = z.infer<typeof templateContentSchema>;

/** One immutable published version. `id` is shared by all versions of the template. */
export const formTemplateSchema = templateContentSchema.extend({
  id: idSchema,
  version: z.number().int().positive(),
  publishedAt: instantSchema,
});
export type FormTemplate = z.infer<typeof formTemplateSchema>;

/** The figures that lists and offers show without loading the template. */
export const formSummarySchema = z.object({
  name: z.string(),
  sectionCount: countSchema,
  questionCount: countSchema,
  conditionalQuestionCount: countSchema,
  /** Photos that unconditional questions require. */
  minPhotoCount: countSchema,
  maxPhotoCount: countSchema,
  /** Labels of the first photo questions. */
  photoLabels: z.array(z.string()),
});
export type FormSummary = z.infer<typeof formSummarySchema>;

/** The list entry of a template. It describes the latest version. */
export const templateEntrySchema = z.object({
  id: idSchema,
  latestVersion: z.number().int().positive(),
  form: formSummarySchema,
  searchTokens: z.array(z.string()),
  updatedAt: instantSchema,
});
export type TemplateEntry = z.infer<typeof templateEntrySchema>;

/** Returns the id of a document in `templateVersions`. */
export function getTemplateVersionId(templateId: string, version: number): string {
  return `${templateId}_${version}`;
}
