import { calculateBearingDegrees, calculateDestination, calculateDistanceM } from './geometry';

const MODA = { lat: 40.98412, lng: 29.02631 };

test('the distance from a point to itself is zero', () => {
  expect(calculateDistanceM(MODA, MODA)).toBe(0);
});

test('one degree of latitude is 111,195 m', () => {
  expect(calculateDistanceM({ lat: 40, lng: 29 }, { lat: 41, lng: 29 })).toBeCloseTo(111_195, 0);
});

test('antipodal points are half a circumference apart', () => {
  const antipode = { lat: -MODA.lat, lng: MODA.lng - 180 };
  expect(calculateDistanceM(MODA, antipode)).toBeCloseTo(20_015_114, -1);
});

test('a destination lies at the requested distance', () => {
  expect(calculateDistanceM(MODA, calculateDestination(MODA, 450, 225))).toBeCloseTo(450, 3);
});

test.each([45, 90, 180, 315])('a destination lies at the requested bearing of %d°', (bearing) => {
  const destination = calculateDestination(MODA, 450, bearing);
  expect(calculateBearingDegrees(MODA, destination)).toBeCloseTo(bearing, 3);
});
