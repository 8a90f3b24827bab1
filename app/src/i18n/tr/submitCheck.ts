import type * as en from '../en/submitCheck';

export const submitCheck: typeof en.submitCheck = {
  title: 'Gönderim kontrolü',
  submit: 'Gönder',
  backToForm: 'Forma dön',
  backToJobs: 'İşlerim',
  liveNote: 'Siz hareket ettikçe güncellenir.',
  helpTitle: 'Zaten işletmede misiniz?',
  helpMessage:
    'Ajans, işaretli noktayı düzeltebilir veya alanı genişletebilir. Bu ekran kendiliğinden güncellenir.',
  noTracking: 'Arka planda takip yok',
  privacyNote: 'Konumunuz yalnızca bir kez, bu formla gönderilir.',
  diagram: {
    label: 'İşletmeyi ve {{radius}} çevresini gösteren şema',
    north: 'K',
    you: 'Siz',
  },
  positionFailures: {
    services_off: 'Bu telefonda konum kapalı. Açıp tekrar deneyin.',
    permission_denied: 'Orada’nın konumunuzu kullanma izni yok. Ayarlardan izin verin.',
    no_fix: 'Konumunuz bulunamadı. Dışarı çıkın veya bir pencereye yaklaşıp tekrar deneyin.',
  },
  states: {
    passed: { title: 'İşletmedesiniz', message: '{{company}} · {{address}}' },
    searching: {
      title: 'Konumunuz aranıyor',
      message: 'Arama birkaç saniye sürer; dışarıda veya pencere yanında daha hızlıdır.',
    },
    too_far: {
      title: 'İşletmeden {{distance}} uzaktasınız',
      message: 'Göndermek için {{direction}} yönünde yaklaşık {{remainingDistance}} yürüyün.',
      distantMessage: 'İşletme {{direction}} yönünde: {{address}}.',
    },
    inaccurate: {
      title: 'Konumunuz yeterince hassas değil',
      message:
        'Sapma en fazla {{maxAccuracy}} olmalı. Wi-Fi’yi açın, girişe veya bir pencereye yaklaşıp biraz bekleyin.',
    },
    timed_out: {
      title: 'Konumunuz bulunamadı',
      message:
        'Aramaya devam ediyoruz. Wi-Fi’yi açın, girişe veya bir pencereye yaklaşın. Yanıtlarınız kayıtlı.',
    },
    mocked: {
      title: 'Sahte konum algılandı',
      message:
        'Bir uygulama bu telefona sahte konum veriyor. Geliştirici seçeneklerinden sahte konumu kapatıp tekrar deneyin.',
    },
    window_not_started: {
      title: 'Göndermek için henüz erken',
      message:
        'Ziyaret aralığı {{windowStart}} itibarıyla başlıyor. Yanıtlarınız o zamana kadar saklanır.',
    },
    window_ended: {
      title: 'Ziyaret aralığı sona erdi',
      message:
        'Süre {{windowEnd}} itibarıyla doldu. Yanıtlarınız kayıtlı. Ajanstan süreyi uzatmasını isteyin.',
    },
    wrong_clock: {
      title: 'Telefonunuzun saati yanlış',
      message: 'Telefon ayarlarından otomatik tarih ve saati açıp tekrar deneyin.',
    },
    services_off: {
      title: 'Konum kapalı',
      message: 'İşletmede olduğunuzu doğrulayabilmemiz için telefon ayarlarından Konum’u açın.',
    },
    approximate_permission: {
      title: 'Tam konumu açın',
      message:
        'Yaklaşık konum, işletmede olduğunuzu göstermeye yetmez. Ayarlardan Orada için tam konumu açın.',
    },
    permission_denied: {
      title: 'Göndermek için konum izni verin',
      message: 'Konumunuz, müşteri için ziyaretin kanıtıdır; konum olmadan form gönderilemez.',
    },
    preparing_photos: {
      title: 'Fotoğraflar hazırlanıyor',
      message: 'Birkaç saniye sürer. Yerinizden ayrılmayın; hazır olunca formu gönderebilirsiniz.',
    },
    incomplete_form: {
      title: 'Form tamamlanmadı',
      message: 'Eksik veya düzeltilmesi gereken yanıtlar var. Göndermek için bunları tamamlayın.',
    },
  },
  directions: {
    north: 'kuzey',
    northEast: 'kuzeydoğu',
    east: 'doğu',
    southEast: 'güneydoğu',
    south: 'güney',
    southWest: 'güneybatı',
    west: 'batı',
    northWest: 'kuzeybatı',
  },
  conditions: {
    distance: 'Uzaklık',
    accuracy: 'Hassasiyet',
    fix: 'Konum alındı',
    window: 'Ziyaret aralığı',
    form: 'Form',
  },
  results: { met: 'uygun', failed: 'uygun değil', unknown: 'henüz bilinmiyor' },
  values: {
    unknown: 'Bilinmiyor',
    justNow: 'Az önce',
    mocked: 'Sahte konum',
    wrongClock: 'Saat farklı',
    window_open: 'Bitiş: {{time}}',
    window_not_started: 'Başlangıç: {{time}}',
    window_ended: 'Bitti: {{time}}',
  },
  notSubmitted: 'Form gönderilmedi',
  storageFailure:
    'Form bu telefona kaydedilemedi. İşletmeden ayrılmadan biraz yer açın ve Gönder’e yeniden basın.',
  confirmation: {
    queuedTitle: 'Artık ayrılabilirsiniz',
    queuedMessage:
      'Formunuzun gönderilmesi için internete bağlanıp Orada’yı açın. Son tarih: <bold>{{deadline}}</bold>.',
    signInMessage:
      'Oturumunuz kapandı. Formunuzun gönderilmesi için giriş yapın. Son tarih: <bold>{{deadline}}</bold>.',
    sentTitle: 'Form gönderildi',
    sentMessage: 'Artık ayrılabilirsiniz. İnceleme bitince size haber vereceğiz.',
    locationConfirmed: 'Konum doğrulandı',
    locationDetail: '{{distance}} mesafeden, {{time}}',
    form: {
      queued: 'Form gönderilmeyi bekliyor',
      sending: 'Form gönderiliyor',
      sent: 'Form ulaştı',
    },
    savedAnswers_one: '{{count}} yanıt bu telefonda kayıtlı',
    savedAnswers_other: '{{count}} yanıt bu telefonda kayıtlı',
    receivedAnswers_one: '{{count}} yanıt alındı',
    receivedAnswers_other: '{{count}} yanıt alındı',
    photosPending: 'Kalanlar otomatik gönderilir',
    photosDone: 'Bekleyen fotoğraf yok',
    fee: 'İncelemeden sonra {{fee}}',
    feeDetail: 'Kazançlar sekmesinden takip edin',
    workKept: 'Hiçbir şey kaybolmadı',
    workKeptDetail: 'Yanıtlarınız ve fotoğraflarınız kayıtlı',
  },
};
