import { parseEmail } from './email';

test.each([
  [' Deniz@Example.com ', 'deniz@example.com'],
  ['ILGAZ@EXAMPLE.COM', 'ilgaz@example.com'],
  ['İpek@example.com', 'ipek@example.com'],
])('%j parses to %j', (text, expected) => {
  expect(parseEmail(text)).toEqual({ ok: true, value: expected });
});

test('blank text is reported as empty', () => {
  expect(parseEmail('  ')).toEqual({ ok: false, reason: 'empty' });
});

test.each(['deniz', 'deniz@example', 'a@example.com, b@example.com', 'a@example.com\nBcc: b'])(
  '%j is not an address',
  (text) => {
    expect(parseEmail(text)).toEqual({ ok: false, reason: 'invalid_format' });
  },
);
