import { PHOTO_URL_BATCH_SIZE } from '@orada/domain';

import type { FieldworkContext } from '../context';
import type { PhotoFiles } from './PhotoFiles';

/** Long enough for the thumbnails of one screen to join the same request. */
const BATCH_DELAY_MS = 20;

interface Batch {
  photoIds: string[];
  urlsByPhotoId: Promise<Record<string, string>>;
}

/** Finds where to display a photo from. */
export class PhotoUris {
  private openBatch: Batch | null = null;

  constructor(
    private readonly context: FieldworkContext,
    private readonly files: PhotoFiles,
  ) {}

  async getPhotoUri(assignmentId: string, photoId: string): Promise<string | null> {
    const localUri = await this.files.getUri(assignmentId, photoId);
    if (localUri) return localUri;
    if (!this.openBatch || this.openBatch.photoIds.length === PHOTO_URL_BATCH_SIZE) {
      this.openBatch = this.createBatch();
      void this.files.detectMissingFiles(assignmentId);
    }
    this.openBatch.photoIds.push(photoId);
    return (await this.openBatch.urlsByPhotoId)[photoId] ?? null;
  }

  private createBatch(): Batch {
    const photoIds: string[] = [];
    const fetchUrls = async () => {
      await new Promise((resolve) => setTimeout(resolve, BATCH_DELAY_MS));
      if (this.openBatch?.photoIds === photoIds) this.openBatch = null;
      return (await this.context.server.call('getPhotoUrls', { photoIds })).urlsByPhotoId;
    };
    return { photoIds, urlsByPhotoId: fetchUrls() };
  }
}
