import * as ImagePicker from 'expo-image-picker';

import { photoPicker } from './photoPicker';

jest.mock('expo-image-picker');

const { getPendingResultAsync, launchCameraAsync, launchImageLibraryAsync } =
  jest.mocked(ImagePicker);

function buildResult(photoCount: number, exif?: object): ImagePicker.ImagePickerResult {
  const assets = Array.from({ length: photoCount }, (_, index) => ({
    uri: `file:///cache/${index}.heic`,
    width: 0,
    height: 0,
    exif,
  }));
  return { canceled: false, assets };
}

it('resolves to the photo that the camera took', async () => {
  launchCameraAsync.mockResolvedValue(buildResult(1));

  expect(await photoPicker.takePhoto()).toEqual({ uri: 'file:///cache/0.heic', takenAt: null });
});

it('resolves to null when the user closes the camera', async () => {
  launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.takePhoto()).toBeNull();
});

it.each([0, 2])('returns %i photos when the library ignores that limit', async (maxCount) => {
  launchImageLibraryAsync.mockResolvedValue(buildResult(5));

  expect(await photoPicker.pickPhotos(maxCount)).toHaveLength(maxCount);
});

it('reads the EXIF capture time as Türkiye time', async () => {
  const exif = { DateTimeOriginal: '2026:03:10 00:30:15' };
  launchImageLibraryAsync.mockResolvedValue(buildResult(1, exif));

  expect(await photoPicker.pickPhotos(1)).toMatchObject([
    { takenAt: Date.parse('2026-03-09T21:30:15Z') },
  ]);
});

it.each([undefined, '', '0000:00:00 00:00:00', '1970:01:01 00:00:00', 20260310])(
  'has no capture time for the EXIF value %p',
  async (value) => {
    launchImageLibraryAsync.mockResolvedValue(buildResult(1, { DateTimeOriginal: value }));

    expect(await photoPicker.pickPhotos(1)).toMatchObject([{ takenAt: null }]);
  },
);

it('recovers the photo that arrived after Android destroyed the activity', async () => {
  getPendingResultAsync.mockResolvedValue(buildResult(1));

  expect(await photoPicker.getPendingPhotos()).toMatchObject([{ uri: 'file:///cache/0.heic' }]);
});

it.each([null, { code: 'ERR_FAILED_TO_READ_FILE', message: 'unreadable' }])(
  'recovers no photo from the pending result %j',
  async (result) => {
    getPendingResultAsync.mockResolvedValue(result);

    expect(await photoPicker.getPendingPhotos()).toEqual([]);
  },
);
