import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { LIMITS, PHOTO_URL_LIFETIME_MS } from '@orada/domain';
import express from 'express';

import { DEV_HOST } from '../../../dev/environment';
import { DiskFileMap } from '../../../dev/fakes/DiskFileMap';
import { FakeMediaStore } from '../../../dev/fakes/FakeMediaStore';
import { server } from '../../../tests/support/server';
import { FirestoreMediaStore } from './FirestoreMediaStore';
import type { MediaStore } from './MediaStore';

const FILE = Buffer.from('first file');

let httpServer: Server;
let directory: string;

beforeEach(async () => {
  directory = mkdtempSync(join(tmpdir(), 'orada-test-'));
  httpServer = express().use('/serveMedia', server.functions.serveMedia).listen(0, DEV_HOST);
  await once(httpServer, 'listening');
});

afterEach(() => {
  httpServer.close();
  httpServer.closeAllConnections();
  rmSync(directory, { recursive: true });
});

function createFirestoreStore(): MediaStore {
  const { port } = httpServer.address() as AddressInfo;
  return new FirestoreMediaStore({ ...server.context, functionsUrl: `http://${DEV_HOST}:${port}` });
}

describe.each<[string, () => MediaStore]>([
  ['FirestoreMediaStore', createFirestoreStore],
  ['FakeMediaStore in memory', () => new FakeMediaStore()],
  ['FakeMediaStore on disk', () => new FakeMediaStore(new DiskFileMap(directory))],
])('%s', (_, createStore) => {
  let store: MediaStore;
  let storageKey: string;

  beforeEach(async () => {
    store = createStore();
    ({ storageKey } = await store.upload(FILE, 'job/photo'));
  });

  async function downloadFile(key: string): Promise<Buffer> {
    const response = await fetch(await store.getUrl(key));
    if (!response.ok) throw new Error(`download returned status ${response.status}`);
    return Buffer.from(await response.arrayBuffer());
  }

  test('stores a file under the given key', () => {
    expect(storageKey).toBe('job/photo');
  });

  test('serves the uploaded bytes', async () => {
    expect(await downloadFile(storageKey)).toEqual(FILE);
  });

  test('serves a file of the maximum size intact', async () => {
    const file = randomBytes(LIMITS.photoBytes);
    await store.upload(file, 'large');
    expect(file.equals(await downloadFile('large'))).toBe(true);
  });

  test('accepts a repeated upload', async () => {
    await store.upload(FILE, storageKey);
    expect(await downloadFile(storageKey)).toEqual(FILE);
  });

  test('does not serve a deleted file', async () => {
    await store.delete(storageKey);
    await expect(downloadFile(storageKey)).rejects.toThrow();
  });

  test('deletes only the given key', async () => {
    await store.upload(Buffer.from('second file'), 'job');
    await store.delete('job');
    expect(await downloadFile(storageKey)).toEqual(FILE);
  });

  test('accepts the deletion of a missing key', async () => {
    await expect(store.delete('missing')).resolves.toBeUndefined();
  });
});

describe('a URL of FirestoreMediaStore', () => {
  let url: URL;

  beforeEach(async () => {
    const store = createFirestoreStore();
    await Promise.all([store.upload(FILE, 'photo'), store.upload(FILE, 'other')]);
    url = new URL(await store.getUrl('photo'));
  });

  test('serves a JPEG that only a private cache may keep, until the expiry', async () => {
    expect(Object.fromEntries((await fetch(url)).headers)).toMatchObject({
      'content-type': 'image/jpeg',
      'cache-control': 'private, max-age=3600',
    });
  });

  test('expires', async () => {
    server.clock.advanceTime(PHOTO_URL_LIFETIME_MS + 1);
    expect((await fetch(url)).status).toBe(403);
  });

  test.each([
    ['key', 'other'],
    ['expiresAt', '9999999999999'],
    ['signature', ''],
  ])('is refused with a changed %s', async (name, value) => {
    url.searchParams.set(name, value);
    expect((await fetch(url)).status).toBe(403);
  });
});
