import { fromTurkiyeDateTime, SECOND_MS } from '@orada/domain';
import * as ImagePicker from 'expo-image-picker';

import type { PhotoPicker, PickedPhoto } from '../types/adapters';

/** Below quality 1, Android decodes and encodes the photo at full size before we compress it. */
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

const EXIF_TIME_PATTERN = /^(\d{4}):(\d\d):(\d\d) (\d\d):(\d\d):(\d\d)$/;

/** An EXIF time has no zone. Every site is in Türkiye, so it is read as Türkiye time. */
function parseExifTime(value: unknown): number | null {
  const match = typeof value === 'string' ? EXIF_TIME_PATTERN.exec(value) : null;
  if (!match) return null;
  const [, year, month, day, hour, minute, second] = match;
  const minuteStart = fromTurkiyeDateTime(`${year}-${month}-${day}`, `${hour}:${minute}`);
  // A camera without a clock writes zeros, which parse to NaN, or a date in 1970.
  return minuteStart > 0 ? minuteStart + Number(second) * SECOND_MS : null;
}

function toPhotos({ assets }: ImagePicker.ImagePickerResult): PickedPhoto[] {
  return (assets ?? []).map(({ uri, exif }) => ({
    uri,
    takenAt: parseExifTime(exif?.DateTimeOriginal),
  }));
}

export const photoPicker: PhotoPicker = {
  async requestCameraPermission() {
    return (await ImagePicker.requestCameraPermissionsAsync()).granted;
  },

  async takePhoto() {
    return toPhotos(await ImagePicker.launchCameraAsync(PICKER_OPTIONS))[0] ?? null;
  },

  async pickPhotos(maxCount) {
    // A `selectionLimit` of 0 means unlimited.
    if (maxCount < 1) return [];
    const result = await ImagePicker.launchImageLibraryAsync({
      ...PICKER_OPTIONS,
      exif: true,
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
    // The fallback picker of older Android versions ignores `selectionLimit`.
    return toPhotos(result).slice(0, maxCount);
  },

  async getPendingPhotos() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? toPhotos(result) : [];
  },
};
