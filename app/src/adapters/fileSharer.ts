import { MINUTE_MS } from '@orada/domain';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync, type SharingOptions } from 'expo-sharing';

import type { CrashReporter, FileSharer } from '../types/adapters';

const CSV_TYPE = { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' };
const PDF_TYPE = { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' };

/** In points. Android ignores `margins` and reads them from the HTML's `@page` rule. */
const A4_PAGE = { width: 595, height: 842, margins: { top: 36, right: 36, bottom: 36, left: 36 } };

/** On Android the share sheet can close before the receiving app has read the file. */
const DELETION_DELAY_MS = 2 * MINUTE_MS;

export function createFileSharer(crashReporter: CrashReporter): FileSharer {
  const exportsDirectory = new Directory(Paths.cache, 'exports');

  function deleteDirectory(directory: Directory): void {
    try {
      if (directory.exists) directory.delete();
    } catch (error) {
      crashReporter.reportError(error);
    }
  }

  async function shareFile(
    fileName: string,
    options: SharingOptions,
    writeFile: (file: File) => void | Promise<void>,
  ): Promise<void> {
    const directory = new Directory(exportsDirectory, randomUUID());
    try {
      directory.create({ intermediates: true });
      const file = new File(directory, fileName.replace(/[\\/:*?"<>|]/g, '-'));
      await writeFile(file);
      await shareAsync(file.uri, options);
    } finally {
      setTimeout(() => deleteDirectory(directory), DELETION_DELAY_MS);
    }
  }

  // An export can hold IBANs, and the previous process may have ended before deleting it.
  deleteDirectory(exportsDirectory);

  return {
    shareCsv: (fileName, content) => shareFile(fileName, CSV_TYPE, (file) => file.write(content)),
    sharePdf: (fileName, html) =>
      shareFile(fileName, PDF_TYPE, async (file) => {
        const { uri } = await printToFileAsync({ html, ...A4_PAGE });
        await new File(uri).move(file);
      }),
  };
}
