import { type Branch, importPreviewSchema } from '@orada/domain';
import { z } from 'zod/v3';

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
