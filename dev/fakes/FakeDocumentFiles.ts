import type { DocumentFiles } from '../../app/src/types/adapters';
import type { FakeDisk } from './FakeDisk';
import { FaultInjector } from './FaultInjector';

export class FakeDocumentFiles implements DocumentFiles {
  readonly faults = new FaultInjector<keyof DocumentFiles>();

  constructor(private readonly disk: FakeDisk) {}

  async importFile(temporaryUri: string, path: string): Promise<void> {
    await this.faults.applyFaults('importFile', path);
    const bytes = this.disk.readBytes(temporaryUri);
    if (bytes.length === 0) throw new Error(`file ${temporaryUri} is empty`);
    this.disk.writeFile(this.resolvePath(path), bytes);
    this.disk.deleteFile(temporaryUri);
  }

  async getUri(path: string): Promise<string | null> {
    await this.faults.applyFaults('getUri', path);
    const uri = this.resolvePath(path);
    return this.disk.hasFile(uri) ? uri : null;
  }

  async readBytes(path: string): Promise<Uint8Array<ArrayBuffer>> {
    await this.faults.applyFaults('readBytes', path);
    return this.disk.readBytes(this.resolvePath(path));
  }

  async listFiles(directoryPath: string): Promise<string[]> {
    await this.faults.applyFaults('listFiles', directoryPath);
    return this.disk
      .listFiles(`${this.resolvePath(directoryPath)}/`)
      .map((uri) => uri.slice(this.disk.documentDirectoryUri.length));
  }

  async deletePath(path: string): Promise<void> {
    await this.faults.applyFaults('deletePath', path);
    const uri = this.resolvePath(path);
    for (const fileUri of [uri, ...this.disk.listFiles(`${uri}/`)]) this.disk.deleteFile(fileUri);
  }

  private resolvePath(path: string): string {
    return this.disk.documentDirectoryUri + path;
  }
}
