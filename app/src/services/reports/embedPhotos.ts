import { PHOTO_URL_BATCH_SIZE, type PhotoMetadata } from '@orada/domain';

import type { Adapters } from '../../types/adapters';
import type { ApiClient } from '../api/ApiClient';
import { splitIntoChunks } from '../splitIntoChunks';
import { completeStep } from './completeStep';
import type { EmbeddedPhoto, TaskControl } from './types';

/** The print view decodes all photos at once, at 4 bytes a pixel, so they share this budget. */
const MAX_TOTAL_PIXEL_COUNT = 30_000_000;
const MAX_EDGE_PX = 1_200;
const JPEG_QUALITY = 0.65;

interface Dependencies extends Pick<Adapters, 'imageCompressor' | 'temporaryFiles'> {
  api: ApiClient;
}

function calculateMaxEdgePx(photoCount: number): number {
  return Math.min(MAX_EDGE_PX, Math.floor(Math.sqrt(MAX_TOTAL_PIXEL_COUNT / photoCount)));
}

async function downloadAsDataUri(
  { imageCompressor, temporaryFiles }: Dependencies,
  url: string,
  maxEdgePx: number,
): Promise<string> {
  const originalUri = await temporaryFiles.downloadFile(url);
  const resizedUri = await imageCompressor
    .compressImage(originalUri, { maxEdgePx, quality: JPEG_QUALITY })
    .finally(() => temporaryFiles.deleteFile(originalUri));
  const base64 = await temporaryFiles
    .readBase64(resizedUri)
    .finally(() => temporaryFiles.deleteFile(resizedUri));
  return `data:image/jpeg;base64,${base64}`;
}

/**
 * Converts the photos to data URIs, one at a time, because the print view on iOS cannot read local
 * files. Rejects if any photo fails, so that a client never gets an incomplete report.
 */
export async function embedPhotos(
  dependencies: Dependencies,
  photos: PhotoMetadata[],
  control: TaskControl,
): Promise<EmbeddedPhoto[]> {
  const maxEdgePx = calculateMaxEdgePx(photos.length);
  const embeddedPhotos: EmbeddedPhoto[] = [];
  // A URL expires, so each batch is requested just before its downloads.
  for (const batch of splitIntoChunks(photos, PHOTO_URL_BATCH_SIZE)) {
    const photoIds = batch.map(({ id }) => id);
    const { urlsByPhotoId } = await dependencies.api.call('getPhotoUrls', { photoIds });
    for (const photo of batch) {
      const url = urlsByPhotoId[photo.id];
      if (!url) throw new Error(`photo ${photo.id} has no URL`);
      const dataUri = await downloadAsDataUri(dependencies, url, maxEdgePx);
      embeddedPhotos.push({ ...photo, dataUri });
      completeStep(control, embeddedPhotos.length);
    }
  }
  return embeddedPhotos;
}
