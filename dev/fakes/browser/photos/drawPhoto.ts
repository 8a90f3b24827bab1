import { PHOTO_SCENES } from './photoScenes';

/** Larger than the app's limit, so that compression has to resize it. */
const PHOTO_SIZE = { width: 2000, height: 1500 };

/** Resolves to a JPEG data URI. Consecutive values of `photoIndex` cycle through the scenes. */
export async function drawPhoto(photoIndex: number): Promise<string> {
  const scenes = Object.values(PHOTO_SCENES);
  const scene = scenes[photoIndex % scenes.length];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 800 600">${scene}</svg>`;
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();

  const canvas = Object.assign(document.createElement('canvas'), PHOTO_SIZE);
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', 0.9);
}
