import { sumBy } from 'es-toolkit';
import { unzipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';

import { RefusalError } from '../../core/RefusalError';
import { createTableRow, type TableRow } from './table';

/** A sheet of 5,000 rows and 100 columns needs about half of this. */
const MAX_UNCOMPRESSED_BYTES = 40_000_000;
const MAX_GRID_CELL_COUNT = 5_000_000;

const ZIP_SIGNATURE = Buffer.from([0x50, 0x4b, 0x03, 0x04]);
/** Captures the column letters and the row number of a cell element that is not self-closing. */
const CELL_ADDRESS_PATTERN = /\sr="([A-Z]+)(\d+)"[^<>/]{0,200}>/g;

export interface Sheet {
  name: string;
  rows: TableRow[];
}

export function isWorkbook(bytes: Buffer): boolean {
  return bytes.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);
}

function assertAtMost(name: string, value: number, limit: number): void {
  if (value <= limit) return;
  const message = `${name} must be at most ${limit}, received ${value}`;
  throw new RefusalError('import_workbook_too_large', message);
}

/** `A` is 1, `Z` is 26 and `AA` is 27. */
function getColumnNumber(letters: string): number {
  return [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);
}

/** The library allocates every cell between A1 and the last row and column that have a value. */
function countGridCells(xmlBytes: Uint8Array): number {
  const xml = new TextDecoder().decode(xmlBytes);
  let rowCount = 0;
  let columnCount = 0;
  for (const [, letters = '', rowNumber] of xml.matchAll(CELL_ADDRESS_PATTERN)) {
    rowCount = Math.max(rowCount, Number(rowNumber));
    columnCount = Math.max(columnCount, getColumnNumber(letters));
  }
  return rowCount * columnCount;
}

/** Refuses a small file that would exhaust memory when decompressed or laid out as a grid. */
function assertWorkbookSize(bytes: Buffer): void {
  let uncompressedBytes = 0;
  const xmlFiles = unzipSync(bytes, {
    filter: ({ name, originalSize }) => {
      uncompressedBytes += originalSize;
      assertAtMost('uncompressedBytes', uncompressedBytes, MAX_UNCOMPRESSED_BYTES);
      return name.endsWith('.xml');
    },
  });
  const gridCellCount = sumBy(Object.values(xmlFiles), countGridCells);
  assertAtMost('gridCellCount', gridCellCount, MAX_GRID_CELL_COUNT);
}

/** Returns the sheets of an .xlsx file that have content, with their non-blank rows. */
export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  try {
    assertWorkbookSize(bytes);
    const sheets = (await readXlsxFile(bytes)).map(({ sheet, data }) => ({
      name: sheet,
      rows: data.flatMap((values, index) => {
        const cells = values.map((value) => String(value ?? ''));
        return createTableRow(index + 1, cells) ?? [];
      }),
    }));
    return sheets.filter((sheet) => sheet.rows.length > 0);
  } catch (error) {
    if (error instanceof RefusalError) throw error;
    throw new RefusalError('import_workbook_unreadable', `file is not .xlsx: ${String(error)}`);
  }
}
