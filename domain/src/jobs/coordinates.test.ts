import { parseCoordinates } from './coordinates';

test.each([
  '40.98412, 29.02631',
  '40.98412,29.02631',
  '40.98412\t29.02631',
  ' (40.98412, 29.02631)\n',
  '40,98412, 29,02631',
  '40,98412,29,02631',
  '40,98412; 29,02631',
  '40.98412° N, 29.02631° E',
  '40,98412° K 29,02631° D',
  'N 40.98412 E 29.02631',
])('%j is the same point', (text) => {
  expect(parseCoordinates(text)).toEqual({ ok: true, value: { lat: 40.98412, lng: 29.02631 } });
});

test('degrees, minutes and seconds are converted to degrees', () => {
  expect(parseCoordinates(`40°59'02.8"N 29°01'34.7"E`)).toEqual({
    ok: true,
    value: { lat: expect.closeTo(40.98411, 4), lng: expect.closeTo(29.02631, 4) },
  });
});

test.each(['-33.9, -70.6', '33.9 S, 70.6 W'])('%j is south and west', (text) => {
  expect(parseCoordinates(text)).toEqual({ ok: true, value: { lat: -33.9, lng: -70.6 } });
});

test.each([
  [' ', 'empty'],
  ['40.98412', 'invalid_format'],
  ['40,98', 'invalid_format'],
  ['40,98,29', 'invalid_format'],
  ['29.02631 E, 40.98412 N', 'invalid_format'],
  ['Moda Cd. 42', 'invalid_format'],
  ['91, 29', 'out_of_range'],
  ['4098412, 2902631', 'out_of_range'],
])('%j fails with %s', (text, reason) => {
  expect(parseCoordinates(text)).toEqual({ ok: false, reason });
});
