import Papa from 'papaparse';

const BYTE_ORDER_MARK = '\uFEFF';

/** Matches a cell that a spreadsheet would run as a formula. A negative number is not one. */
const FORMULA_PATTERN = /^(?!-\d+(,\d+)?$)(\s*[=+\-@]|[\t\r])/;

/** Returns CSV as a Turkish spreadsheet reads it: a BOM, semicolons and decimal commas. */
export function createCsv(rows: (string | number)[][]): string {
  const textRows = rows.map((row) =>
    row.map((cell) => (typeof cell === 'number' ? String(cell).replace('.', ',') : cell)),
  );
  const body = Papa.unparse(textRows, { delimiter: ';', escapeFormulae: FORMULA_PATTERN });
  return `${BYTE_ORDER_MARK}${body}\r\n`;
}
