import type { JobType } from './catalogues';
import {
  calculateDistanceM,
  type Coordinates,
  EARTH_RADIUS_M,
  toDegrees,
  toRadians,
} from './geometry';
import type { Inspector } from './model';

/** Stored match keys depend on this size: changing it requires rewriting every `matchKeys`. */
const CELL_SIZE_DEGREES = 0.25;
const COLUMN_COUNT = 360 / CELL_SIZE_DEGREES;
/** Absorbs floating-point error for a circle that just touches a cell. */
const MARGIN_M = 1;

type WorkArea = Pick<Inspector, 'status' | 'types' | 'homeLat' | 'homeLng' | 'radiusKm'>;

function getCellIndex(degrees: number): number {
  return Math.floor(degrees / CELL_SIZE_DEGREES);
}

function formatMatchKey(type: JobType, row: number, column: number): string {
  return `${type}:${row}:${(column + COLUMN_COUNT) % COLUMN_COUNT}`;
}

function clampToCell(degrees: number, cellIndex: number): number {
  const cellStart = cellIndex * CELL_SIZE_DEGREES;
  return Math.min(Math.max(degrees, cellStart), cellStart + CELL_SIZE_DEGREES);
}

function calculateDistanceToCellM(point: Coordinates, row: number, column: number): number {
  const lng = clampToCell(point.lng, column);
  // On a sphere, the nearest point of another meridian is closer to the pole than `point`.
  const nearestLat = toDegrees(
    Math.atan2(Math.tan(toRadians(point.lat)), Math.cos(toRadians(lng - point.lng))),
  );
  return calculateDistanceM(point, { lat: clampToCell(nearestLat, row), lng });
}

/** Returns the one key that every inspector who can match `job` has in `matchKeys`. */
export function getJobMatchKey(job: Coordinates & { type: JobType }): string {
  return formatMatchKey(job.type, getCellIndex(job.lat), getCellIndex(job.lng));
}

/** Returns a key per job type for each grid cell that an approved inspector's circle touches. */
export function createMatchKeys({ status, types, homeLat, homeLng, radiusKm }: WorkArea): string[] {
  if (status !== 'approved') return [];
  const home = { lat: homeLat, lng: homeLng };
  const radiusM = radiusKm * 1000 + MARGIN_M;
  const angle = radiusM / EARTH_RADIUS_M;
  const latSpan = toDegrees(angle);
  const containsPole = Math.abs(homeLat) + latSpan >= 90;
  const lngSpan = containsPole
    ? 180
    : toDegrees(Math.asin(Math.min(1, Math.sin(angle) / Math.cos(toRadians(homeLat)))));
  const firstRow = getCellIndex(Math.max(-90, homeLat - latSpan));
  const lastRow = getCellIndex(Math.min(90, homeLat + latSpan));
  const lastColumn = getCellIndex(homeLng + lngSpan);

  const keys: string[] = [];
  for (let row = firstRow; row <= lastRow; row++) {
    for (let column = getCellIndex(homeLng - lngSpan); column <= lastColumn; column++) {
      if (calculateDistanceToCellM(home, row, column) <= radiusM) {
        keys.push(...types.map((type) => formatMatchKey(type, row, column)));
      }
    }
  }
  return keys;
}
