import { rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { DEV_PROJECT_ID } from '../environment';
import { DiskFileMap } from '../fakes/DiskFileMap';
import {
  FAKE_MEDIA_STORE_MODES,
  FakeMediaStore,
  type FakeMediaStoreMode,
} from '../fakes/FakeMediaStore';

/** In `production` mode the functions use the production MediaStore and PushGateway. */
export const MEDIA_STORE_MODES = [...FAKE_MEDIA_STORE_MODES, 'production'] as const;
export type MediaStoreMode = (typeof MEDIA_STORE_MODES)[number];

const STATE_DIRECTORY = join(tmpdir(), `orada-media-${DEV_PROJECT_ID}`);
const MODE_KEY = 'mode';
const stateFiles = new DiskFileMap(STATE_DIRECTORY);

export function readMediaStoreMode(): MediaStoreMode {
  const storedMode = stateFiles.get(MODE_KEY)?.toString();
  return MEDIA_STORE_MODES.find((mode) => mode === storedMode) ?? 'normal';
}

export function writeMediaStoreMode(mode: MediaStoreMode): void {
  stateFiles.set(MODE_KEY, Buffer.from(mode));
}

/** Returns the on-disk store that the functions and the seed share. */
export function createDevMediaStore(mode: FakeMediaStoreMode = 'normal'): FakeMediaStore {
  return new FakeMediaStore(new DiskFileMap(join(STATE_DIRECTORY, 'files')), mode);
}

/** Deletes every stored file and returns to `normal` mode. */
export function resetDevMediaStore(): void {
  rmSync(STATE_DIRECTORY, { recursive: true, force: true });
}
