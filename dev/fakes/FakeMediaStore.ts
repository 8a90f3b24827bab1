import type { MediaStore } from '../../functions/src/media/MediaStore';

export class FakeMediaStore implements MediaStore {
  readonly files = new Map<string, Uint8Array>();

  async upload(file: Uint8Array, key: string): Promise<{ storageKey: string }> {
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
