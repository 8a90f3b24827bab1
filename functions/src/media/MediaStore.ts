export interface MediaStore {
  upload(file: Uint8Array, key: string): Promise<{ storageKey: string }>;
  /** Resolves to a URL that expires. */
  getUrl(key: string): Promise<string>;
  /** A missing key is not an error. */
  delete(key: string): Promise<void>;
}
