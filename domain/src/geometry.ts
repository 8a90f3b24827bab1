export interface Coordinates {
  lat: number;
  lng: number;
}

/** Mean radius of the Earth (IUGG). */
export const EARTH_RADIUS_M = 6_371_008.8;

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** Returns the great-circle distance in metres, by the haversine formula. */
export function calculateDistanceM(from: Coordinates, to: Coordinates): number {
  const latTerm = Math.sin(toRadians(to.lat - from.lat) / 2) ** 2;
  const lngTerm = Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  const haversine = latTerm + Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * lngTerm;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns the initial bearing in degrees clockwise from north, in [0, 360). */
export function calculateBearingDegrees(from: Coordinates, to: Coordinates): number {
  const fromLat = toRadians(from.lat);
  const toLat = toRadians(to.lat);
  const lngDelta = toRadians(to.lng - from.lng);
  const east = Math.sin(lngDelta) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lngDelta);
  return (toDegrees(Math.atan2(east, north)) + 360) % 360;
}

/** Returns the point `distanceM` from `origin` along the great circle at `bearingDegrees`. */
export function calculateDestination(
  origin: Coordinates,
  distanceM: number,
  bearingDegrees: number,
): Coordinates {
  const angle = distanceM / EARTH_RADIUS_M;
  const bearing = toRadians(bearingDegrees);
  const originLat = toRadians(origin.lat);
  const lat = Math.asin(
    Math.sin(originLat) * Math.cos(angle) +
      Math.cos(originLat) * Math.sin(angle) * Math.cos(bearing),
  );
  const lngDelta = Math.atan2(
    Math.sin(bearing) * Math.sin(angle) * Math.cos(originLat),
    Math.cos(angle) - Math.sin(originLat) * Math.sin(lat),
  );
  return { lat: toDegrees(lat), lng: origin.lng + toDegrees(lngDelta) };
}
