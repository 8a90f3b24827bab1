import type { Language } from '@orada/domain';

const englishTexts = {
  NSLocationWhenInUseUsageDescription:
    'Orada uses your location to confirm that you are at the site when you submit a form, and to find jobs near you.',
  NSCameraUsageDescription: 'Orada uses the camera to take the photos that a form asks for.',
  NSPhotoLibraryUsageDescription: 'Orada attaches the photos that you choose to a form.',
  // expo-location links Core Motion, so the App Store rejects a build without this text.
  NSMotionUsageDescription:
    'The component that reads your location can also read motion data. Orada does not ask for it or use it.',
};

/** The texts of the iOS permission prompts. Android words its prompts itself. */
export const IOS_PERMISSION_TEXTS: Record<Language, typeof englishTexts> = {
  en: englishTexts,
  tr: {
    NSLocationWhenInUseUsageDescription:
      'Orada, formu gönderirken denetim yerinde olduğunuzu doğrulamak ve yakınınızdaki işleri bulmak için konumunuzu kullanır.',
    NSCameraUsageDescription: 'Orada, formda istenen fotoğrafları çekmek için kamerayı kullanır.',
    NSPhotoLibraryUsageDescription: 'Orada, seçtiğiniz fotoğrafları forma ekler.',
    NSMotionUsageDescription:
      'Konumunuzu okuyan bileşen hareket verilerini de okuyabilir. Orada bu verileri istemez ve kullanmaz.',
  },
};

/**
 * Declared by the project template or a library, but never used. The external storage permissions
 * are not among them, because the camera needs them on Android 7 to 9.
 */
export const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.BROADCAST_CLOSE_SYSTEM_DIALOGS',
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_DATA_SYNC',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.USE_FULL_SCREEN_INTENT',
];
