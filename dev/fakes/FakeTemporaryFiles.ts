import type { TemporaryFiles } from '../../app/src/types/adapters';
import type { FakeDisk } from './FakeDisk';

export class FakeTemporaryFiles implements TemporaryFiles {
  /** The content that `downloadFile` receives, by URL. */
  readonly remoteFiles = new Map<string, string | Uint8Array>();

  constructor(private readonly disk: FakeDisk) {}

  async downloadFile(url: string): Promise<string> {
    const content = this.remoteFiles.get(url);
    if (content === undefined) throw new Error(`download of ${url} failed with status 404`);
    return this.disk.createTemporaryFile(content);
  }

  async readBase64(uri: string): Promise<string> {
    return this.disk.readBase64(uri);
  }

  async deleteFile(uri: string): Promise<void> {
    this.disk.deleteFile(uri);
  }
}
