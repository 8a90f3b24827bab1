import { Directory, File, Paths } from 'expo-file-system';

import type { DocumentFiles } from '../types/adapters';

/** Leaves room for the draft that refers to the file. */
const MIN_AVAILABLE_BYTES = 5_000_000;

/** Android's JPEG encoder reports no error on a full disk. It leaves an empty or partial file. */
function assertFileComplete(file: File): void {
  // iOS reports null when it cannot determine the available space.
  const availableBytes = Paths.availableDiskSpace ?? Infinity;
  if (availableBytes < MIN_AVAILABLE_BYTES) {
    throw new Error(`availableBytes must be at least ${MIN_AVAILABLE_BYTES}, is ${availableBytes}`);
  }
  if (!file.size) throw new Error(`file ${file.uri} is empty or missing`);
}

function listFilePaths(directoryPath: string): string[] {
  const directory = new Directory(Paths.document, directoryPath);
  if (!directory.exists) return [];
  return directory.list().flatMap((entry) => {
    const path = `${directoryPath}/${entry.name}`;
    return entry instanceof Directory ? listFilePaths(path) : [path];
  });
}

export const documentFiles: DocumentFiles = {
  async importFile(temporaryUri, path) {
    const source = new File(temporaryUri);
    assertFileComplete(source);
    const destination = new File(Paths.document, path);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await source.move(destination, { overwrite: true });
  },

  async getUri(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.uri : null;
  },

  readBytes: async (path) => new File(Paths.document, path).bytes(),
  listFiles: async (directoryPath) => listFilePaths(directoryPath),

  async deletePath(path) {
    const uri = Paths.join(Paths.document, path);
    const { exists, isDirectory } = Paths.info(uri);
    if (!exists) return;
    const entry = isDirectory ? new Directory(uri) : new File(uri);
    entry.delete();
  },
};
