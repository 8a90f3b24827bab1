import type { Page } from '@playwright/test';

/** An APP1 segment whose only tag is Orientation 6: turn 90° clockwise to display. */
const EXIF_SEGMENT = Buffer.from(
  [
    'ffe1 0022', // The marker and the length.
    '45786966 0000', // "Exif".
    '4d4d 002a 00000008', // A big-endian TIFF header.
    '0001', // The tag count.
    '0112 0003 00000001 00060000', // Orientation: one short, of value 6.
    '00000000', // No further directory.
  ]
    .join('')
    .replaceAll(' ', ''),
  'hex',
);

/** Returns a 2400 × 1600 JPEG that displays as a portrait with a red top-left quadrant. */
export async function createSidewaysJpeg(page: Page): Promise<Buffer> {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 2400, height: 1600 });
    const context = canvas.getContext('2d');
    context.fillStyle = 'blue';
    context.fillRect(0, 0, 2400, 1600);
    context.fillStyle = 'red';
    context.fillRect(0, 800, 1200, 800);
    return canvas.toDataURL('image/jpeg');
  });
  const jpeg = Buffer.from(dataUrl.split(',')[1], 'base64');
  return Buffer.concat([jpeg.subarray(0, 2), EXIF_SEGMENT, jpeg.subarray(2)]);
}

/** Returns the size of the image at `url`, and whether its top-left quadrant is red. */
export function inspectImage(page: Page, url: string) {
  return page.evaluate(async (src) => {
    const image = Object.assign(new Image(), { src });
    await image.decode();
    const context = document.createElement('canvas').getContext('2d');
    context.drawImage(image, 0, 0);
    const [red, , blue] = context.getImageData(10, 10, 1, 1).data;
    return { width: image.naturalWidth, height: image.naturalHeight, isTopLeftRed: red > blue };
  }, url);
}
