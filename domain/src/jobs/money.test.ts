import { parseMoney } from './money';

test.each([
  ['650', 65_000],
  ['₺650', 65_000],
  [' 650 TL ', 65_000],
  ['650,5', 65_050],
  ['19.99', 1_999],
  ['1.250', 125_000],
  ['1,250', 125_000],
  ['1.250,50', 125_050],
  ['1,250.50', 125_050],
  ['1\u00a0250,50 ₺', 125_050],
  ['1.250.000', 125_000_000],
])('%j is %i kuruş', (text, amountMinor) => {
  expect(parseMoney(text)).toEqual({ ok: true, value: amountMinor });
});

test.each([
  ['', 'empty'],
  ['₺', 'empty'],
  ['-650', 'invalid_format'],
  ['$650', 'invalid_format'],
  ['1e3', 'invalid_format'],
  ['0.500', 'invalid_format'],
  ['1250.505', 'invalid_format'],
  ['1.250.50', 'invalid_format'],
  ['12,34,567', 'invalid_format'],
  ['0,00', 'out_of_range'],
  ['9'.repeat(20), 'out_of_range'],
])('%j fails with %s', (text, reason) => {
  expect(parseMoney(text)).toEqual({ ok: false, reason });
});
