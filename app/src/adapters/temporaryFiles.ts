import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

import type { TemporaryFiles } from '../types/adapters';

const DOWNLOAD_TIMEOUT_MS = 60_000;

export const temporaryFiles: TemporaryFiles = {
  async downloadFile(url) {
    const file = await File.downloadFileAsync(url, new File(Paths.cache, randomUUID()), {
      signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
    });
    return file.uri;
  },

  readBase64: async (uri) => new File(uri).base64(),

  async deleteFile(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
