import type * as en from '../en/form';

export const form: typeof en.form = {
  finish: 'Kontrol et ve gönder',
  skip: 'Şimdilik geç',
  save: {
    saved: 'Kayıtlı',
    saving: 'Kaydediliyor',
    error: 'Kaydedilmedi',
    errorMessage: 'Son değişiklikler kaydedilmedi. Telefonda yer açın.',
    offline: 'Her şey bu telefonda kayıtlı.',
  },
  section: {
    position: 'Bölüm {{number}}/{{total}}',
    choose: '{{title}}, başka bir bölüm seç',
    pickerTitle: 'Bölümler',
    progress: 'Yanıtlanan sorular',
    answered: '{{answered}}/{{total}} yanıtlandı',
    remaining: '{{count}} eksik',
    noQuestions: 'Yanıtlanacak soru yok',
    noQuestionsMessage: 'Önceki yanıtlarınıza göre bu bölümü doldurmanız gerekmiyor.',
    issues_one: 'Bu bölümde {{count}} soru eksik',
    issues_other: 'Bu bölümde {{count}} soru eksik',
    showIssue: 'Göster',
  },
  question: {
    chooseOne: 'Birini seçin',
    chooseMany: 'Uygun olanların hepsini seçin',
    lowestRating: 'Çok kötü',
    highestRating: 'Çok iyi',
    textPlaceholder: 'Yanıtınızı yazın',
    numberPlaceholder: 'Sayı girin',
    changeSign: 'Artı ile eksi arasında geçiş yap',
    clear: 'Temizle',
    clearLabel: 'Yanıtı temizle: {{question}}',
    flagged: 'Düzeltme istendi',
  },
  answer: {
    yes: 'Evet',
    no: 'Hayır',
    rating: '{{value}} / {{max}}',
    none: 'Yanıtlanmadı',
  },
  failure: {
    chooseAnswer: 'Bir yanıt seçin.',
    chooseAtLeastOne: 'En az birini seçin.',
    writeAnswer: 'Bir yanıt yazın.',
    addPhoto: 'Bir fotoğraf ekleyin.',
    enterNumber: '12 veya 2,5 gibi bir sayı girin.',
    ambiguousNumber:
      'Bu sayı iki türlü okunabilir. {{leadingDigits}}{{trailingDigits}} veya {{leadingDigits}},{{trailingDigits}} yazın.',
    textTooLong: 'Bir yanıt en fazla {{limit}} karakter olabilir.',
    tooFewPhotos_one: '{{count}} fotoğraf daha ekleyin.',
    tooFewPhotos_other: '{{count}} fotoğraf daha ekleyin.',
    noPhotos_one: '{{count}} fotoğraf ekleyin.',
    noPhotos_other: '{{count}} fotoğraf ekleyin.',
    tooManyPhotos_one: '{{count}} fotoğraf silin.',
    tooManyPhotos_other: '{{count}} fotoğraf silin.',
  },
  missing: {
    title_one: '{{count}} soru eksik',
    title_other: '{{count}} soru eksik',
    message: 'Bunları tamamlayınca formu gönderebilirsiniz.',
  },
  returned: {
    title: 'Formda düzeltme istendi',
    submitAtSite: 'Yeniden göndermek için işletmede olmalısınız.',
    questions: 'Düzeltilecek sorular',
    showQuestions_one: 'İlgili soruyu göster',
    showQuestions_other: 'İlgili {{count}} soruyu göster',
  },
  queued: {
    title: 'Gönderilmeyi bekliyor',
    message: 'Bu form, konum kontrolünüzle birlikte kaydedildi ve otomatik olarak gönderilecek.',
    showStatus: 'Durumu gör',
    editTitle: 'Form düzenlensin mi?',
    editMessage:
      'Düzenlerseniz konum kontrolünüz silinir. Formu işletmede yeniden göndermeniz gerekir.',
    editConfirm: 'Yine de düzenle',
    editFailed: 'Form yeniden açılamadı. Telefonda yer açıp tekrar deneyin.',
  },
  submitted: {
    title: 'Form gönderildi',
    message: 'Yanıtlarınızı yalnızca düzeltme istenirse değiştirebilirsiniz.',
  },
  cancelled: {
    message: 'Yanıtlarınızı okuyabilirsiniz, ancak değiştiremez veya gönderemezsiniz.',
  },
  unavailable: {
    downloadTitle: 'Form henüz indirilmedi',
    downloadFailedTitle: 'Form indirilemedi',
    downloadMessage:
      'Bağlantınızı kontrol edip tekrar deneyin. Form bir kez indirildikten sonra internetsiz de çalışır.',
    readFailedTitle: 'Yanıtlarınız açılamadı',
    damagedTitle: 'Bu yanıtlar bozulmuş',
    damagedMessage:
      'Bu form için telefona kaydedilenler artık okunamıyor. Diğer işleriniz etkilenmedi.',
    reset: 'Baştan başla',
    resetTitle: 'Baştan başlansın mı?',
    resetMessage:
      'Bozulan yanıtlar silinecek. Bu formu daha önce gönderdiyseniz o kopyadan devam edersiniz.',
  },
  preview: {
    badge: 'Önizleme',
    message: 'Denetçiler formu böyle görür. Buraya girdikleriniz kaydedilmez.',
    noPhotos: 'Denetçiler buraya fotoğraf ekler. Önizlemede fotoğraf eklenemez.',
  },
};
