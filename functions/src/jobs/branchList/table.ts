export interface TableRow {
  /** The number that a spreadsheet shows beside the row. */
  rowNumber: number;
  cells: string[];
}

/** Format characters, except the zero-width joiner that emoji sequences need. */
const INVISIBLE_CHARACTER_PATTERN = /(?!\u200d)\p{Cf}/gu;

/** Removes invisible characters and collapses white space, line breaks included. */
function normalizeCell(text: string): string {
  return text
    .normalize('NFC')
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** Returns null if every cell is blank. */
export function createTableRow(rowNumber: number, rawCells: string[]): TableRow | null {
  const cells = rawCells.map((cell) => cell && normalizeCell(cell));
  return cells.some(Boolean) ? { rowNumber, cells } : null;
}
