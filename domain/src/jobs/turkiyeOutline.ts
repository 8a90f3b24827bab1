import type { Coordinates } from '../geometry';

/** Vertices as [lat, lng], clockwise from Thrace. The outline runs slightly outside the border. */
const OUTLINE: [lat: number, lng: number][] = [
  [42.0, 26.2],
  [42.25, 27.3],
  [42.25, 35.2],
  [41.6, 41.5],
  [41.7, 42.8],
  [41.2, 43.65],
  [40.7, 43.85],
  [40.2, 43.85],
  [40.1, 44.5],
  [39.7, 44.95],
  [38.4, 44.6],
  [37.1, 44.95],
  [36.85, 44.3],
  [37.15, 43.0],
  [36.95, 42.3],
  [36.95, 41.0],
  [36.55, 39.2],
  [36.7, 38.2],
  [36.45, 36.9],
  [36.1, 36.75],
  [35.7, 36.1],
  [35.9, 32.8],
  [36.0, 29.5],
  [36.55, 27.25],
  [37.7, 26.9],
  [38.25, 26.1],
  [39.4, 25.95],
  [40.1, 25.55],
  [40.8, 25.9],
];

/** Approximate, by ray casting: points up to about 30 km beyond the border count as inside. */
export function isInTurkiye({ lat, lng }: Coordinates): boolean {
  const crossedEdges = OUTLINE.filter(([startLat, startLng], index) => {
    const [endLat, endLng] = OUTLINE.at(index - 1) ?? [startLat, startLng];
    const spansLatitude = Math.min(startLat, endLat) <= lat && lat < Math.max(startLat, endLat);
    const fraction = (lat - startLat) / (endLat - startLat);
    return spansLatitude && lng < startLng + fraction * (endLng - startLng);
  });
  return crossedEdges.length % 2 === 1;
}
