import type { CallableInput } from '@orada/domain';

import type { ApiClient } from '../api/ApiClient';
import { completeStep } from './completeStep';
import type { TaskControl } from './types';

type ExportInput = CallableInput<'exportClientReport'>;

/** Resolves to the whole file. Its progress counts rows. */
export async function fetchClientCsv(
  api: ApiClient,
  input: Omit<ExportInput, 'cursor'>,
  control: TaskControl,
): Promise<string> {
  let content = '';
  let rowCount = 0;
  let cursor: ExportInput['cursor'];
  do {
    const page = await api.call('exportClientReport', { ...input, cursor });
    content += page.content;
    rowCount += page.rowCount;
    cursor = page.nextCursor;
    completeStep(control, rowCount);
  } while (cursor);
  return content;
}
