import { en } from './en';
import { tr } from './tr';

function listPlaceholders(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [...new Set(value.match(/{{\w+/g))].map((name) => `${prefix}${key} ${name}`)
      : listPlaceholders(value, `${prefix}${key}.`),
  );
}

/** English can spell out a count of one. */
function isRequiredInBothLanguages(placeholder) {
  return !placeholder.endsWith('_one {{count');
}

test('each Turkish text has the placeholders of its English text', () => {
  const [turkishPlaceholders, englishPlaceholders] = [tr, en].map((texts) =>
    listPlaceholders(texts).filter(isRequiredInBothLanguages).sort(),
  );
  expect(turkishPlaceholders).toEqual(englishPlaceholders);
});
