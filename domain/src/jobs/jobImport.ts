import { z } from 'zod/v3';

import { LIMITS } from '../limits';
import { branchSchema } from './jobRules';

/**
 * The number of jobs that one `importJobs` call creates at most. Firestore's 10 MiB transaction
 * limit includes index entries, and those of a job's `searchTokens` can take about 250 kB.
 * The batch's latitudes must also fit in one `in` filter: see `MAX_IN_FILTER_LENGTH`.
 */
export const IMPORT_BATCH_SIZE = 30;
export const IMPORT_LIMIT_MB = LIMITS.importBytes / 1_000_000;

/** A row with an error cannot be imported. */
const IMPORT_ROW_ERRORS = [
  'extra_cells',
  'title_missing',
  'title_too_long',
  'address_missing',
  'address_too_long',
  'coordinates_missing',
  'coordinates_invalid',
  'coordinates_swapped',
  'duplicate_row',
] as const;

/** A row with a warning is imported only if the administrator includes it. */
const IMPORT_ROW_WARNINGS = ['outside_turkiye', 'coordinates_imprecise'] as const;
export type ImportRowWarning = (typeof IMPORT_ROW_WARNINGS)[number];

/** The number that a spreadsheet shows beside the row. */
const rowNumberSchema = z.number().int().positive();

const validRowSchema = z.object({
  rowNumber: rowNumberSchema,
  branch: branchSchema,
  warning: z.enum(IMPORT_ROW_WARNINGS).nullable(),
});
export type ValidImportRow = z.infer<typeof validRowSchema>;

const invalidRowSchema = z.object({
  rowNumber: rowNumberSchema,
  title: z.string(),
  error: z.enum(IMPORT_ROW_ERRORS),
  /** What the error's text quotes: the cell content, the limit or the duplicated row's number. */
  value: z.string(),
});
export type InvalidImportRow = z.infer<typeof invalidRowSchema>;

export const importSourceSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('text'), text: z.string() }),
  z.object({ kind: z.literal('file'), base64: z.string() }),
]);
export type ImportSource = z.infer<typeof importSourceSchema>;

export const importPreviewSchema = z.object({
  validRows: z.array(validRowSchema),
  invalidRows: z.array(invalidRowSchema),
  /** Headers of the columns that the import does not use. */
  ignoredHeaders: z.array(z.string()),
  /** The workbook's sheets that have content. Empty for text. */
  sheetNames: z.array(z.string()),
  /** The sheet that was read. Null for text. */
  sheetName: z.string().nullable(),
});
export type ImportPreview = z.infer<typeof importPreviewSchema>;
