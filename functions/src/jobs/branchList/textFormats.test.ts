import { LIMITS } from '@orada/domain';

import { parseBranchList } from './parseBranchList';

const HEADER = 'Title,Address,Latitude,Longitude';
const ROW = 'Lale Şişli,"Halâskârgazi Cd. 7, Şişli",41.05412,28.987';
const BRANCH = {
  title: 'Lale Şişli',
  address: 'Halâskârgazi Cd. 7, Şişli',
  lat: 41.05412,
  lng: 28.987,
};

function parseFile(content: string | Buffer) {
  return parseBranchList({ kind: 'file', base64: Buffer.from(content).toString('base64') }, null);
}

test.each([
  ['commas', `${HEADER}\n${ROW}`],
  [
    'semicolons and decimal commas',
    'Başlık;Adres;Enlem;Boylam\nLale Şişli;Halâskârgazi Cd. 7, Şişli;41,05412;28,987',
  ],
  [
    'tabs',
    'Şube Adı\tAçık Adres\tEnlem\tBoylam\nLale Şişli\tHalâskârgazi Cd. 7, Şişli\t41,05412\t28,987',
  ],
  [
    'quoted decimal commas',
    `${HEADER}\nLale Şişli,"Halâskârgazi Cd. 7, Şişli","41,05412","28,987"`,
  ],
  [
    'upper-case headers in another order',
    'BOYLAM;ENLEM (WGS84);ADRESİ;MAĞAZA ADI\n28.987;41.05412;Halâskârgazi Cd. 7, Şişli;Lale Şişli',
  ],
  [
    'one column of coordinates',
    'Şube;Adres;Koordinat\nLale Şişli;Halâskârgazi Cd. 7, Şişli;41.05412, 28.987',
  ],
  ['scientific notation', `${HEADER}\n${ROW.replace('41.05412', '4.105412E+01')}`],
  ['a byte order mark and CRLF', `\ufeff${HEADER}\r\n${ROW}\r\n`],
  ['a title and empty rows', `Şube listesi; Ocak\n\n${HEADER}\n,,,\n${ROW}\n\n`],
  ['a line break in a cell', `${HEADER}\n${ROW.replace('7, ', '7,\n')}`],
  ['invisible and non-breaking spaces', `${HEADER}\n\u200b${ROW.replace(' ', '\u00a0')} `],
  ['decomposed diacritics', `${HEADER}\n${ROW.normalize('NFD')}`],
])('a file with %s gives the same branch', async (_description, content) => {
  expect(await parseFile(content)).toMatchObject({
    validRows: [{ branch: BRANCH, warning: null }],
    invalidRows: [],
  });
});

test('pasted text gives the same result as a file', async () => {
  const text = `${HEADER}\n${ROW}`;
  expect(await parseBranchList({ kind: 'text', text }, null)).toEqual(await parseFile(text));
});

test.each([
  ['title and empty rows', `Branches\n\n${HEADER}\n\n${ROW}`, 5],
  ['a cell with a line break', `${HEADER}\nModa,"Moda Cd.\n42",40.98412,29.02631\n${ROW}`, 3],
  ['a delimiter declaration', `sep=,\n${HEADER}\n${ROW}`, 2],
])(
  'after %s, a row has the number that a spreadsheet shows',
  async (_description, content, rowNumber) => {
    expect((await parseFile(content)).validRows.at(-1)).toMatchObject({ rowNumber });
  },
);

test('a more specific header wins over a generic one', async () => {
  const { validRows } = await parseFile(`Name,Branch name,Address,Lat,Lng\nAyşe,${ROW}`);
  expect(validRows[0].branch).toEqual(BRANCH);
});

test('unused columns are reported', async () => {
  const { ignoredHeaders } = await parseFile(`Şube Kodu,${HEADER},İl\n17,${ROW},İstanbul`);
  expect(ignoredHeaders).toEqual(['Şube Kodu', 'İl']);
});

test('a list at the row limit is read in full', async () => {
  const rows = Array.from({ length: LIMITS.importRowCount }, (_, index) => `${index} ${ROW}`);
  const { validRows } = await parseFile([HEADER, ...rows].join('\n'));
  expect(validRows).toHaveLength(LIMITS.importRowCount);
});

test.each([
  ['an empty file', '', 'import_empty', {}],
  ['a header without rows', HEADER, 'import_empty', {}],
  ['rows without a header', ROW, 'import_header_missing', {}],
  [
    'a missing column',
    `\nTitle,Address,Latitude\n${ROW}`,
    'import_column_missing',
    { column: 'lng', rowNumber: 2 },
  ],
  [
    'a repeated column',
    `${HEADER},Address\n${ROW},x`,
    'import_column_ambiguous',
    { column: 'address' },
  ],
  [
    'an unclosed quotation mark',
    `${HEADER}\n"Moda,x,40.984,29.026\n${ROW}`,
    'import_quote_unbalanced',
    { rowNumber: 2 },
  ],
  [
    'Windows-1254',
    Buffer.from(`${HEADER}\n\xdei\xfeli,x,41.054,28.987`, 'latin1'),
    'import_encoding_unsupported',
    {},
  ],
  ['UTF-16', Buffer.from(`\ufeff${HEADER}\n${ROW}`, 'utf16le'), 'import_encoding_unsupported', {}],
  [
    'one row too many',
    HEADER + `\n${ROW}`.repeat(LIMITS.importRowCount + 1),
    'import_too_many_rows',
    { limit: 5000 },
  ],
  ['one byte too many', 'x'.repeat(LIMITS.importBytes + 1), 'import_file_too_large', { limit: 5 }],
])('%s is refused with its cause', async (_description, content, reason, parameters) => {
  await expect(parseFile(content)).rejects.toMatchObject({ details: { reason, parameters } });
});
