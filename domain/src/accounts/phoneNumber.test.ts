import { formatPhoneNumber, parsePhoneNumber } from './phoneNumber';

test.each([
  '0532 123 45 67',
  '+90 (532) 1234567',
  '5321234567',
  '905321234567',
  '0090 532-123.45.67',
  '+90 (0532) 123 45 67',
])('reads "%s" as one E.164 number', (text) => {
  expect(parsePhoneNumber(text)).toEqual({ ok: true, value: '+905321234567' });
});

test('accepts a landline', () => {
  expect(parsePhoneNumber('0216 345 67 89')).toEqual({ ok: true, value: '+902163456789' });
});

test.each(['0532 123 45 6', '0532 123 45 678', '+49 532 1234567', '0132 123 45 67', '5321234567x'])(
  'refuses "%s"',
  (text) => {
    expect(parsePhoneNumber(text)).toEqual({ ok: false, reason: 'invalid_format' });
  },
);

test('reports blank text as empty', () => {
  expect(parsePhoneNumber(' ')).toEqual({ ok: false, reason: 'empty' });
});

test('formats a stored number as it is dialled in Türkiye', () => {
  expect(formatPhoneNumber('+905321234567')).toBe('0532 123 45 67');
});
