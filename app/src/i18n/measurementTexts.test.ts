import { createFormatters } from './formatters';
import { formatMeasurement } from './measurementTexts';

const formatters = createFormatters('en', Date);

it.each([
  [80.2, 200, '80 m'],
  [199.6, 200, '200 m'],
  [200.4, 200, '201 m'],
  [1_020, 1_000, '1,020 m'],
  [15_000, 200, '15 km'],
])('formats %d m against a limit of %d m as "%s"', (valueM, limitM, expectedText) => {
  expect(formatMeasurement(formatters, valueM, limitM)).toBe(expectedText);
});
