import { COLORS, FONT_FAMILIES } from '../../../../app/src/constants/theme';
import { CITY_LABELS } from './cityLabels';
import {
  createPixelPath,
  type Point,
  projectCoordinates,
  toPixel,
  type Viewport,
} from './projection';
import { createStreetPattern } from './streetPattern';

export const MAP_PALETTES = {
  light: {
    land: '#ECEAE1',
    water: '#BCDCE8',
    park: '#CFE4C6',
    street: '#FFFFFF',
    avenue: '#FFFFFF',
    border: '#A9C6D1',
    label: '#57534C',
    circle: COLORS.light.primary,
  },
  dark: {
    land: '#1F3138',
    water: '#0F2F42',
    park: '#1D4236',
    street: '#2F454D',
    avenue: '#41585F',
    border: '#35525F',
    label: '#B7C5C9',
    circle: COLORS.dark.primary,
  },
};

/** Below this scale the atlas, which is accurate to about 1 km, would put streets in the sea. */
const MIN_REGIONAL_UNITS_PER_PIXEL = 30;
const LABEL_SPACING_PX = { x: 64, y: 26 };

interface MapScene {
  viewport: Viewport;
  radiusPx: number;
  palette: typeof MAP_PALETTES.light;
  /** Null until the atlas has loaded. */
  countryOutlines: Point[][] | null;
}

export function isRegionalScale(unitsPerPixel: number): boolean {
  return unitsPerPixel >= MIN_REGIONAL_UNITS_PER_PIXEL;
}

export function drawMap(context: CanvasRenderingContext2D, scene: MapScene): void {
  const { viewport, radiusPx, palette, countryOutlines } = scene;
  const pattern = createStreetPattern(viewport);
  const centerPixel = toPixel(viewport.center, viewport);

  function fillBackground(color: string) {
    context.fillStyle = color;
    context.fillRect(0, 0, viewport.widthPx, viewport.heightPx);
  }

  function fillPolygons(polygons: Point[][], color: string) {
    context.fillStyle = color;
    context.fill(createPixelPath(polygons, viewport));
  }

  function strokeLines(polylines: Point[][], color: string, widthPx: number) {
    context.strokeStyle = color;
    context.lineWidth = widthPx;
    context.stroke(createPixelPath(polylines, viewport));
  }

  function drawNeighbourhood() {
    fillBackground(palette.land);
    fillPolygons(pattern.parks, palette.park);
    strokeLines(pattern.streets, palette.street, 2.5);
    strokeLines(pattern.streams, palette.park, 26);
    strokeLines(pattern.streams, palette.water, 13);
    strokeLines(pattern.avenues, palette.avenue, 7);
  }

  function drawRegion(outlines: Point[][]) {
    fillBackground(palette.water);
    fillPolygons(outlines, palette.land);
    context.save();
    context.clip(createPixelPath(outlines, viewport));
    fillPolygons(pattern.parks, palette.park);
    strokeLines(pattern.streets, palette.street, 0.75);
    strokeLines(pattern.avenues, palette.avenue, 2);
    context.restore();
    strokeLines(outlines, palette.border, 1);
  }

  function drawCityLabels() {
    // The app's pin covers the centre and the area above it.
    const occupiedPixels = [centerPixel, { x: centerPixel.x, y: centerPixel.y - 20 }];
    context.font = `11px ${FONT_FAMILIES.medium}`;
    context.textAlign = 'center';
    context.fillStyle = palette.label;
    context.strokeStyle = palette.land;
    context.lineWidth = 3;
    for (const city of CITY_LABELS) {
      const { x, y } = toPixel(projectCoordinates(city), viewport);
      const isOverlapping = occupiedPixels.some(
        (pixel) =>
          Math.abs(pixel.x - x) < LABEL_SPACING_PX.x && Math.abs(pixel.y - y) < LABEL_SPACING_PX.y,
      );
      const isNearEdge =
        Math.min(x, viewport.widthPx - x) < LABEL_SPACING_PX.x / 2 ||
        Math.min(y, viewport.heightPx - y) < LABEL_SPACING_PX.y / 2;
      if (isOverlapping || isNearEdge) continue;
      occupiedPixels.push({ x, y });
      context.strokeText(city.name, x, y);
      context.fillText(city.name, x, y);
    }
  }

  function drawRadiusCircle() {
    const circle = new Path2D();
    circle.arc(centerPixel.x, centerPixel.y, radiusPx, 0, 2 * Math.PI);
    context.fillStyle = `${palette.circle}22`;
    context.fill(circle);
    context.strokeStyle = palette.circle;
    context.lineWidth = 1.5;
    context.stroke(circle);
  }

  context.lineCap = 'round';
  context.lineJoin = 'round';
  if (!isRegionalScale(viewport.unitsPerPixel)) {
    drawNeighbourhood();
  } else if (countryOutlines) {
    drawRegion(countryOutlines);
    drawCityLabels();
  } else {
    fillBackground(palette.land);
  }
  drawRadiusCircle();
}
