import { setTimeout } from 'node:timers/promises';

import { MediaRefusedError, type MediaStore } from '../../functions/src/media/MediaStore';

export const FAKE_MEDIA_STORE_MODES = ['normal', 'slow', 'fail', 'refuse'] as const;
export type FakeMediaStoreMode = (typeof FAKE_MEDIA_STORE_MODES)[number];

/** The part of `Map` that the store uses. */
export interface FileMap {
  get(key: string): Uint8Array | undefined;
  set(key: string, file: Uint8Array): void;
  delete(key: string): void;
}

const SLOW_UPLOAD_DELAY_MS = 8_000;

/** Keeps files in memory, or on disk when given a `DiskFileMap`. `mode` affects only uploads. */
export class FakeMediaStore implements MediaStore {
  constructor(
    readonly files: FileMap = new Map<string, Uint8Array>(),
    public mode: FakeMediaStoreMode = 'normal',
  ) {}

  async upload(file: Uint8Array, key: string): Promise<{ storageKey: string }> {
    if (this.mode === 'fail') throw new Error(`upload of key ${key} failed in mode fail`);
    if (this.mode === 'refuse') throw new MediaRefusedError(`key ${key} is refused in mode refuse`);
    if (this.mode === 'slow') await setTimeout(SLOW_UPLOAD_DELAY_MS);
    this.files.set(key, file);
    return { storageKey: key };
  }

  async getUrl(key: string): Promise<string> {
    const file = this.files.get(key);
    if (!file) throw new Error(`no file is stored under key ${key}`);
    return `data:image/jpeg;base64,${Buffer.from(file).toString('base64')}`;
  }

  async delete(key: string): Promise<void> {
    this.files.delete(key);
  }
}
