import { defineCallable } from '../core/defineFunction';

export const getPhotoUrls = defineCallable(
  'getPhotoUrls',
  { callers: ['approved', 'admin'], secrets: ['MEDIA_URL_KEY'] },
  async ({ collections, mediaStore }, { photoIds }, caller) => {
    const urlsByPhotoId: Record<string, string> = {};
    await Promise.all(
      photoIds.map(async (photoId) => {
        const photo = (await collections.photos.doc(photoId).get()).data();
        if (photo && (caller.role === 'admin' || photo.inspectorId === caller.id)) {
          urlsByPhotoId[photoId] = await mediaStore.getUrl(photo.storageKey);
        }
      }),
    );
    return { urlsByPhotoId };
  },
);
