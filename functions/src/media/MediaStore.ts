export interface MediaStore {
  /** `storageKey` equals `key`. Repeating an upload with the same `file` changes nothing. */
  upload(file: Uint8Array, key: string): Promise<{ storageKey: string }>;
  /** Resolves to a URL that expires. */
  getUrl(key: string): Promise<string>;
  /** A missing key is not an error. */
  delete(key: string): Promise<void>;
}

/** The store will not take this file. Any other error of a store is temporary. */
export class MediaRefusedError extends Error {}
