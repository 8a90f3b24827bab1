/** The files of one phone, by absolute URI. The fakes that read or write files share it. */
export class FakeDisk {
  /** Set it to 0 for a full disk. */
  capacityBytes = Infinity;
  private files = new Map<string, Uint8Array<ArrayBuffer>>();
  private containerNumber = 1;
  private temporaryFileCount = 0;

  get documentDirectoryUri(): string {
    return `file:///container-${this.containerNumber}/documents/`;
  }

  /** Writes a file in the cache directory and returns its URI. */
  createTemporaryFile(content: string | Uint8Array, extension = 'jpg'): string {
    this.temporaryFileCount += 1;
    const uri = `file:///cache/${this.temporaryFileCount}.${extension}`;
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    this.writeFile(uri, new Uint8Array(bytes));
    return uri;
  }

  listTemporaryFiles(): string[] {
    return this.listFiles('file:///cache/');
  }

  writeFile(uri: string, bytes: Uint8Array<ArrayBuffer>): void {
    const usedByteCount = [...this.files.values()].reduce((sum, file) => sum + file.length, 0);
    if (usedByteCount + bytes.length > this.capacityBytes) {
      throw new Error(`ENOSPC: no space left on device for ${uri}`);
    }
    this.files.set(uri, bytes);
  }

  hasFile(uri: string): boolean {
    return this.files.has(uri);
  }

  readBytes(uri: string): Uint8Array<ArrayBuffer> {
    const bytes = this.files.get(uri);
    if (!bytes) throw new Error(`ENOENT: no file at ${uri}`);
    return bytes;
  }

  readBase64(uri: string): string {
    return btoa(Array.from(this.readBytes(uri), (byte) => String.fromCharCode(byte)).join(''));
  }

  listFiles(uriPrefix: string): string[] {
    return [...this.files.keys()].filter((uri) => uri.startsWith(uriPrefix));
  }

  deleteFile(uri: string): void {
    this.files.delete(uri);
  }

  /** Changes the absolute path of the document directory, as an app update on iOS can. */
  moveDocumentDirectory(): void {
    const previousUri = this.documentDirectoryUri;
    this.containerNumber += 1;
    for (const uri of this.listFiles(previousUri)) {
      this.files.set(uri.replace(previousUri, this.documentDirectoryUri), this.readBytes(uri));
      this.files.delete(uri);
    }
  }

  clone(): FakeDisk {
    const copy = new FakeDisk();
    Object.assign(copy, this);
    copy.files = new Map(this.files);
    return copy;
  }
}
