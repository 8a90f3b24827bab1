import { buildQuestion } from '../../../dev/seed/builders';
import { i18n } from '.';
import { formatAnswer, getAnswerError } from './answerTexts';
import { createNumberFormatters } from './numberFormatters';

test.each([
  ['en', 'yes_no', false, 'No'],
  ['en', 'rating', 4, '4 of 5'],
  ['en', 'number', 0, '0'],
  ['tr', 'number', 2.5, '2,5'],
  ['en', 'multi_choice', ['Milk', 'Cheese'], 'Milk, Cheese'],
  ['en', 'photo', ['first', 'second'], '2 photos'],
  ['en', 'text', '  ', 'Not answered'],
])('formatAnswer in %s shows the %s answer %j as "%s"', (language, type, value, expectedText) => {
  const formatters = createNumberFormatters(language);
  expect(formatAnswer(i18n.getFixedT(language), formatters, { type }, value)).toBe(expectedText);
});

test.each([
  ['en', 'yes_no', false, undefined],
  ['en', 'multi_choice', [], 'Choose at least one.'],
  ['en', 'number', '1,250', 'This can be read in two ways. Write 1250 or 1.250.'],
  ['tr', 'number', '1.250', 'Bu sayı iki türlü okunabilir. 1250 veya 1,250 yazın.'],
  ['en', 'photo', undefined, 'Add 2 photos.'],
  ['en', 'photo', ['first'], 'Add 1 more photo.'],
  ['en', 'photo', ['first', 'second', 'third'], 'Delete 1 photo.'],
])('getAnswerError in %s for the %s answer %j is %j', (language, type, value, expectedError) => {
  const question = buildQuestion({ id: 'stock', type, minPhotos: 2, maxPhotos: 2 });
  expect(getAnswerError(i18n.getFixedT(language), language, question, value)).toBe(expectedError);
});
