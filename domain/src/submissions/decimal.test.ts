import { LANGUAGES } from '../catalogues';
import { parseDecimal } from './decimal';

describe.each(LANGUAGES)('in %s', (language) => {
  test.each([
    ['12,5', 12.5],
    ['12.5', 12.5],
    [' -18 ', -18],
    ['−3,5', -3.5],
    ['+4', 4],
    ['-0', 0],
    [',5', 0.5],
    ['5,', 5],
    ['0.250', 0.25],
    ['0,250', 0.25],
    ['1234.567', 1234.567],
    ['1.250,5', 1250.5],
    ['1,250.5', 1250.5],
    ['1.250.000', 1_250_000],
    ['1 250', 1250],
  ])('%j is %d', (text, value) => {
    expect(parseDecimal(text, language)).toEqual({ ok: true, value });
  });

  test.each(['', '-', ',', '1e3', '0x10', '12 kg', '1,2,3', '1.25.000', '--1', '9'.repeat(16)])(
    '%j is not a number',
    (text) => {
      expect(parseDecimal(text, language)).toEqual({ ok: false, reason: 'invalid_number' });
    },
  );
});

test.each([
  ['1.250', 'tr'],
  ['-1.250', 'tr'],
  ['1,250', 'en'],
] as const)('%j is ambiguous in %s', (text, language) => {
  expect(parseDecimal(text, language)).toEqual({ ok: false, reason: 'ambiguous_number' });
});

test.each([
  ['1,250', 'tr'],
  ['1.250', 'en'],
] as const)('%j has the decimal separator of %s', (text, language) => {
  expect(parseDecimal(text, language)).toEqual({ ok: true, value: 1.25 });
});
