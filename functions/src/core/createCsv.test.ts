import { createCsv } from './createCsv';

function formatRow(...cells) {
  return createCsv([cells]).slice(1, -2);
}

test('the text starts with a byte order mark', () => {
  expect(createCsv([['a']])).toBe('\uFEFFa\r\n');
});

test('a number has a decimal comma', () => {
  expect(formatRow(2.5, 18)).toBe('2,5;18');
});

test('a negative number is not escaped as a formula', () => {
  expect(formatRow(-18.5)).toBe('-18,5');
});

test('a cell with a separator, quote or line break is quoted', () => {
  expect(formatRow('a;"b"\nc')).toBe('"a;""b""\nc"');
});

test.each(['=1+1', '+1', '-1+1', '@SUM(A1)', ' =1', '\t1', '=1\n2'])(
  'the cell %j stays text',
  (cell) => {
    expect(formatRow(cell)).toBe(`"'${cell}"`);
  },
);
