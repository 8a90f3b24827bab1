import { MINUTE_MS } from '@orada/domain';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { FakeCrashReporter } from '../../../dev/fakes/FakeCrashReporter';
import { createFileSharer } from './fileSharer';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const fileSharer = createFileSharer(new FakeCrashReporter());

function getSharedFile(): File {
  return new File(jest.mocked(shareAsync).mock.lastCall![0]);
}

it('shares a CSV as UTF-8 with its byte order mark', async () => {
  const content = '\uFEFFIşıl Çağrı;1250,50';

  await fileSharer.shareCsv('payouts.csv', content);

  expect([...(await getSharedFile().bytes())]).toEqual([...Buffer.from(content)]);
});

it('shares a printed PDF under the given name', async () => {
  const printedFile = new File(Paths.cache, 'printed.pdf');
  printedFile.write('%PDF');
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: printedFile.uri, numberOfPages: 1 });

  await fileSharer.sharePdf('Kadıköy raporu.pdf', '<p>Rapor</p>');

  expect([getSharedFile().name, await getSharedFile().text()]).toEqual([
    'Kadıköy raporu.pdf',
    '%PDF',
  ]);
});

it('replaces the characters that a file name cannot contain', async () => {
  await fileSharer.shareCsv('7/24: Moda.csv', 'a');

  expect(getSharedFile().name).toBe('7-24- Moda.csv');
});

it('deletes the file two minutes after the share sheet closes', async () => {
  await fileSharer.shareCsv('payouts.csv', 'a');

  jest.advanceTimersByTime(2 * MINUTE_MS);

  expect(getSharedFile().exists).toBe(false);
});

it('deletes on startup the file that the previous process left', async () => {
  await fileSharer.shareCsv('payouts.csv', 'a');

  createFileSharer(new FakeCrashReporter());

  expect(getSharedFile().exists).toBe(false);
});
