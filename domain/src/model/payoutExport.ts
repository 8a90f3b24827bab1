import { z } from 'zod/v3';

import { LANGUAGES } from '../catalogues';
import { countSchema, idSchema, instantSchema } from './primitives';

/** One payout file. Its rows, which hold names and IBANs, are in a collection no client can read. */
export const payoutExportSchema = z.object({
  id: idSchema,
  /** The transfer reference in every row, and the name of the file. */
  reference: z.string(),
  /** The language of the file's header row. */
  language: z.enum(LANGUAGES),
  earningCount: countSchema,
  totalMinor: countSchema,
  /** The number of approved earnings whose `exportId` is this export. */
  unpaidCount: countSchema,
  createdAt: instantSchema,
  /** Time of the first download, after which the export takes no more earnings. */
  downloadedAt: instantSchema.nullable(),
  undoneAt: instantSchema.nullable(),
});
export type PayoutExport = z.infer<typeof payoutExportSchema>;
