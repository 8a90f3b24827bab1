import { LIMITS } from '@orada/domain';
import { maxBy } from 'es-toolkit';
import Papa from 'papaparse';

import { RefusalError } from '../../core/RefusalError';
import { countColumns, findHeader, HEADER_SEARCH_ROW_COUNT } from './header';
import { createTableRow, type TableRow } from './table';

const DELIMITERS = ['\t', ';', ',', '|'] as const;
/** Enough rows to exceed the limit wherever the header is. The rest need not be parsed. */
const MAX_PARSED_ROW_COUNT = HEADER_SEARCH_ROW_COUNT + LIMITS.importRowCount + 1;
/** Excel's delimiter declaration, which it does not show as a row. */
const DELIMITER_DECLARATION_PATTERN = /^sep=.\n/i;

export function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new RefusalError('import_encoding_unsupported', 'file content is not valid UTF-8');
  }
}

/** Papa Parse's own guess counts fields per row, which decimal commas and addresses mislead. */
function detectDelimiter(text: string): string {
  const lines = text.trimStart().split(/\n\s*/, HEADER_SEARCH_ROW_COUNT);
  return maxBy(DELIMITERS, (delimiter) => {
    const rows = lines.map((line, index) => ({
      rowNumber: index + 1,
      cells: line.split(delimiter),
    }));
    return countColumns(findHeader(rows));
  });
}

/** Returns the non-blank rows of CSV text or of cells copied from a spreadsheet. */
export function readDelimitedText(rawText: string): TableRow[] {
  const text = rawText.replace(/\r\n?/g, '\n').replace(DELIMITER_DECLARATION_PATTERN, '');
  const rows: TableRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text.trimEnd(), {
    delimiter: detectDelimiter(text),
    newline: '\n',
    step: ({ data, errors }, parser) => {
      rowNumber++;
      // An unbalanced quotation mark merges the following rows into one cell.
      if (errors.some((error) => error.type === 'Quotes')) {
        const message = `row ${rowNumber} has an unbalanced quotation mark`;
        throw new RefusalError('import_quote_unbalanced', message, { rowNumber });
      }
      const row = createTableRow(rowNumber, data);
      if (row) rows.push(row);
      if (rows.length === MAX_PARSED_ROW_COUNT) parser.abort();
    },
  });
  return rows;
}
