import type { PhotoMetadata } from '@orada/domain';

export interface DisplayPhoto extends Pick<PhotoMetadata, 'id' | 'source' | 'takenAt'> {
  /** Shown in place of the loaded URI. */
  previewUri?: string | null;
  /** It is being compressed, so it cannot be deleted yet. */
  isProcessing?: boolean;
  /** The bytes are still on another phone, so there is no URI to load. */
  isAwaitingUpload?: boolean;
}

/** Resolves to null if the photo has no file and no URL. */
export type PhotoUriLoader = (photoId: string) => Promise<string | null>;
