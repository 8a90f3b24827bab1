import type { Formatters } from './formatters';

/** Beyond this multiple of its limit, a value in kilometres cannot be mistaken for the limit. */
const MAX_LIMIT_MULTIPLE_IN_METRES = 10;

/** `450 m` or `12.5 km`. A value above the integer `limitM` is never rounded down to it. */
export function formatMeasurement(formatters: Formatters, valueM: number, limitM: number): string {
  if (valueM > limitM * MAX_LIMIT_MULTIPLE_IN_METRES) return formatters.formatDistance(valueM);
  return formatters.formatMetres(valueM > limitM ? Math.max(valueM, limitM + 1) : valueM);
}
