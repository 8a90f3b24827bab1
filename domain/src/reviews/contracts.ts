import { z } from 'zod/v3';

import { LANGUAGES } from '../catalogues';
import type { CallableContracts } from '../contract';
import { LIMITS } from '../limits';
import { countSchema, dateSchema, idSchema, instantSchema, noteSchema } from '../model';

const reviewTargetSchema = z.object({
  assignmentId: idSchema,
  /** The attempt that the reviewer saw. A decision never applies to a newer one. */
  submissionId: idSchema,
});
export type ReviewTarget = z.infer<typeof reviewTargetSchema>;

/** Selects approved submissions by the date of `submittedAt`. Both dates are inclusive. */
const clientReportFilterSchema = z.object({
  companyId: idSchema,
  templateId: idSchema,
  templateVersion: z.number().int().positive(),
  fromDate: dateSchema,
  toDate: dateSchema,
});
export type ClientReportFilter = z.infer<typeof clientReportFilterSchema>;

const reportCursorSchema = z.object({ submittedAt: instantSchema, assignmentId: idSchema });

export const REVIEW_CONTRACTS = {
  approveSubmission: { input: reviewTargetSchema, output: z.null() },
  returnSubmission: {
    input: reviewTargetSchema.extend({
      note: noteSchema,
      flaggedQuestionIds: z.array(idSchema).max(LIMITS.templateQuestionCount).nullish(),
    }),
    output: z.null(),
  },
  rejectSubmission: { input: reviewTargetSchema.extend({ reason: noteSchema }), output: z.null() },
  exportClientReport: {
    input: clientReportFilterSchema
      .extend({ language: z.enum(LANGUAGES), cursor: reportCursorSchema.nullish() })
      .refine(({ fromDate, toDate }) => fromDate <= toDate, 'fromDate must not be after toDate'),
    /** The file is the concatenated `content` of all pages. The last page has no `nextCursor`. */
    output: z.object({
      content: z.string(),
      rowCount: countSchema,
      nextCursor: reportCursorSchema.nullable(),
    }),
  },
} satisfies CallableContracts;

export const REVIEW_REFUSAL_REASONS = [
  'already_approved',
  'already_rejected',
  'already_returned',
  'photos_pending',
  'return_while_suspended',
  'submission_superseded',
  'submission_withdrawn',
] as const;
