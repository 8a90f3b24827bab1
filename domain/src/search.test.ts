import {
  createSearchTokens,
  matchesSearch,
  normalizeSearchText,
  selectSearchToken,
} from './search';

test.each([
  ['IŞIL Çağrı', 'isil cagri'],
  ['İSTANBUL', 'istanbul'],
  ['  Göztepe,   Üsküdar ', 'goztepe uskudar'],
])('%j normalizes to %j', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

test('the tokens of a text are its distinct word prefixes', () => {
  expect(createSearchTokens('Ada', 'Al')).toEqual(['a', 'ad', 'ada', 'al']);
});

test('the index lookup uses the longest query word', () => {
  expect(selectSearchToken('la Kadıköy')).toBe('kadikoy');
});

test('a blank query has no token', () => {
  expect(selectSearchToken(' , ')).toBeNull();
});

test('the token of a very long query word is in the index', () => {
  const word = 'Afyonkarahisarlılar';
  expect(createSearchTokens(word)).toContain(selectSearchToken(word));
});

test('a search matches word prefixes in any order', () => {
  expect(matchesSearch('mod LAL', 'Lale Market, Moda')).toBe(true);
});

test('a search does not match the middle of a word', () => {
  expect(matchesSearch('arket', 'Lale Market')).toBe(false);
});
