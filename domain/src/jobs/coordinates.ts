import type { Coordinates } from '../geometry';
import { latitudeSchema, longitudeSchema } from '../model';
import type { ParseResult } from '../parseResult';

type CoordinatesFailure = 'empty' | 'invalid_format' | 'out_of_range';

const MAX_TEXT_LENGTH = 100;

/** English and Turkish initials: kuzey, güney, doğu, batı. */
const HEMISPHERE_SIGNS: Record<keyof Coordinates, Record<string, number>> = {
  lat: { N: 1, K: 1, S: -1, G: -1 },
  lng: { E: 1, D: 1, W: -1, B: -1 },
};
const ARITHMETIC_SIGNS: Record<string, number> = { '': 1, '+': 1, '-': -1, '−': -1 };

/** Captures a sign or hemisphere before the magnitude, the magnitude, and a hemisphere after it. */
const SIGNED_PATTERN = /^([-−+A-Z]?)\s*(.*?)\s*([A-Z]?)$/;
const DECIMAL_PATTERN = /^(\d+(?:[.,]\d+)?(?:E[-+]?\d+)?)\s*[°º]?$/;
const SEXAGESIMAL_PATTERN =
  /^(\d+)[°º]\s*([0-5]?\d(?:[.,]\d+)?)['′’]\s*(?:([0-5]?\d(?:[.,]\d+)?)(?:["″”]|''))?$/;

function parseMagnitude(text: string): number | null {
  const match = DECIMAL_PATTERN.exec(text) ?? SEXAGESIMAL_PATTERN.exec(text);
  if (!match) return null;
  const [degrees = 0, minutes = 0, seconds = 0] = match
    .slice(1)
    .map((part = '0') => Number(part.replace(',', '.')));
  return degrees + minutes / 60 + seconds / 3600;
}

/** Parses `40.98412`, `40,98412° K` or `40°59'02.8"N`. It does not check the range. */
export function parseDegrees(text: string, axis: keyof Coordinates): number | null {
  if (text.length > MAX_TEXT_LENGTH) return null;
  const [, prefix = '', magnitudeText = '', suffix = ''] =
    SIGNED_PATTERN.exec(text.trim().toUpperCase()) ?? [];
  const sign = ARITHMETIC_SIGNS[prefix + suffix] ?? HEMISPHERE_SIGNS[axis][prefix + suffix];
  const magnitude = parseMagnitude(magnitudeText);
  return sign === undefined || magnitude === null ? null : sign * magnitude;
}

export function isInCoordinateRange({ lat, lng }: Coordinates): boolean {
  return latitudeSchema.safeParse(lat).success && longitudeSchema.safeParse(lng).success;
}

/** A comma can separate the pair or the decimals, so each separator is tried as the boundary. */
function listInterpretations(text: string): Coordinates[] {
  return [...text.matchAll(/[\s,;/]+/g)].flatMap((separator) => {
    const lat = parseDegrees(text.slice(0, separator.index), 'lat');
    const lng = parseDegrees(text.slice(separator.index + separator[0].length), 'lng');
    return lat === null || lng === null ? [] : [{ lat, lng }];
  });
}

/** Parses a latitude followed by a longitude, as map apps copy them. */
export function parseCoordinates(text: string): ParseResult<Coordinates, CoordinatesFailure> {
  const pairText = text.replace(/[()[\]]/g, ' ').trim();
  if (pairText === '') return { ok: false, reason: 'empty' };

  const isSingleNumber = parseDegrees(pairText, 'lat') !== null;
  if (isSingleNumber || pairText.length > MAX_TEXT_LENGTH) {
    return { ok: false, reason: 'invalid_format' };
  }
  const [coordinates, ...alternatives] = listInterpretations(pairText);
  if (!coordinates || alternatives.length > 0) return { ok: false, reason: 'invalid_format' };
  return isInCoordinateRange(coordinates)
    ? { ok: true, value: coordinates }
    : { ok: false, reason: 'out_of_range' };
}
