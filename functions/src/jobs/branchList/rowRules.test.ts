import { parseBranchList } from './parseBranchList';

const MODA_ROW = 'Moda,Moda Cd. 42,40.98412,29.02631';

function parseRows(...rows: string[]) {
  const text = ['Title,Address,Latitude,Longitude', ...rows].join('\n');
  return parseBranchList({ kind: 'text', text }, null);
}

test.each([
  ['title_missing', ',Bağdat Cd. 1,40.96312,29.06431', ''],
  ['title_too_long', `${'x'.repeat(121)},Bağdat Cd. 1,40.96312,29.06431`, '120'],
  ['address_missing', 'Erenköy, ,40.96312,29.06431', ''],
  ['address_too_long', `Erenköy,${'x'.repeat(301)},40.96312,29.06431`, '300'],
  ['coordinates_missing', 'Erenköy,Bağdat Cd. 1,40.96312', ''],
  ['coordinates_invalid', 'Erenköy,Bağdat Cd. 1,#N/A,29.06431', '#N/A / 29.06431'],
  ['coordinates_invalid', 'Erenköy,Bağdat Cd. 1,4096312,2906431', '4096312 / 2906431'],
  ['coordinates_swapped', 'Erenköy,Bağdat Cd. 1,29.06431,40.96312', '29.06431 / 40.96312'],
  ['extra_cells', 'Erenköy,Bağdat Cd. 1,40,36,29,06', ''],
  ['duplicate_row', MODA_ROW.toUpperCase(), '2'],
])('a row fails with %s while the other rows stay valid', async (error, row, value) => {
  expect(await parseRows(MODA_ROW, row)).toMatchObject({
    validRows: [{ rowNumber: 2 }],
    invalidRows: [{ rowNumber: 3, error, value }],
  });
});

test.each([
  ['outside_turkiye', 'Berlin,Alexanderplatz 1,52.52182,13.41322'],
  ['coordinates_imprecise', 'Erenköy,Bağdat Cd. 1,40.96,29.06'],
])('a row is marked with %s', async (warning, row) => {
  expect((await parseRows(row)).validRows).toMatchObject([{ warning }]);
});

test('two branches in one building are not duplicates', async () => {
  const { validRows } = await parseRows(MODA_ROW, MODA_ROW.replace('Moda,', 'Moda Express,'));
  expect(validRows).toHaveLength(2);
});
