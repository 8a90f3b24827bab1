/** Applied in order, since an earlier pattern can contain a later one. */
const PERSONAL_DATA_PATTERNS = {
  url: /https?:\/\/\S+/g,
  token: /eyJ[\w-]+\.[\w-]+\.[\w-]*/g,
  email: /[^\s@"'<(]+@[^\s@"'>),]+/g,
  id: /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/gi,
  iban: /TR(?:[ -]?\d){24}/gi,
  coordinate: /-?\d{1,3}[.,]\d{3,}/g,
  phone: /\+?\(?\d(?:[ ()-]{0,2}\d){9,}/g,
};

/** Replaces each value that can identify or locate a person with its kind, as in `[email]`. */
export function redactPersonalData(text: string): string {
  return Object.entries(PERSONAL_DATA_PATTERNS).reduce(
    (result, [kind, pattern]) => result.replace(pattern, `[${kind}]`),
    text,
  );
}
