import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { FileMap } from './FakeMediaStore';

/** One file per key. The Functions emulator runs several processes, which share no memory. */
export class DiskFileMap implements FileMap {
  constructor(private readonly directory: string) {}

  get(key: string): Buffer | undefined {
    const path = this.getPath(key);
    return existsSync(path) ? readFileSync(path) : undefined;
  }

  set(key: string, file: Uint8Array): void {
    mkdirSync(this.directory, { recursive: true });
    // A rename is atomic, so another process never reads a partial file.
    const temporaryPath = this.getPath(randomUUID());
    writeFileSync(temporaryPath, file);
    renameSync(temporaryPath, this.getPath(key));
  }

  delete(key: string): void {
    rmSync(this.getPath(key), { force: true });
  }

  private getPath(key: string): string {
    return join(this.directory, encodeURIComponent(key));
  }
}
