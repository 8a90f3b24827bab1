import {
  calculateBearingDegrees,
  calculateDistanceM,
  type Coordinates,
  type Site,
  toRadians,
} from '@orada/domain';

export const SITE_PIN_HEIGHT = 36;
/** The horizontal padding keeps the dot clear of the north mark in the top left corner. */
const PADDING = { x: 36, y: 14 };
/** Room around the dot for its label. */
const DOT_MARGIN = 28;
const LABEL_OFFSET = 24;
/** The smallest circle that still contains the pin. */
const MIN_CIRCLE_RADIUS = 42;
const MIN_HALO_RADIUS = 14;
/** The radius label sits on the circle, this far below the horizontal. */
const RADIUS_LABEL_ANGLE = toRadians(30);

export interface Point {
  x: number;
  y: number;
}

export interface ProximityInput {
  site: Site;
  position: (Coordinates & { accuracyM: number | null }) | null;
  width: number;
  height: number;
}

/** In the units of `width` and `height`, with north at the top. A label's point is its centre. */
export interface ProximityLayout {
  /** The centre of the permitted circle and the tip of the pin. */
  center: Point;
  radius: number;
  /** Decorative rings around the permitted circle, which fill the frame. */
  ringRadii: number[];
  radiusLabel: Point;
  dot: (Point & { haloRadius: number; label: Point }) | null;
}

/** Returns a point below the dot, or above it where the pin or the line would be in the way. */
function getDotLabelPoint(dot: Point, center: Point): Point {
  const isNorthOfSite = center.y - dot.y > SITE_PIN_HEIGHT / 2;
  const y = isNorthOfSite
    ? Math.min(dot.y - LABEL_OFFSET, center.y - SITE_PIN_HEIGHT - LABEL_OFFSET / 2)
    : Math.max(dot.y, center.y) + LABEL_OFFSET;
  return { x: dot.x, y };
}

function listRingRadii(radius: number, maxRadius: number): number[] {
  const spacing = Math.max(radius / 2, DOT_MARGIN);
  const ringCount = Math.floor((maxRadius - radius) / spacing);
  return Array.from({ length: ringCount }, (_, index) => radius + (index + 1) * spacing);
}

/**
 * Fits the permitted circle and the position into the frame. The bearing is always true. The
 * distance is to scale until the circle would become too small, and is shortened beyond that.
 */
export function calculateProximityLayout(input: ProximityInput): ProximityLayout {
  const { site, position, width, height } = input;
  const bearing = toRadians(calculateBearingDegrees(site, position ?? site));
  const direction = { x: Math.sin(bearing), y: -Math.cos(bearing) };
  const distanceRatio = calculateDistanceM(site, position ?? site) / site.radiusM;
  const axes = [
    { length: width - 2 * PADDING.x, projection: Math.abs(direction.x) },
    { length: height - 2 * PADDING.y, projection: Math.abs(direction.y) },
  ];

  const fittingRadii = axes.map(({ length, projection }) =>
    Math.min(length / 2, (length - DOT_MARGIN) / (1 + distanceRatio * projection)),
  );
  const radius = Math.max(MIN_CIRCLE_RADIUS, Math.min(...fittingRadii));
  const dotDistance = Math.min(
    distanceRatio * radius,
    ...axes.map(({ length, projection }) => (length - DOT_MARGIN - radius) / projection),
  );

  /** Returns the offset that centres the circle and the dot together on one axis. */
  function getCenterOffset(component: number): number {
    const overflow = Math.max(0, Math.abs(component) * dotDistance + DOT_MARGIN - radius);
    return (-Math.sign(component) * overflow) / 2;
  }
  const center = {
    x: width / 2 + getCenterOffset(direction.x),
    y: height / 2 + getCenterOffset(direction.y),
  };
  const dot = { x: center.x + direction.x * dotDistance, y: center.y + direction.y * dotDistance };
  const scaledAccuracy = ((position?.accuracyM || 0) / site.radiusM) * radius;
  const radiusLabelSide = direction.x > 0 ? -1 : 1;

  return {
    center,
    radius,
    ringRadii: listRingRadii(radius, width),
    radiusLabel: {
      x: center.x + radiusLabelSide * radius * Math.cos(RADIUS_LABEL_ANGLE),
      y: center.y + radius * Math.sin(RADIUS_LABEL_ANGLE),
    },
    dot: position && {
      ...dot,
      haloRadius: Math.min(Math.max(scaledAccuracy, MIN_HALO_RADIUS), width),
      label: getDotLabelPoint(dot, center),
    },
  };
}
