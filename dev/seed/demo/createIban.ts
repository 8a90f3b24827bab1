/** `TR00` with its letters as numbers, which the checksum appends to the account number. */
const COUNTRY_DIGITS = '292700';

/** Returns a valid IBAN at a fictional bank, different for each `index`. */
export function createIban(index: number): string {
  const accountDigits = `999990${String(48_151_326 + index * 7_907_515).padStart(16, '0')}`;
  const checkDigits = 98n - (BigInt(accountDigits + COUNTRY_DIGITS) % 97n);
  return `TR${String(checkDigits).padStart(2, '0')}${accountDigits}`;
}
