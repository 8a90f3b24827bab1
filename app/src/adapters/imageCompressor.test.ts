import { ImageManipulator } from 'expo-image-manipulator';

import { imageCompressor } from './imageCompressor';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockDecodedImage(size: { width: number; height: number }) {
  const image = {
    ...size,
    saveAsync: jest.fn().mockResolvedValue({ uri: 'file:///cache/compressed.jpg' }),
    release: jest.fn(),
  };
  const context = { renderAsync: async () => image, resize: jest.fn(), release: jest.fn() };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  return { image, context };
}

function compressImage() {
  return imageCompressor.compressImage('file:///cache/1.heic', { maxEdgePx: 1600, quality: 0.7 });
}

it.each([
  [{ width: 4032, height: 3024 }, { width: 1600 }],
  [{ width: 3024, height: 4032 }, { height: 1600 }],
])('resizes an image of %j by its long edge', async (size, expectedSize) => {
  const { context } = mockDecodedImage(size);

  await compressImage();

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

it('does not upscale a small image', async () => {
  const { context } = mockDecodedImage({ width: 800, height: 600 });

  await compressImage();

  expect(context.resize).not.toHaveBeenCalled();
});

it('encodes even a small image as JPEG, which drops its EXIF data', async () => {
  const { image } = mockDecodedImage({ width: 800, height: 600 });

  await compressImage();

  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.7 });
});

it('releases the context and both rendered images when saving fails', async () => {
  const { image, context } = mockDecodedImage({ width: 4032, height: 3024 });
  image.saveAsync.mockRejectedValue(new Error('disk is full'));

  await expect(compressImage()).rejects.toThrow('disk is full');

  expect(image.release).toHaveBeenCalledTimes(2);
  expect(context.release).toHaveBeenCalledTimes(1);
});
