import { redactPersonalData } from './redactPersonalData';

it.each([
  ['no account for "ışıl.cagri+1@example.com.tr"', 'no account for "[email]"'],
  ['received +90 (532) 123 45 67', 'received [phone]'],
  ['received 05321234567', 'received [phone]'],
  ['received TR33 0006 1005 1978 6457 8413 26', 'received [iban]'],
  ['received tr330006100519786457841326', 'received [iban]'],
  ['fix 40.98412, 29.02631 is stale', 'fix [coordinate], [coordinate] is stale'],
  ['key 3f2b8c1e-9d4a-4b7e-8a10-5c6d7e8f9a0b/draft', 'key [id]/draft'],
  ['cannot load https://example.com/photo?signature=abc', 'cannot load [url]'],
  ['Bearer eyJhbGciOiJub25lIn0.eyJzdWIiOiJhIn0.c2ln', 'Bearer [token]'],
])('redacts %s', (message, expected) => {
  expect(redactPersonalData(message)).toBe(expected);
});

it('keeps the numbers that explain an error', () => {
  const message = 'radiusKm must be between 5 and 100, received 140.5 after 25000 ms';

  expect(redactPersonalData(message)).toBe(message);
});
