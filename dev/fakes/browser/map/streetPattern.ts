import type { Point, Viewport } from './projection';

// The streets are invented: a warped grid that depends only on the position and the zoom level.

const MIN_BLOCK_SIZE = 140;
const MIN_BLOCK_SIZE_PX = 22;
const BLOCKS_PER_AVENUE = 6;
const BLOCKS_PER_STREAM = 17;
const PARK_PROBABILITY = 0.06;
const STREET_PROBABILITY = 0.82;

export type StreetPattern = Record<'parks' | 'streams' | 'streets' | 'avenues', Point[][]>;

/** Returns a deterministic value in [0, 1). */
function hashCell(column: number, row: number, seed: number): number {
  const value = Math.sin(column * 12.9898 + row * 78.233 + seed * 37.719) * 43_758.5453;
  return value - Math.floor(value);
}

export function createStreetPattern(viewport: Viewport): StreetPattern {
  const { center, unitsPerPixel, widthPx, heightPx } = viewport;
  const level = Math.ceil(Math.log2((MIN_BLOCK_SIZE_PX * unitsPerPixel) / MIN_BLOCK_SIZE));
  const blockSize = MIN_BLOCK_SIZE * 2 ** Math.max(0, level);
  const pattern: StreetPattern = { parks: [], streams: [], streets: [], avenues: [] };

  function getCorner(column: number, row: number): Point {
    const x = column + 0.4 * hashCell(column, 0, 0);
    const y = row + 0.4 * hashCell(0, row, 0);
    return {
      x: (x + 2.2 * Math.sin(y / 7)) * blockSize,
      y: (y + 1.8 * Math.sin(x / 5)) * blockSize,
    };
  }

  function getStreamPoint(column: number, row: number): Point {
    const x = column + 1.6 * Math.sin(row / 2.3) + 0.4 * Math.sin(row * 1.1);
    return { x: x * blockSize, y: row * blockSize };
  }

  function listVisibleIndexes(middle: number, lengthPx: number): number[] {
    const warpMargin = 4;
    const reach = Math.ceil((lengthPx * unitsPerPixel) / 2 / blockSize) + warpMargin;
    const firstIndex = Math.round(middle / blockSize) - reach;
    return Array.from({ length: 2 * reach }, (_, index) => firstIndex + index);
  }

  for (const column of listVisibleIndexes(center.x, widthPx)) {
    for (const row of listVisibleIndexes(center.y, heightPx)) {
      const corner = getCorner(column, row);
      const east = getCorner(column + 1, row);
      const south = getCorner(column, row + 1);

      if (row % BLOCKS_PER_AVENUE === 0) pattern.avenues.push([corner, east]);
      else if (hashCell(column, row, 1) < STREET_PROBABILITY) pattern.streets.push([corner, east]);

      if (column % BLOCKS_PER_AVENUE === 0) pattern.avenues.push([corner, south]);
      else if (hashCell(column, row, 2) < STREET_PROBABILITY) pattern.streets.push([corner, south]);

      if (hashCell(column, row, 3) < PARK_PROBABILITY) {
        pattern.parks.push([corner, east, getCorner(column + 1, row + 1), south]);
      }
      if (column % BLOCKS_PER_STREAM === 0) {
        const steps = [0, 0.25, 0.5, 0.75, 1];
        pattern.streams.push(steps.map((step) => getStreamPoint(column, row + step)));
      }
    }
  }
  return pattern;
}
