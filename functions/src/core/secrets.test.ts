import { createSecretReader } from './secrets';

beforeEach(() => {
  process.env.MEDIA_URL_KEY = 'key';
  process.env.SMTP_URL = '';
});

test('a function reads a secret that it declares', () => {
  expect(createSecretReader(['MEDIA_URL_KEY'])('MEDIA_URL_KEY')).toBe('key');
});

test('a function cannot read a secret that it does not declare', () => {
  expect(() => createSecretReader([])('MEDIA_URL_KEY')).toThrow('MEDIA_URL_KEY is not in');
});

test('an empty secret fails with its name', () => {
  expect(() => createSecretReader(['SMTP_URL'])('SMTP_URL')).toThrow('SMTP_URL has no value');
});
