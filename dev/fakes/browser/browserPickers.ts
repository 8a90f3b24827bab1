import type { DocumentPicker, PhotoPicker } from '../../../app/src/types/adapters';
import { deviceSettingsStore } from './deviceSettingsStore';
import { drawPhoto } from './photos/drawPhoto';

function chooseFiles(options: { accept: string; multiple: boolean }): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), options, { type: 'file' });
  input.hidden = true;
  document.body.append(input);
  return new Promise((resolve) => {
    function finishSelection() {
      resolve(Array.from(input.files ?? []));
      input.remove();
    }
    input.addEventListener('change', finishSelection);
    input.addEventListener('cancel', finishSelection);
    input.click();
  });
}

let takenPhotoCount = 0;

export const browserPhotoPicker: PhotoPicker = {
  requestCameraPermission: async () => deviceSettingsStore.getState().camera !== 'denied',

  async takePhoto() {
    const { camera } = deviceSettingsStore.getState();
    if (camera === 'denied') throw new Error('camera permission is denied');
    if (camera === 'stays_open') return new Promise(() => {});
    return { uri: await drawPhoto(takenPhotoCount++), takenAt: null };
  },

  async pickPhotos(maxCount) {
    const files = await chooseFiles({ accept: 'image/*', multiple: maxCount > 1 });
    return files
      .slice(0, maxCount)
      .map((file) => ({ uri: URL.createObjectURL(file), takenAt: null }));
  },

  /** A reload is a process kill, after which Android has no pending result either. */
  getPendingPhotos: async () => [],
};

export const browserDocumentPicker: DocumentPicker = {
  async pickSpreadsheet() {
    const [file] = await chooseFiles({ accept: '.csv,.xlsx', multiple: false });
    return file ? { uri: URL.createObjectURL(file), name: file.name, byteCount: file.size } : null;
  },
};
