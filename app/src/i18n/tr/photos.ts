import type * as en from '../en/photos';

export const photos: typeof en.photos = {};
