import { type PointerEvent, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';

import type { MapViewProps } from '../../../../app/src/types/adapters';
import { drawMap, isRegionalScale, MAP_PALETTES } from './drawMap';
import { loadCountryOutlines } from './loadCountryOutlines';
import { type Point, projectCoordinates, projectDistance, unprojectPoint } from './projection';

/** `viewRadiusM` as a fraction of the map's shorter side, before any zoom gesture. */
const RADIUS_FRACTION = 0.38;
const UNITS_PER_PIXEL_RANGE = { min: 0.5, max: 4_000 };
const WHEEL_DELTA_PER_DOUBLING = 200;

interface Drag {
  startPixel: Point;
  center: Point;
}

export function BrowserMapView({
  center,
  radiusM,
  viewRadiusM = radiusM,
  onCenterChange,
}: MapViewProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const palette = useColorScheme() === 'dark' ? MAP_PALETTES.dark : MAP_PALETTES.light;
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [countryOutlines, setCountryOutlines] = useState<Point[][] | null>(null);
  const [drag, setDrag] = useState<Drag | null>(null);
  const [zoom, setZoom] = useState<{ viewRadiusM: number; unitsPerPixel: number } | null>(null);

  const isInteractive = onCenterChange !== undefined;
  const hasSize = width > 0 && height > 0;
  const radius = projectDistance(radiusM, center.lat);
  const fittedUnitsPerPixel =
    projectDistance(viewRadiusM, center.lat) / (RADIUS_FRACTION * Math.min(width, height));
  const unitsPerPixel =
    zoom?.viewRadiusM === viewRadiusM ? zoom.unitsPerPixel : fittedUnitsPerPixel;
  const needsOutlines = hasSize && isRegionalScale(unitsPerPixel) && !countryOutlines;

  useEffect(() => {
    if (needsOutlines) loadCountryOutlines().then(setCountryOutlines, reportError);
  }, [needsOutlines]);

  useLayoutEffect(() => {
    const context = canvasRef.current?.getContext('2d');
    if (!context || !hasSize) return;
    const viewport = {
      center: drag?.center ?? projectCoordinates(center),
      unitsPerPixel,
      widthPx: width,
      heightPx: height,
    };
    context.setTransform(devicePixelRatio, 0, 0, devicePixelRatio, 0, 0);
    drawMap(context, { viewport, radiusPx: radius / unitsPerPixel, palette, countryOutlines });
  });

  // React's wheel listener is passive, so it cannot keep the screen from scrolling.
  useEffect(() => {
    const canvas = canvasRef.current;
    if (!canvas || !isInteractive) return;
    function handleWheel(event: WheelEvent) {
      event.preventDefault();
      const { min, max } = UNITS_PER_PIXEL_RANGE;
      const requested = unitsPerPixel * 2 ** (event.deltaY / WHEEL_DELTA_PER_DOUBLING);
      setZoom({ viewRadiusM, unitsPerPixel: Math.min(max, Math.max(min, requested)) });
    }
    canvas.addEventListener('wheel', handleWheel, { passive: false });
    return () => canvas.removeEventListener('wheel', handleWheel);
  }, [isInteractive, viewRadiusM, unitsPerPixel]);

  function startDrag(event: PointerEvent) {
    event.currentTarget.setPointerCapture(event.pointerId);
    const startPixel = { x: event.clientX, y: event.clientY };
    setDrag({ startPixel, center: projectCoordinates(center) });
  }

  function getDraggedCenter({ startPixel }: Drag, event: PointerEvent): Point {
    const { x, y } = projectCoordinates(center);
    return {
      x: x - (event.clientX - startPixel.x) * unitsPerPixel,
      y: y - (event.clientY - startPixel.y) * unitsPerPixel,
    };
  }

  function finishDrag(event: PointerEvent) {
    if (drag) onCenterChange?.(unprojectPoint(getDraggedCenter(drag, event)));
    setDrag(null);
  }

  return (
    <View style={StyleSheet.absoluteFill} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      <canvas
        ref={canvasRef}
        data-testid="map"
        data-loading={!hasSize || needsOutlines}
        width={width * devicePixelRatio}
        height={height * devicePixelRatio}
        style={isInteractive ? interactiveCanvasStyle : canvasStyle}
        onPointerDown={isInteractive ? startDrag : undefined}
        onPointerMove={(event) =>
          drag && setDrag({ ...drag, center: getDraggedCenter(drag, event) })
        }
        onPointerUp={finishDrag}
        onPointerCancel={() => setDrag(null)}
      />
    </View>
  );
}

const canvasStyle = { width: '100%', height: '100%' };
const interactiveCanvasStyle = { ...canvasStyle, cursor: 'grab', touchAction: 'none' };
