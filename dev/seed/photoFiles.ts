import { join } from 'node:path';

import { PHOTO_SCENES } from '../fakes/browser/photos/photoScenes';

export type PhotoName = keyof typeof PHOTO_SCENES;

export const PHOTO_NAMES = Object.keys(PHOTO_SCENES) as PhotoName[];

export function getPhotoPath(name: PhotoName): string {
  return join(__dirname, 'photos', `${name}.jpg`);
}

/** Returns the paths of `photoCount` JPEG files, repeating the files as often as needed. */
export function listPhotoPaths(photoCount: number): string[] {
  const paths = PHOTO_NAMES.map(getPhotoPath);
  const repeatCount = Math.ceil(photoCount / paths.length);
  return Array.from({ length: repeatCount }, () => paths)
    .flat()
    .slice(0, photoCount);
}
