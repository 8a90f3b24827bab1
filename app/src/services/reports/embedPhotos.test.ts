import { FakeDisk } from '../../../../dev/fakes/FakeDisk';
import { FakeImageCompressor } from '../../../../dev/fakes/FakeImageCompressor';
import { FakeTemporaryFiles } from '../../../../dev/fakes/FakeTemporaryFiles';
import { embedPhotos } from './embedPhotos';

let disk;
let imageCompressor;
let temporaryFiles;
let api;
let abortController;
let onProgress;

beforeEach(() => {
  disk = new FakeDisk();
  imageCompressor = new FakeImageCompressor(disk);
  temporaryFiles = new FakeTemporaryFiles(disk);
  api = {
    call: jest.fn(async (_name, { photoIds }) => ({
      urlsByPhotoId: Object.fromEntries(photoIds.map((id) => [id, `url/${id}`])),
    })),
  };
  abortController = new AbortController();
  onProgress = jest.fn();
});

function embedStoredPhotos(photoCount) {
  const photos = Array.from({ length: photoCount }, (_, index) => ({ id: `photo-${index}` }));
  for (const { id } of photos) temporaryFiles.remoteFiles.set(`url/${id}`, `bytes of ${id}`);
  const control = { signal: abortController.signal, onProgress };
  return embedPhotos({ api, imageCompressor, temporaryFiles }, photos, control);
}

test('gives each photo a data URI of its own bytes', async () => {
  const [prefix, base64] = (await embedStoredPhotos(2))[1].dataUri.split(',');
  expect(prefix).toBe('data:image/jpeg;base64');
  expect(atob(base64)).toContain('bytes of photo-1');
});

test('makes no request for a submission without photos', async () => {
  await embedStoredPhotos(0);
  expect(api.call).not.toHaveBeenCalled();
});

test('requests at most 20 URLs at a time', async () => {
  await embedStoredPhotos(45);
  expect(api.call.mock.calls.map(([, { photoIds }]) => photoIds.length)).toEqual([20, 20, 5]);
});

test.each([60, 300])('keeps %i photos within 30 megapixels in total', async (photoCount) => {
  await embedStoredPhotos(photoCount);
  const [{ maxEdgePx }] = imageCompressor.requestedOptions;
  expect(photoCount * maxEdgePx ** 2).toBeLessThanOrEqual(30_000_000);
});

test('reports progress after each photo', async () => {
  await embedStoredPhotos(3);
  expect(onProgress.mock.calls).toEqual([[1], [2], [3]]);
});

test('deletes the files of a photo before it starts the next', async () => {
  onProgress.mockImplementation(() => disk.listTemporaryFiles().length);
  await embedStoredPhotos(2);
  expect(onProgress.mock.results.map(({ value }) => value)).toEqual([0, 0]);
});

test('leaves no file behind when a photo is unreadable', async () => {
  imageCompressor.faults.failCalls('compressImage');
  await expect(embedStoredPhotos(1)).rejects.toThrow('injected failure');
  expect(disk.listTemporaryFiles()).toEqual([]);
});

test('rejects if the server lacks a photo', async () => {
  api.call.mockResolvedValue({ urlsByPhotoId: {} });
  await expect(embedStoredPhotos(1)).rejects.toThrow('photo photo-0 has no URL');
});

test('stops after the current photo when it is aborted', async () => {
  const embedding = embedStoredPhotos(60);
  abortController.abort();
  await expect(embedding).rejects.toThrow('aborted at doneCount 1');
});
