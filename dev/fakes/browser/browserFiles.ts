import type { DocumentFiles, TemporaryFiles } from '../../../app/src/types/adapters';
import { requireDiskSpace } from './deviceSettingsStore';

// A temporary file is an object URL, which a reload discards. A document is a Cache API entry.

const DOCUMENT_URL_PREFIX = `${location.origin}/documents/`;

/** Object URLs by path. A stable URI keeps an image from reloading. */
const displayUris = new Map<string, string>();

async function fetchBlob(url: string): Promise<Blob> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`download returned status ${response.status}`);
  return response.blob();
}

async function encodeBase64(blob: Blob): Promise<string> {
  const bytes = new Uint8Array(await blob.arrayBuffer());
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

function openDocumentCache(): Promise<Cache> {
  return caches.open('documents');
}

async function findDocument(path: string): Promise<Blob | undefined> {
  const cache = await openDocumentCache();
  return (await cache.match(DOCUMENT_URL_PREFIX + path))?.blob();
}

async function readDocument(path: string): Promise<Blob> {
  const blob = await findDocument(path);
  if (!blob) throw new Error(`file ${path} does not exist`);
  return blob;
}

async function listFiles(directoryPath: string): Promise<string[]> {
  const cache = await openDocumentCache();
  return (await cache.keys())
    .map((request) => decodeURI(request.url.slice(DOCUMENT_URL_PREFIX.length)))
    .filter((path) => path.startsWith(`${directoryPath}/`));
}

export const browserDocumentFiles: DocumentFiles = {
  listFiles,
  readBytes: async (path) => new Uint8Array(await (await readDocument(path)).arrayBuffer()),

  async importFile(temporaryUri, path) {
    requireDiskSpace();
    const blob = await fetchBlob(temporaryUri);
    if (blob.size === 0) throw new Error(`the file imported to ${path} is empty`);
    const cache = await openDocumentCache();
    await cache.put(DOCUMENT_URL_PREFIX + path, new Response(blob));
    displayUris.delete(path);
    URL.revokeObjectURL(temporaryUri);
  },

  async getUri(path) {
    const blob = await findDocument(path);
    if (!blob) return null;
    const uri = displayUris.get(path) ?? URL.createObjectURL(blob);
    displayUris.set(path, uri);
    return uri;
  },

  async deletePath(path) {
    const cache = await openDocumentCache();
    const filePaths = [path, ...(await listFiles(path))];
    await Promise.all(filePaths.map((filePath) => cache.delete(DOCUMENT_URL_PREFIX + filePath)));
  },
};

export const browserTemporaryFiles: TemporaryFiles = {
  downloadFile: async (url) => URL.createObjectURL(await fetchBlob(url)),
  readBase64: async (uri) => encodeBase64(await fetchBlob(uri)),
  deleteFile: async (uri) => URL.revokeObjectURL(uri),
};
