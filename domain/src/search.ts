/** Longer query words are truncated for the index lookup, then checked by `matchesSearch`. */
const MAX_TOKEN_LENGTH = 15;

/** Returns lower-case words without diacritics or punctuation, separated by single spaces. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/ı/g, 'i')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

function splitWords(text: string): string[] {
  return normalizeSearchText(text).split(' ').filter(Boolean);
}

/** Returns every word prefix of `texts`, for a document's `searchTokens` field. */
export function createSearchTokens(...texts: string[]): string[] {
  const tokens = new Set<string>();
  for (const word of texts.flatMap(splitWords)) {
    for (let length = 1; length <= Math.min(word.length, MAX_TOKEN_LENGTH); length++) {
      tokens.add(word.slice(0, length));
    }
  }
  return [...tokens];
}

/**
 * Returns the longest word of `searchText` for an `array-contains` filter, or null if it is blank.
 * Firestore permits one such filter, so the caller applies `matchesSearch` to the results.
 */
export function selectSearchToken(searchText: string): string | null {
  const [longestWord] = splitWords(searchText).sort((left, right) => right.length - left.length);
  return longestWord?.slice(0, MAX_TOKEN_LENGTH) ?? null;
}

/** Returns whether every word of `searchText` is a prefix of a word in `texts`. */
export function matchesSearch(searchText: string, ...texts: string[]): boolean {
  const words = texts.flatMap(splitWords);
  return splitWords(searchText).every((prefix) => words.some((word) => word.startsWith(prefix)));
}
