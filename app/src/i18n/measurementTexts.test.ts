import { createFormatters } from './formatters';
import { formatMeasurement } from './measurementTexts';

const formatters = createFormatters('en', Date);

it.each([
  [80.2, 200, '80\u00a0m'],
  [199.6, 200, '200\u00a0m'],
  [200.4, 200, '201\u00a0m'],
  [1_020, 1_000, '1,020\u00a0m'],
  [15_000, 200, '15\u00a0km'],
])('formats %d m against a limit of %d m as "%s"', (valueM, limitM, expectedText) => {
  expect(formatMeasurement(formatters, valueM, limitM)).toBe(expectedText);
});
