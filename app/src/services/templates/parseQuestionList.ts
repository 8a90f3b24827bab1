const LINE_BREAK_PATTERN = /[\n\r\v\u2028\u2029]/;

/** U+F0A7 and U+F0B7 are Word's bullets. A sign before a digit belongs to a number: `-18 °C`. */
const BULLET_PATTERN =
  /^(?:[\s\u200b\u2060•·▪●○◦‣■□☐☑✓✔✅➢\uf0a7\uf0b7]|\ufe0f|[-–—*+](?!\d)|\[[ xX]?\]|o\t)+/;

const NUMBERING_PATTERNS = [
  // 1)  (a)  iv)
  /^\(?(?:\d+|[a-zçğıöşü]|[ivx]+)\)/i,
  // 1.  1-  1:  1.2.  1-)
  /^\d+(?:\.\d+)* ?[-–.:]\)?(?!\d)/,
  // 1.2, but not the quantity 1.000
  /^\d+(?:\.\d{1,2})+\s/,
  // a.  IV.
  /^(?:[a-zçğıöşü]|[ivx]+)\.\s/i,
  // Soru 1:  Q1.
  /^(?:soru|question|[sq]) ?\d+ ?[-.:)]/i,
  // The number column of a spreadsheet.
  /^\d+\t/,
];

/** A number before a floor or a unit is part of the question, even if every line has one. */
const FLOOR_OR_QUANTITY_PATTERN = /^\d[\d.]* ?(?:kat|bodrum|°|TL\b)/;

function removeNumbering(line: string): string {
  if (FLOOR_OR_QUANTITY_PATTERN.test(line)) return line;
  const pattern = NUMBERING_PATTERNS.find((candidate) => candidate.test(line));
  return pattern ? line.replace(pattern, '').trim() : line;
}

/** Whether `text` starts with a digit or a lower-case letter. */
function continuesSentence(text: string): boolean {
  const character = text.charAt(0);
  return /\d/.test(character) || character !== character.toUpperCase();
}

/** Returns one label per line of pasted text, without bullets, numbering and blank lines. */
export function parseQuestionList(text: string): string[] {
  const lines = text
    .split(LINE_BREAK_PATTERN)
    .map((line) => line.replace(BULLET_PATTERN, ''))
    .filter((line) => line !== '');
  const numberedLineCount = lines.filter((line) => removeNumbering(line) !== line).length;
  const isNumberedList = numberedLineCount > Math.max(1, lines.length / 2);

  return lines
    .map((line) => {
      const remainder = removeNumbering(line);
      // Outside a numbered list, `3. kat` is an ordinal and `1.5 metre` is a quantity.
      return isNumberedList || !continuesSentence(remainder) ? remainder : line;
    })
    .map((label) => label.replace(/\s+/g, ' ').trim())
    .filter((label) => label !== '');
}
