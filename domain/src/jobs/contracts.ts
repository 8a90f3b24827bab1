import { z } from 'zod/v3';

import type { CallableContracts } from '../contract';
import { countSchema, idSchema, noteSchema } from '../model';
import { IMPORT_BATCH_SIZE, importPreviewSchema, importSourceSchema } from './jobImport';
import { branchSchema, jobAmendmentSchema, jobInputSchema, jobSettingsSchema } from './jobRules';

export const JOB_CONTRACTS = {
  createJob: {
    input: z.object({ jobId: idSchema, job: jobInputSchema }),
    /** A replay changes nothing, even if its `job` differs. */
    output: z.object({ isReplay: z.boolean() }),
  },
  /** Edits an open job. */
  updateJob: {
    input: z.object({ jobId: idSchema, job: jobInputSchema }),
    output: z.null(),
  },
  /** Edits an assigned job. */
  amendJob: {
    input: z.object({ jobId: idSchema, amendment: jobAmendmentSchema }),
    output: z.null(),
  },
  /** Names the assignment, so that a replay cannot unassign the job's next inspector. */
  unassignJob: {
    input: z.object({ assignmentId: idSchema, note: noteSchema.nullish() }),
    output: z.null(),
  },
  cancelJob: {
    input: z.object({
      jobId: idSchema,
      note: noteSchema.nullish(),
      /** Refuses a job that an inspector has accepted since the caller read it. */
      isOpenOnly: z.boolean().nullish(),
    }),
    output: z.null(),
  },
  previewJobImport: {
    input: z.object({ source: importSourceSchema, sheetName: z.string().nullish() }),
    output: importPreviewSchema,
  },
  importJobs: {
    input: z.object({
      settings: jobSettingsSchema,
      branches: z.array(branchSchema).min(1).max(IMPORT_BATCH_SIZE),
    }),
    output: z.object({
      /** Includes the unsent jobs of an earlier import that were replaced with `settings`. */
      createdCount: countSchema,
      /** The open jobs of `branches`, new or not, that were never sent. */
      unsentJobIds: z.array(idSchema),
    }),
  },
} satisfies CallableContracts;

export const JOB_REFUSAL_REASONS = [
  'import_column_ambiguous',
  'import_column_missing',
  'import_empty',
  'import_encoding_unsupported',
  'import_file_too_large',
  'import_header_missing',
  'import_quote_unbalanced',
  'import_too_many_rows',
  'import_workbook_too_large',
  'import_workbook_unreadable',
  'job_not_assigned',
  'job_not_open',
  'radius_narrowed',
  'tags_required',
  'window_in_past',
  'window_reversed',
  'window_shortened',
  'work_submitted',
] as const;
