import { calculateDestination, toDegrees } from '@orada/domain';

import { MODA } from '../../../../dev/seed/builders';
import { calculateProximityLayout } from './proximityLayout';

const site = { ...MODA, radiusM: 200 };
const BEARINGS = Array.from({ length: 24 }, (_, index) => index * 15);
const REGULAR_FRAME = { width: 358, height: 216 };
const SMALL_FRAME = { width: 288, height: 145 };

function calculateLayout(distanceM: number, bearingDegrees: number, frame = REGULAR_FRAME) {
  const position = { ...calculateDestination(site, distanceM, bearingDegrees), accuracyM: 30 };
  const { center, radius, dot } = calculateProximityLayout({ site, position, ...frame });
  const offset = { east: dot!.x - center.x, north: center.y - dot!.y };
  return { dot: dot!, offset, distanceInRadii: Math.hypot(offset.east, offset.north) / radius };
}

it.each([80, 450])('draws a distance of %d m to scale', (distanceM) => {
  expect(calculateLayout(distanceM, 225).distanceInRadii).toBeCloseTo(distanceM / site.radiusM);
});

it('keeps the true bearing of a position that is too far to draw to scale', () => {
  const { offset } = calculateLayout(500_000, 110);
  expect(toDegrees(Math.atan2(offset.east, offset.north))).toBeCloseTo(110);
});

describe.each([REGULAR_FRAME, SMALL_FRAME])('in a frame of %o', (frame) => {
  it.each([201, 5_000, 500_000])('draws a position at %d m outside the circle', (distanceM) => {
    const ratios = BEARINGS.map(
      (bearing) => calculateLayout(distanceM, bearing, frame).distanceInRadii,
    );
    expect(Math.min(...ratios)).toBeGreaterThan(1);
  });

  it.each([0, 80, 200, 450, 5_000, 500_000])(
    'keeps the label at %d m in the frame',
    (distanceM) => {
      const margins = BEARINGS.flatMap((bearing) => {
        const { x, y } = calculateLayout(distanceM, bearing, frame).dot.label;
        return [x, y, frame.width - x, frame.height - y];
      });
      expect(Math.min(...margins)).toBeGreaterThanOrEqual(10);
    },
  );
});
