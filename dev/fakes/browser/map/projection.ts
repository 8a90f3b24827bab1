import { type Coordinates, EARTH_RADIUS_M, toDegrees, toRadians } from '@orada/domain';

/** A point in Mercator units. `y` increases southwards, as on a canvas. */
export interface Point {
  x: number;
  y: number;
}

export interface Viewport {
  center: Point;
  unitsPerPixel: number;
  widthPx: number;
  heightPx: number;
}

export function projectCoordinates({ lat, lng }: Coordinates): Point {
  return {
    x: EARTH_RADIUS_M * toRadians(lng),
    y: -EARTH_RADIUS_M * Math.asinh(Math.tan(toRadians(lat))),
  };
}

export function unprojectPoint({ x, y }: Point): Coordinates {
  return {
    lat: toDegrees(Math.atan(Math.sinh(-y / EARTH_RADIUS_M))),
    lng: toDegrees(x / EARTH_RADIUS_M),
  };
}

export function projectDistance(distanceM: number, lat: number): number {
  return distanceM / Math.cos(toRadians(lat));
}

export function toPixel({ x, y }: Point, viewport: Viewport): Point {
  return {
    x: (x - viewport.center.x) / viewport.unitsPerPixel + viewport.widthPx / 2,
    y: (y - viewport.center.y) / viewport.unitsPerPixel + viewport.heightPx / 2,
  };
}

export function createPixelPath(polylines: Point[][], viewport: Viewport): Path2D {
  const path = new Path2D();
  for (const polyline of polylines) {
    polyline.forEach((point, index) => {
      const { x, y } = toPixel(point, viewport);
      if (index === 0) path.moveTo(x, y);
      else path.lineTo(x, y);
    });
  }
  return path;
}
