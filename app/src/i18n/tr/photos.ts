import type * as en from '../en/photos';

export const photos: typeof en.photos = {
  name: '{{number}}. fotoğraf',
  delete: '{{number}}. fotoğrafı sil',
  deleted: 'Fotoğraf silindi.',
  refusedTitle: '{{number}}. fotoğraf gönderilemedi',
  source: { camera: 'Kamera', library: 'Galeri' },
  useLibrary: 'Galeriden seç',
  status: {
    processing: 'Hazırlanıyor',
    unsaved: 'Kaydedilmedi',
    waiting: 'Gönderilmeyi bekliyor',
    offline: 'Bağlantı bekliyor',
    uploading: 'Gönderiliyor',
    sent: 'Gönderildi',
    retrying: 'Henüz gönderilemedi, tekrar denenecek',
    refused: 'Gönderilemedi',
  },
  summary: {
    processing: '{{count}} fotoğraf hazırlanıyor',
    unsaved: '{{count}} fotoğraf yer açılınca kaydedilecek',
    waiting: '{{count}} fotoğraf sırada',
    offline: '{{count}} fotoğraf bağlantı bekliyor',
    uploading: '{{count}} fotoğraf gönderiliyor',
    sent: '{{count}} fotoğraf gönderildi',
    retrying: '{{count}} fotoğraf tekrar denenecek',
    refused: '{{count}} fotoğraf gönderilemedi',
  },
  captureFailure: {
    camera_denied:
      'Orada’nın kamera izni yok. Ayarlardan izin verin veya galerinizden bir fotoğraf seçin.',
    picker_failed: 'Kamera veya galeri açılamadı. Lütfen tekrar deneyin.',
    unreadable_image: 'Bir görsel okunamadığı için eklenmedi. Başka bir fotoğraf çekin veya seçin.',
    storage_full: 'Fotoğraf için yer kalmadı. Telefonda yer açıp tekrar deneyin.',
    form_photo_limit:
      'Bir forma en fazla {{limit}} fotoğraf eklenebilir. Yenisini eklemek için birini silin.',
    interrupted: 'Uygulama, fotoğraf kaydedilmeden kapandı. Lütfen fotoğrafı yeniden ekleyin.',
  },
  viewer: {
    title: 'Fotoğraflar',
    previous: 'Önceki fotoğraf',
    next: 'Sonraki fotoğraf',
    source: { camera: 'Kamerayla çekildi', library: 'Galeriden seçildi' },
    unavailable: 'Bu fotoğraf şu anda gösterilemiyor.',
    awaitingUpload: 'Bu fotoğraf henüz ulaşmadı.',
  },
};
