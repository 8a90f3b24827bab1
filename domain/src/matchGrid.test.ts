import fc from 'fast-check';

import { buildInspector, buildJob } from '../../dev/seed/builders';
import { calculateDestination } from './geometry';
import { createMatchKeys, getJobMatchKey } from './matchGrid';
import { isMatch } from './offers';

const CELL_SIZE_DEGREES = 0.25;
const PROPERTY_OPTIONS = { seed: 20_270_109, numRuns: 150 };
const INSPECTOR = buildInspector();
const JOB = buildJob();

/** Uniform, unlike `fc.double`, which favours values near zero. */
function generateNumber(min, max) {
  return fc.integer({ min: 0, max: 1e9 }).map((step) => min + ((max - min) * step) / 1e9);
}

/** Anywhere in the range, on a cell border, or a fraction of a millimetre from one. */
function generateDegrees(min, max) {
  const border = fc.integer({ min: min / CELL_SIZE_DEGREES, max: max / CELL_SIZE_DEGREES });
  return fc.oneof(
    generateNumber(min, max),
    fc
      .tuple(border, fc.constantFrom(0, -1e-9, 1e-9))
      .map(([index, offset]) => Math.min(max, Math.max(min, index * CELL_SIZE_DEGREES + offset))),
  );
}

/** Most homes are about one radius from the job, where an index is most likely to miss. */
const homePlacement = fc.record({
  radiusKm: fc.oneof(fc.constantFrom(5, 100), fc.integer({ min: 5, max: 100 })),
  radiusFraction: fc.oneof(fc.constant(1), generateNumber(0.999, 1.001), generateNumber(0, 1.5)),
  bearing: fc.oneof(fc.constantFrom(0, 90, 180, 270), generateNumber(0, 360)),
  types: fc.subarray(['mystery', 'technical'], { minLength: 1 }),
});

function placeInspector(job, { radiusKm, radiusFraction, bearing, types }) {
  const home = calculateDestination(job, radiusKm * 1000 * radiusFraction, bearing);
  const homeLng = ((home.lng + 540) % 360) - 180;
  return { ...INSPECTOR, types, radiusKm, homeLat: home.lat, homeLng };
}

test.each([
  { area: 'in Türkiye', latRange: [35, 43], lngRange: [25, 45] },
  { area: 'at the equator and the prime meridian', latRange: [-1, 1], lngRange: [-1, 1] },
  { area: 'west of the antimeridian', latRange: [-70, 70], lngRange: [179, 180] },
  { area: 'east of the antimeridian', latRange: [-70, 70], lngRange: [-180, -179] },
])('the index finds exactly the matches of a full scan $area', ({ latRange, lngRange }) => {
  const site = fc.record({
    lat: generateDegrees(...latRange),
    lng: generateDegrees(...lngRange),
    type: fc.constantFrom('mystery', 'technical'),
  });
  const placements = fc.array(homePlacement, { minLength: 10, maxLength: 20 });
  const property = fc.property(site, placements, (jobFields, homes) => {
    const job = { ...JOB, ...jobFields };
    const inspectors = homes.map((placement) => placeInspector(job, placement));
    const candidates = inspectors.filter((inspector) =>
      createMatchKeys(inspector).includes(getJobMatchKey(job)),
    );
    expect(candidates.filter((inspector) => isMatch(job, inspector))).toEqual(
      inspectors.filter((inspector) => isMatch(job, inspector)),
    );
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('a circle inside one cell has one key per job type', () => {
  const inspector = { ...INSPECTOR, homeLat: 40.125, homeLng: 29.125, radiusKm: 5 };
  expect(createMatchKeys(inspector)).toEqual(['mystery:160:116', 'technical:160:116']);
});

test('a corner cell of the bounding box that the circle misses has no key', () => {
  const inspector = { ...INSPECTOR, homeLat: 40.125, homeLng: 29.125, radiusKm: 15 };
  const cornerKey = getJobMatchKey({ type: 'mystery', lat: 40.26, lng: 29.26 });
  expect(createMatchKeys(inspector)).not.toContain(cornerKey);
});

test.each(['pending', 'rejected', 'suspended'])('a %s inspector has no keys', (status) => {
  expect(createMatchKeys({ ...INSPECTOR, status })).toEqual([]);
});

test('a circle around a pole has a key for a job on the opposite meridian', () => {
  const inspector = { ...INSPECTOR, homeLat: 89.8, homeLng: 30, radiusKm: 100 };
  expect(
    createMatchKeys(inspector).includes(getJobMatchKey({ ...JOB, lat: 89.8, lng: -150 })),
  ).toBe(true);
});
