import { formatIban, parseIban } from './iban';

const IBAN = 'TR330006100519786457841326';

describe('parseIban', () => {
  test.each([
    ['without separators', IBAN],
    ['in groups of four', 'TR33 0006 1005 1978 6457 8413 26'],
    ['in lower case', ' tr33 0006 1005 1978 6457 8413 26\n'],
    ['with hyphens', 'TR33-0006-1005-1978-6457-8413-26'],
    ['with invisible marks', `\u202a${IBAN}\u202c`],
  ])('accepts an IBAN %s', (_description, text) => {
    expect(parseIban(text)).toEqual({ ok: true, value: IBAN });
  });

  test.each([
    ['  ', 'empty'],
    ['GB82 WEST 1234 5698 7654 32', 'invalid_country'],
    [IBAN.slice(2), 'invalid_country'],
    [IBAN.replace('000', 'OOO'), 'invalid_characters'],
    ['TR00 1234', 'invalid_length'],
    [`${IBAN}0`, 'invalid_length'],
    [IBAN.replace('1978', '1987'), 'invalid_checksum'],
  ])('refuses "%s" as %s', (text, reason) => {
    expect(parseIban(text)).toEqual({ ok: false, reason });
  });

  test('detects a wrong digit at every index', () => {
    for (let index = 2; index < IBAN.length; index++) {
      const wrongDigit = (Number(IBAN[index]) + 1) % 10;
      const text = IBAN.slice(0, index) + wrongDigit + IBAN.slice(index + 1);
      expect(parseIban(text)).toEqual({ ok: false, reason: 'invalid_checksum' });
    }
  });
});

test.each([
  ['', ''],
  ['tr33', 'TR33'],
  ['TR330', 'TR33 0'],
  ['TR33 ', 'TR33'],
  ['330006', 'TR33 0006'],
  ['T3', 'TR3'],
  [IBAN, 'TR33 0006 1005 1978 6457 8413 26'],
])('formatIban turns "%s" into "%s"', (text, expected) => {
  expect(formatIban(text)).toBe(expected);
});
