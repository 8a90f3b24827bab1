import { IMPORT_LIMIT_MB, type ImportPreview, type ImportSource, LIMITS } from '@orada/domain';
import { maxBy } from 'es-toolkit';

import { RefusalError } from '../../core/RefusalError';
import { countColumns, findHeader, listIgnoredHeaders, requireHeader } from './header';
import { parseBranchRows } from './parseBranchRows';
import { decodeText, readDelimitedText } from './readDelimitedText';
import { isWorkbook, readWorkbook } from './readWorkbook';
import type { TableRow } from './table';

function parseTable(rows: TableRow[]) {
  if (rows.length === 0) throw new RefusalError('import_empty', 'source has no rows');
  const header = requireHeader(rows);
  const branchRows = rows.filter((row) => row.rowNumber > header.rowNumber);
  if (branchRows.length === 0) throw new RefusalError('import_empty', 'no row follows the header');
  if (branchRows.length > LIMITS.importRowCount) {
    const message = `rowCount must be at most ${LIMITS.importRowCount}`;
    throw new RefusalError('import_too_many_rows', message, { limit: LIMITS.importRowCount });
  }
  return { ...parseBranchRows(header, branchRows), ignoredHeaders: listIgnoredHeaders(header) };
}

async function parseWorkbook(bytes: Buffer, sheetName: string | null): Promise<ImportPreview> {
  const sheets = await readWorkbook(bytes);
  const sheet =
    sheets.find(({ name }) => name === sheetName) ??
    maxBy(sheets, ({ rows }) => countColumns(findHeader(rows)));
  return {
    ...parseTable(sheet?.rows ?? []),
    sheetNames: sheets.map(({ name }) => name),
    sheetName: sheet?.name ?? null,
  };
}

/** Without `sheetName`, a workbook is read from the first sheet that has a header. */
export async function parseBranchList(
  source: ImportSource,
  sheetName: string | null,
): Promise<ImportPreview> {
  const bytes =
    source.kind === 'file' ? Buffer.from(source.base64, 'base64') : Buffer.from(source.text);
  if (bytes.length > LIMITS.importBytes) {
    throw new RefusalError(
      'import_file_too_large',
      `source must have at most ${LIMITS.importBytes} bytes, has ${bytes.length}`,
      { limit: IMPORT_LIMIT_MB },
    );
  }
  if (isWorkbook(bytes)) return parseWorkbook(bytes, sheetName);
  return { ...parseTable(readDelimitedText(decodeText(bytes))), sheetNames: [], sheetName: null };
}
