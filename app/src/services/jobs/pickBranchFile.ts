import { IMPORT_LIMIT_MB, type ImportSource, LIMITS } from '@orada/domain';

import type { Adapters } from '../../types/adapters';
import { ApiError } from '../api/ApiError';

/** Resolves to null if the user cancels. A file past the limit is refused before it is read. */
export async function pickBranchFile({
  documentPicker,
  temporaryFiles,
}: Pick<Adapters, 'documentPicker' | 'temporaryFiles'>): Promise<{
  fileName: string;
  source: ImportSource;
} | null> {
  const file = await documentPicker.pickSpreadsheet();
  if (!file) return null;
  try {
    if (file.byteCount > LIMITS.importBytes) {
      throw new ApiError('import_file_too_large', { limit: IMPORT_LIMIT_MB });
    }
    const base64 = await temporaryFiles.readBase64(file.uri);
    return { fileName: file.name, source: { kind: 'file', base64 } };
  } finally {
    await temporaryFiles.deleteFile(file.uri);
  }
}
