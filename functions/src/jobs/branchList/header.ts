import { normalizeSearchText } from '@orada/domain';
import { mapValues, maxBy } from 'es-toolkit';

import { RefusalError } from '../../core/RefusalError';
import type { TableRow } from './table';

/** The header is expected among this many non-blank rows. */
export const HEADER_SEARCH_ROW_COUNT = 30;
/** The width of an Excel sheet. A longer row is not examined. */
const MAX_HEADER_CELL_COUNT = 16_384;

/** Normalized names without spaces. An earlier name has priority over a later one. */
const COLUMN_NAMES = {
  title: [
    ...['title', 'jobtitle', 'baslik', 'isbasligi'],
    ...['branchname', 'storename', 'sitename', 'locationname'],
    ...['subeadi', 'subeismi', 'magazaadi', 'magazaismi', 'bayiadi', 'istasyonadi', 'noktaadi'],
    ...['branch', 'store', 'site', 'sube', 'magaza', 'bayi', 'istasyon'],
    ...['name', 'ad', 'adi', 'isim', 'unvan'],
  ],
  address: [
    ...['fulladdress', 'acikadres', 'tamadres', 'address', 'adres', 'adresi'],
    ...['branchaddress', 'storeaddress', 'streetaddress', 'subeadresi', 'magazaadresi'],
  ],
  lat: ['latitude', 'enlem', 'lat'],
  lng: ['longitude', 'boylam', 'lng', 'lon', 'long'],
  coordinates: ['coordinates', 'koordinat', 'koordinatlar', 'latlng', 'latlong', 'enlemboylam'],
};
export type ColumnKey = keyof typeof COLUMN_NAMES;

export interface Header extends TableRow {
  /** For each column, the indexes of the cells that have its highest-priority name. */
  columnIndexes: Record<ColumnKey, number[]>;
}

/** Ignores case, diacritics, punctuation and a note in brackets, as in `Enlem (WGS84)`. */
function normalizeColumnName(cell: string): string {
  const [name = ''] = cell.split(/[([]/, 1);
  return normalizeSearchText(name).replaceAll(' ', '');
}

function parseHeader(row: TableRow): Header {
  const cellNames = row.cells.map(normalizeColumnName);
  const columnIndexes = mapValues(COLUMN_NAMES, (names) => {
    const name = names.find((candidate) => cellNames.includes(candidate));
    return cellNames.flatMap((cellName, index) => (cellName === name ? [index] : []));
  });
  // Separate latitude and longitude columns take precedence over a combined one.
  if (columnIndexes.lat.length > 0 || columnIndexes.lng.length > 0) columnIndexes.coordinates = [];
  return { ...row, columnIndexes };
}

/** Returns the number of recognised columns, or 0 without a header. */
export function countColumns(header: Header | undefined): number {
  return Object.values(header?.columnIndexes ?? {}).filter((indexes) => indexes.length > 0).length;
}

/** Returns the first of the rows that name the most columns. */
export function findHeader(rows: TableRow[]): Header | undefined {
  const candidates = rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .filter((row) => row.cells.length <= MAX_HEADER_CELL_COUNT);
  const header = maxBy(candidates.map(parseHeader), countColumns);
  return countColumns(header) > 0 ? header : undefined;
}

/** Returns a header that has each required column exactly once, or refuses. */
export function requireHeader(rows: TableRow[]): Header {
  const header = findHeader(rows);
  if (!header) throw new RefusalError('import_header_missing', 'no row contains a column name');

  const hasCombinedColumn = header.columnIndexes.coordinates.length > 0;
  const positionKeys: ColumnKey[] = hasCombinedColumn ? ['coordinates'] : ['lat', 'lng'];
  for (const column of ['title', 'address', ...positionKeys] satisfies ColumnKey[]) {
    const matchCount = header.columnIndexes[column].length;
    if (matchCount === 1) continue;
    throw new RefusalError(
      matchCount === 0 ? 'import_column_missing' : 'import_column_ambiguous',
      `header row ${header.rowNumber} must have 1 ${column} column, has ${matchCount}`,
      { column, rowNumber: header.rowNumber },
    );
  }
  return header;
}

export function listIgnoredHeaders({ cells, columnIndexes }: Header): string[] {
  const usedIndexes = Object.values(columnIndexes).flat();
  return cells.filter((cell, index) => cell !== '' && !usedIndexes.includes(index));
}
