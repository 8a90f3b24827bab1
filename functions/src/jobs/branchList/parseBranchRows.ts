import {
  type Branch,
  branchSchema,
  type Coordinates,
  type ImportPreview,
  type ImportRowWarning,
  type InvalidImportRow,
  isInCoordinateRange,
  isInTurkiye,
  LIMITS,
  parseCoordinates,
  parseDegrees,
} from '@orada/domain';
import { mapValues, round } from 'es-toolkit';

import { getBranchKey } from '../getBranchKey';
import type { ColumnKey, Header } from './header';
import type { TableRow } from './table';

/** About 1 cm. It removes the floating-point noise in which .xlsx and CSV values differ. */
const STORED_DECIMAL_COUNT = 7;
/** About 1 km. A spreadsheet exports the decimals that a cell shows, not those that it holds. */
const IMPRECISE_DECIMAL_COUNT = 2;

type RowTexts = Record<ColumnKey, string>;
type RowFailure = Pick<InvalidImportRow, 'error'> & { value?: string | number };
type ParsedRows = Pick<ImportPreview, 'validRows' | 'invalidRows'>;

function readCoordinates(texts: RowTexts): Coordinates | null {
  if (texts.coordinates !== '') {
    const result = parseCoordinates(texts.coordinates);
    return result.ok ? result.value : null;
  }
  const lat = parseDegrees(texts.lat, 'lat');
  const lng = parseDegrees(texts.lng, 'lng');
  return lat !== null && lng !== null && isInCoordinateRange({ lat, lng }) ? { lat, lng } : null;
}

function parseBranch(texts: RowTexts): Branch | RowFailure {
  const { title, address } = texts;
  if (title === '') return { error: 'title_missing' };
  if (!branchSchema.shape.title.safeParse(title).success) {
    return { error: 'title_too_long', value: LIMITS.nameLength };
  }
  if (address === '') return { error: 'address_missing' };
  if (!branchSchema.shape.address.safeParse(address).success) {
    return { error: 'address_too_long', value: LIMITS.addressLength };
  }
  if (texts.coordinates === '' && (texts.lat === '' || texts.lng === '')) {
    return { error: 'coordinates_missing' };
  }

  const value = texts.coordinates || `${texts.lat} / ${texts.lng}`;
  const coordinates = readCoordinates(texts);
  if (!coordinates) return { error: 'coordinates_invalid', value };
  const { lat, lng } = mapValues(coordinates, (degrees) => round(degrees, STORED_DECIMAL_COUNT));
  if (!isInTurkiye({ lat, lng }) && isInTurkiye({ lat: lng, lng: lat })) {
    return { error: 'coordinates_swapped', value };
  }
  return { title, address, lat, lng };
}

function getWarning({ lat, lng }: Coordinates): ImportRowWarning | null {
  if (!isInTurkiye({ lat, lng })) return 'outside_turkiye';
  const isImprecise = [lat, lng].every((value) => value === round(value, IMPRECISE_DECIMAL_COUNT));
  return isImprecise ? 'coordinates_imprecise' : null;
}

/** Every row of `rows` appears in exactly one of the two returned lists. */
export function parseBranchRows(header: Header, rows: TableRow[]): ParsedRows {
  const parsedRows: ParsedRows = { validRows: [], invalidRows: [] };
  const rowNumbersByKey = new Map<string, number>();

  function parseRow({ rowNumber, cells }: TableRow, texts: RowTexts): Branch | RowFailure {
    // An unquoted delimiter inside a value shifts the following cells into the wrong columns.
    if (cells.slice(header.cells.length).some(Boolean)) return { error: 'extra_cells' };
    const result = parseBranch(texts);
    if ('error' in result) return result;
    const firstRowNumber = rowNumbersByKey.get(getBranchKey(result));
    if (firstRowNumber) return { error: 'duplicate_row', value: firstRowNumber };
    rowNumbersByKey.set(getBranchKey(result), rowNumber);
    return result;
  }

  for (const row of rows) {
    const { rowNumber, cells } = row;
    const texts = mapValues(header.columnIndexes, ([index = -1]) => cells[index] ?? '');
    const result = parseRow(row, texts);
    if ('error' in result) {
      parsedRows.invalidRows.push({
        rowNumber,
        title: texts.title.slice(0, LIMITS.nameLength),
        error: result.error,
        value: String(result.value ?? '').slice(0, LIMITS.nameLength),
      });
    } else {
      parsedRows.validRows.push({ rowNumber, branch: result, warning: getWarning(result) });
    }
  }
  return parsedRows;
}
