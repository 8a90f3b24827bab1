import { parseQuestionList } from './parseQuestionList';

test.each([
  '',
  '- ',
  '-',
  '* ',
  '– ',
  '•',
  '\uf0b7\t',
  'o\t',
  '☐ ',
  '✔️ ',
  '- [ ] ',
  '\ufeff  ',
  '1. ',
  '1.',
  '12) ',
  '(1) ',
  '1- ',
  '1 - ',
  '1-) ',
  '1.2 ',
  '1.2.3. ',
  'a) ',
  'ç. ',
  'IV. ',
  'Soru 4: ',
  'Q4. ',
  '7\t',
  '• 1. ',
])('the prefix %j is removed', (prefix) => {
  expect(parseQuestionList(`${prefix}Çıkış açık mı?`)).toEqual(['Çıkış açık mı?']);
});

test.each([
  '24 saat açık mı?',
  '3. kat temiz mi?',
  '1.5 metre boşluk var mı?',
  '5-10 dakika beklediniz mi?',
  '5 - 10 dakika beklediniz mi?',
  '1.000 TL üzeri fiş var mı?',
  '2.5 °C altında mı?',
  '-18 °C altında mı?',
  '09:00’da açık mıydı?',
  '24-hour service?',
  'E. coli testi yapıldı mı?',
])('the start of %j is part of the question', (label) => {
  expect(parseQuestionList(label)).toEqual([label]);
});

test.each(['\n', '\r\n', '\r', '\v', '\u2028', '\n \n\n', '\n---\n'])(
  '%j separates two questions',
  (separator) => {
    expect(parseQuestionList(`First?${separator}Second?${separator}`)).toEqual([
      'First?',
      'Second?',
    ]);
  },
);

test('a numbered list loses its numbers before lower-case text too', () => {
  expect(parseQuestionList('1. kapı açık mı?\n2. 3. kat temiz mi?')).toEqual([
    'kapı açık mı?',
    '3. kat temiz mi?',
  ]);
});

test('a number without a question is dropped', () => {
  expect(parseQuestionList('1. First?\n2.')).toEqual(['First?']);
});

test('a list of floors keeps its ordinals', () => {
  const labels = ['1. kat temiz mi?', '2. kat temiz mi?'];
  expect(parseQuestionList(labels.join('\n'))).toEqual(labels);
});
