import { type Branch, getJsonByteLength, importPreviewSchema } from '@orada/domain';
import { z } from 'zod/v3';

/** Android cannot read a stored value above 2 MB. */
const MAX_STORED_BYTES = 1_500_000;

export const branchListSchema = z.object({
  /** `jobs`: the branches of an earlier campaign. */
  origin: z.enum(['text', 'file', 'jobs']),
  fileName: z.string().nullable(),
  preview: importPreviewSchema,
});
export type BranchList = z.infer<typeof branchListSchema>;

/** Returns the list of `branches` that earlier jobs had, which need no parsing. */
export function createBranchList(branches: Branch[]): BranchList {
  const validRows = branches.map((branch, index) => ({
    rowNumber: index + 1,
    branch,
    warning: null,
  }));
  return {
    origin: 'jobs',
    fileName: null,
    preview: { validRows, invalidRows: [], ignoredHeaders: [], sheetNames: [], sheetName: null },
  };
}

/** Returns null if `list` is too large to store. */
export function toStoredList(list: BranchList): BranchList | null {
  if (getJsonByteLength(list) > MAX_STORED_BYTES) return null;
  // The workbook is not stored, so a restored list cannot offer its other sheets.
  return { ...list, preview: { ...list.preview, sheetNames: [] } };
}
