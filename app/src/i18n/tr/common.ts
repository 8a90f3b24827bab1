import type * as en from '../en/common';

export const common: typeof en.common = {
  back: 'Geri',
  cancel: 'Vazgeç',
  choose: 'Seçin',
  clearSearch: 'Aramayı temizle',
  close: 'Kapat',
  delete: 'Sil',
  done: 'Tamam',
  edit: 'Düzenle',
  fraction: '{{number}}/{{total}}',
  goBack: 'Geri dön',
  loading: 'Yükleniyor',
  moreActions: 'Diğer işlemler',
  next: 'İleri',
  nextStep: 'İleri: {{step}}',
  openSettings: 'Ayarları aç',
  optional: 'İsteğe bağlı',
  reasonRequired: 'Önce kısa bir açıklama yazın.',
  retry: 'Tekrar dene',
  save: 'Kaydet',
  search: 'Ara',
  showMore: 'Daha fazla göster',
  step: 'Adım {{step}}/{{total}}',
  undo: 'Geri al',
  noMatchesTitle: 'Sonuç yok',
  noMatchesMessage:
    'Aramanızla eşleşen sonuç yok. Yazımı kontrol edin veya daha az kelime deneyin.',
  deletedAccount: 'Silinmiş hesap',
  discardChanges: {
    title: 'Değişiklikler silinsin mi?',
    message: 'Buraya girdikleriniz henüz kaydedilmedi.',
    confirm: 'Sil',
    dismiss: 'Düzenlemeye dön',
  },
  language: {
    label: 'Dil',
    device: 'Telefonun dili',
    en: 'English',
    tr: 'Türkçe',
  },
  map: {
    label: '{{coordinates}} konumunu gösteren harita',
    unavailable: 'Harita bu sürümde kullanılamıyor.',
  },
};

export const connection: typeof en.connection = {
  offline: 'Çevrimdışısınız.',
  notRefreshed: 'Yenilenemedi.',
  updated: 'Son güncelleme: {{time}}.',
  requiresConnection: 'Bunun için internet bağlantısı gerekiyor.',
  requiresSignIn: 'Bunun için yeniden giriş yapın.',
  sessionLost: 'Oturumunuz kapandı. Kaydettikleriniz bu telefonda güvende.',
  signIn: 'Giriş yap',
  signedOutTitle: 'Devam etmek için giriş yapın',
  offlineTitle: 'Çevrimdışısınız',
  offlineMessage: 'Bağlantı gelir gelmez yüklenecek.',
  loadFailedTitle: 'Yüklenemedi',
};

export const errors: typeof en.errors = {
  timeout: 'İşlem çok uzun sürdü. Bağlantınızı kontrol edip tekrar deneyin.',
  unreachable: 'Sunucuya ulaşılamadı. Bağlantınızı kontrol edip tekrar deneyin.',
  signed_out: 'Bunun için yeniden giriş yapın.',
  unexpected: 'Bir sorun oluştu. Lütfen tekrar deneyin.',
  crashTitle: 'Bir sorun oluştu',
  crashMessage: 'Bu ekran beklenmedik şekilde kapandı. Kaydettiğiniz her şey güvende.',
  crashAction: 'Başa dön',
  storageTitle: 'Verileriniz açılamadı',
  storageMessage:
    'Telefonun depolama alanı okunamadı. Hiçbir şey silinmedi. Biraz yer açın veya telefonu yeniden başlatıp tekrar deneyin.',
};

export const commonRefusals: typeof en.commonRefusals = {
  invalid_input: 'İşlem kabul edilmedi. Girdiklerinizi kontrol edin veya uygulamayı güncelleyin.',
  not_found: 'Bu kayıt artık yok.',
  not_permitted: 'Hesabınızın bu işlem için yetkisi yok.',
};

export const time: typeof en.time = {
  today: 'Bugün',
  tomorrow: 'Yarın',
  yesterday: 'Dün',
  justNow: 'az önce',
  ago: '{{duration}} önce',
  seconds: '{{count}}\u00a0sn',
  minutes: '{{count}}\u00a0dk',
  hours: '{{count}}\u00a0sa',
  days_one: '{{count}}\u00a0gün',
  days_other: '{{count}}\u00a0gün',
};

export const formSummary: typeof en.formSummary = {
  questions_one: '{{count}} soru',
  questions_other: '{{count}} soru',
  sections_one: '{{count}} bölüm',
  sections_other: '{{count}} bölüm',
  size: '{{sections}}, {{questions}}',
  conditionalSize: '{{sections}}, en fazla {{questions}}',
  noPhotos: 'Fotoğraf gerekmiyor',
  exactPhotos_one: '{{count}} fotoğraf',
  exactPhotos_other: '{{count}} fotoğraf',
  maxPhotos_one: 'En fazla {{count}} fotoğraf',
  maxPhotos_other: 'En fazla {{count}} fotoğraf',
  photoRange: '{{min}}–{{max}} fotoğraf',
  submitOnSite: 'Yerinde gönderin',
  withinRadius: 'İşaretli noktaya en fazla {{distance}} uzaklıkta',
};

export const tabs: typeof en.tabs = {
  offers: 'Teklifler',
  myJobs: 'İşlerim',
  earnings: 'Kazançlar',
  profile: 'Profil',
  jobs: 'İşler',
  review: 'İnceleme',
  inspectors: 'Denetçiler',
  settings: 'Ayarlar',
  withCount: '{{label}}, {{count}} bekleyen',
};
