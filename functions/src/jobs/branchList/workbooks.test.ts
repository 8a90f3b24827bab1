import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { createWorkbook } from '../../../../tests/support/jobs/createWorkbook';
import { parseBranchList } from './parseBranchList';

const SHEET_PATH = 'xl/worksheets/sheet1.xml';
const HEADER = ['Şube', 'Adres', 'Enlem', 'Boylam'];
const MODA_ROW = ['Moda', 'Moda Cd. 42, Kadıköy', 40.98412, 29.02631];
const KIZILAY_ROW = ['Kızılay', 'İzmir Cd. 7', 39.92123, 32.85161];
const MODA = { title: 'Moda', address: 'Moda Cd. 42, Kadıköy', lat: 40.98412, lng: 29.02631 };

function parseFile(bytes: Uint8Array, sheetName: string | null = null) {
  return parseBranchList(
    { kind: 'file', base64: Buffer.from(bytes).toString('base64') },
    sheetName,
  );
}

/** Resolves to a valid list with `xml` after its last row. */
async function createWorkbookWithXml(xml: string): Promise<Uint8Array> {
  const files = unzipSync(await createWorkbook({ Liste: [HEADER, MODA_ROW] }));
  const sheetXml = strFromU8(files[SHEET_PATH]).replace('</sheetData>', `${xml}</sheetData>`);
  return zipSync({ ...files, [SHEET_PATH]: strToU8(sheetXml) }, { level: 1 });
}

test.each([
  ['numbers', MODA_ROW],
  ['text with decimal commas', [MODA.title, MODA.address, '40,98412', '29,02631']],
  ['numbers with floating-point noise', [MODA.title, MODA.address, 40.98411999999999, 29.02631]],
])('coordinates stored as %s give the same branch', async (_description, row) => {
  const { validRows } = await parseFile(await createWorkbook({ Liste: [HEADER, row] }));
  expect(validRows[0].branch).toEqual(MODA);
});

test('row numbers count the title and empty rows', async () => {
  const workbook = await createWorkbook({
    Liste: [[null], ['Şube listesi'], HEADER, [null], MODA_ROW],
  });
  expect((await parseFile(workbook)).validRows).toMatchObject([{ rowNumber: 5 }]);
});

describe('with several sheets', () => {
  const SHEETS = {
    Kapak: [['Ocak denetimi']],
    İstanbul: [HEADER, MODA_ROW],
    Ankara: [HEADER, KIZILAY_ROW],
  };

  test('the first sheet with a header is read and the others are named', async () => {
    expect(await parseFile(await createWorkbook(SHEETS))).toMatchObject({
      validRows: [{ branch: MODA }],
      sheetName: 'İstanbul',
      sheetNames: ['Kapak', 'İstanbul', 'Ankara'],
    });
  });

  test('a requested sheet is read', async () => {
    const { validRows } = await parseFile(await createWorkbook(SHEETS), 'Ankara');
    expect(validRows).toMatchObject([{ branch: { title: 'Kızılay' } }]);
  });
});

test('a small file that decompresses to over 40 MB is refused', async () => {
  const workbook = await createWorkbookWithXml(' '.repeat(40_000_000));
  await expect(parseFile(workbook)).rejects.toMatchObject({ reason: 'import_workbook_too_large' });
}, 60_000);

test('a value in the last cell of a sheet is refused before its grid is allocated', async () => {
  const workbook = await createWorkbookWithXml(
    '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>',
  );
  await expect(parseFile(workbook)).rejects.toMatchObject({ reason: 'import_workbook_too_large' });
});

test('a distant cell that is only formatted is ignored', async () => {
  const workbook = await createWorkbookWithXml('<row r="9000"><c r="XFD9000" s="0"/></row>');
  expect((await parseFile(workbook)).validRows).toHaveLength(1);
});

test('a truncated file is refused as unreadable', async () => {
  const workbook = await createWorkbook({ Liste: [HEADER, MODA_ROW] });
  await expect(parseFile(workbook.subarray(0, 500))).rejects.toMatchObject({
    reason: 'import_workbook_unreadable',
  });
});

test('an archive of another format is refused as unreadable', async () => {
  const archive = zipSync({ 'content.xml': strToU8('<document/>') });
  await expect(parseFile(archive)).rejects.toMatchObject({ reason: 'import_workbook_unreadable' });
});
