import { IBAN } from '../../../tests/support/accounts/application';
import { decryptIban, encryptIban } from './ibanCipher';

const FIRST_KEY = `1:${Buffer.alloc(32, 1).toString('base64')}`;
const SECOND_KEY = `2:${Buffer.alloc(32, 2).toString('base64')}`;
const BOTH_KEYS = `${SECOND_KEY}, ${FIRST_KEY}`;

test('encrypting one IBAN twice gives different ciphertexts', () => {
  expect(encryptIban(IBAN, 'user-1', FIRST_KEY).ciphertext).not.toBe(
    encryptIban(IBAN, 'user-1', FIRST_KEY).ciphertext,
  );
});

test('the highest key version encrypts', () => {
  expect(encryptIban(IBAN, 'user-1', BOTH_KEYS).keyVersion).toBe(2);
});

test('an IBAN stays readable after a newer key is added', () => {
  expect(decryptIban(encryptIban(IBAN, 'user-1', FIRST_KEY), 'user-1', BOTH_KEYS)).toBe(IBAN);
});

test('a ciphertext does not decrypt for another user', () => {
  const encryptedIban = encryptIban(IBAN, 'user-1', FIRST_KEY);
  expect(() => decryptIban(encryptedIban, 'user-2', FIRST_KEY)).toThrow('unable to authenticate');
});

test('a removed key is named by its version', () => {
  const encryptedIban = encryptIban(IBAN, 'user-1', FIRST_KEY);
  expect(() => decryptIban(encryptedIban, 'user-1', SECOND_KEY)).toThrow('no key with version 1');
});

test.each([
  ['a short key', `${FIRST_KEY},2:c2hvcnQ=`],
  ['a key without a version', `${FIRST_KEY},${SECOND_KEY.slice(2)}`],
  ['a repeated version', `${FIRST_KEY},${FIRST_KEY}`],
])('%s is reported by its index', (_description, ibanKeys) => {
  expect(() => encryptIban(IBAN, 'user-1', ibanKeys)).toThrow('IBAN_KEYS entry at index 1');
});
