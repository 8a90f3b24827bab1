export { getPhotoUrls } from './getPhotoUrls';
export { removeUnreferencedPhotos } from './removeUnreferencedPhotos';
export { serveMedia } from './serveMedia';
export { uploadPhoto } from './uploadPhoto';
