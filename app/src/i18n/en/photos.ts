import type { CaptureFailure } from '../../types/fieldwork';

export const photos = {
  name: 'Photo {{number}}',
  delete: 'Delete photo {{number}}',
  deleted: 'Photo deleted.',
  refusedTitle: 'Photo {{number}} was not sent',
  source: { camera: 'Camera', library: 'Library' },
  useLibrary: 'Use the library',
  status: {
    processing: 'Preparing',
    unsaved: 'Not saved',
    waiting: 'Waiting to send',
    offline: 'Waiting for a connection',
    uploading: 'Sending',
    sent: 'Sent',
    retrying: 'Not sent yet, trying again',
    refused: 'Not sent',
  },
  summary: {
    processing: '{{count}} being prepared',
    unsaved: '{{count}} will be saved once there is space',
    waiting: '{{count}} waiting to send',
    offline: '{{count}} waiting for a connection',
    uploading: '{{count}} sending',
    sent: '{{count}} sent',
    retrying: '{{count}} will be tried again',
    refused: '{{count}} not sent',
  },
  captureFailure: {
    camera_denied:
      'Orada is not allowed to use the camera. Allow it in settings, or choose a photo from your library.',
    picker_failed: 'The camera or library could not be opened. Please try again.',
    unreadable_image: 'An image could not be read and was left out. Take or choose another one.',
    storage_full: 'There is no room for the photo. Free some space on this phone and try again.',
    form_photo_limit: 'A form can have up to {{limit}} photos. Delete one before adding another.',
    interrupted: 'The phone closed Orada before the photo was saved. Please add it again.',
  } satisfies Record<CaptureFailure, string>,
  viewer: {
    title: 'Photos',
    previous: 'Previous photo',
    next: 'Next photo',
    source: { camera: 'Taken with the camera', library: 'Chosen from the library' },
    unavailable: 'This photo cannot be shown right now.',
    awaitingUpload: 'This photo has not arrived yet.',
  },
};
