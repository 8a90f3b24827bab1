import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import type { ImageCompressor } from '../types/adapters';

export const imageCompressor: ImageCompressor = {
  async compressImage(uri, { maxEdgePx, quality }) {
    const context = ImageManipulator.manipulate(uri);
    let original: ImageRef | undefined;
    let resized: ImageRef | undefined;
    try {
      // Decoding applies the EXIF orientation, so only the decoded size identifies the long edge.
      original = await context.renderAsync();
      const { width, height } = original;
      if (Math.max(width, height) > maxEdgePx) {
        context.resize(width >= height ? { width: maxEdgePx } : { height: maxEdgePx });
        resized = await context.renderAsync();
      }
      const image = resized ?? original;
      return (await image.saveAsync({ format: SaveFormat.JPEG, compress: quality })).uri;
    } finally {
      // A decoded 50 MP photo holds about 200 MB of native memory.
      resized?.release();
      original?.release();
      context.release();
    }
  },
};
