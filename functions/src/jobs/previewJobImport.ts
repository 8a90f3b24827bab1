import { defineCallable } from '../core/defineFunction';
import { parseBranchList } from './branchList/parseBranchList';

export const previewJobImport = defineCallable(
  'previewJobImport',
  { callers: ['admin'], memory: '1GiB', concurrency: 2, timeoutSeconds: 180 },
  (_context, { source, sheetName }) => parseBranchList(source, sheetName ?? null),
);
