import type * as en from '../en/adminJobs';

export const adminJobs: typeof en.adminJobs = {
  newJob: 'Yeni iş',
  search: 'İş ara',
  showOpenJobs: 'Açık işleri göster',
  ended: 'Bitiş: {{day}}',
  timeLeft: '{{duration}} kaldı',
  released: 'Bırakıldı',
  expiredOffers_one: '{{count}} yanıtsız',
  expiredOffers_other: '{{count}} yanıtsız',
  reasonLabel: 'Denetçiye gösterilecek neden',
  keep: 'Vazgeç',
  filters: {
    all: 'Tümü',
    needs_action: 'İşlem bekleyen',
    open: 'Açık',
    assigned: 'Atanan',
    completed: 'Tamamlanan',
    cancelled: 'İptal edilen',
  },
  stages: {
    not_sent: 'Gönderilmedi',
    offered: 'Teklifler gönderildi',
    unmatched: 'Denetçi yok',
    no_active_offers: 'Açık teklif yok',
    reopened: 'Yeniden açıldı',
    window_ended: 'Tarihi geçti',
    assigned: 'Atandı',
    overdue: 'Gecikti',
    in_review: 'İncelemede',
    completed: 'Tamamlandı',
    cancelled: 'İptal edildi',
  },
  actions: {
    send: 'Teklif gönder',
    sendAgain: 'Tekrar gönder',
    changeDates: 'Tarihi değiştir',
    reassign: 'Yeniden ata',
    review: 'İncele',
    duplicate: 'Kopyasını oluştur',
    unassign: 'Atamayı kaldır',
    cancel: 'İşi iptal et',
  },
  empty: {
    needs_action: {
      title: 'Her şey yolunda',
      message: 'Gönderilmeyen, yanıtsız kalan, bırakılan veya geciken işler burada görünür.',
    },
    open: {
      title: 'Açık iş yok',
      message: 'Bir iş oluşturun veya müşterinizin şube listesini içe aktarın.',
    },
    assigned: {
      title: 'Atanan iş yok',
      message: 'Bir denetçinin kabul ettiği işler burada görünür.',
    },
    completed: {
      title: 'Tamamlanan iş yok',
      message: 'Formunu onayladığınız işler burada görünür.',
    },
    cancelled: {
      title: 'İptal edilen iş yok',
      message: 'İptal ettiğiniz işler burada saklanır.',
    },
  },
  send: {
    sent_one: '{{count}} teklif gönderildi.',
    sent_other: '{{count}} teklif gönderildi.',
    noMatch: 'Teklif gönderilmedi: bu işe uygun denetçi yok.',
    allSkipped:
      'Yeni teklif yok: uygun denetçilerin hepsi teklifi zaten aldı, reddetti veya işi daha önce üstlendi.',
    job_not_open: 'Teklif gönderilmedi: bu iş artık açık değil.',
    job_changed: 'Gönderim sırasında iş değişti. Tekrar gönderin.',
    window_ended: 'Teklif gönderilmedi: işin tarihi geçti.',
  },
  bulkSend: {
    sendable_one: '{{count}} iş teklif bekliyor',
    sendable_other: '{{count}} iş teklif bekliyor',
    action: 'Tümünü gönder',
    title_one: '{{count}} iş için teklif gönder',
    title_other: '{{count}} iş için teklif gönder',
    message:
      'Tüm şirketlerin gönderilmemiş ve yanıtsız kalmış işlerini kapsar. Her denetçiye tek bildirim gider.',
    label: 'Gönderilen işler',
    offerCount: 'Teklif',
    unmatchedCount: 'Teklifsiz kalan iş',
    unmatchedHint: 'Bu şubelere gidebilecek denetçi yok veya hepsi teklifi reddetmiş.',
    resume: 'Devam et',
  },
  notices: {
    unmatched:
      'Bu işe uygun denetçi yok. Konumu, iş türünü ve uzmanlığı kontrol edin ya da bölgeden bir denetçi onayladıktan sonra tekrar gönderin.',
    window_ended: 'Ziyaret aralığı geçti. Yeniden teklif göndermek için yeni tarih belirleyin.',
    overdue:
      'Ziyaret aralığı biteli 24 saatten fazla oldu ve form gelmedi. Süreyi uzatın veya işi yeniden atayın.',
    expired:
      'Süresi içinde kabul eden olmadı. Tekrar gönderin veya önce ücreti ya da tarihi değiştirin.',
    noRecipients:
      'Hiçbir denetçide bu iş için açık teklif yok. Konumu, uzmanlığı ve ücreti kontrol edip tekrar gönderin.',
  },
  cancellations: {
    released: '{{name}} işi bıraktı',
    unassigned: 'Ataması kaldırıldı: {{name}}',
    rejected: 'Formu reddedildi: {{name}}',
    job_cancelled: 'Atandıktan sonra iptal edildi: {{name}}',
    account_deleted: 'Denetçi hesabını sildi',
  },
  detail: {
    title: 'İş',
    notFound: 'İş bulunamadı',
    visit: 'Ziyaret',
    accepted: 'Kabul: {{time}}',
    openReview: 'Yanıtlar ve fotoğraflar',
    assignmentLoadFailed: 'Atama bilgisi yüklenemedi.',
  },
  offers: {
    title: 'Teklifler',
    expiry: 'Son tarih: {{time}}',
    loadFailed: 'Teklifler yüklenemedi.',
    listPending: 'Bu teklifler az önce değişti. Liste birkaç dakika içinde hazır olur.',
    statuses: {
      sent: 'Yanıt bekleyen',
      accepted: 'Kabul edilen',
      declined: 'Reddedilen',
      expired: 'Süresi dolan',
      withdrawn: 'Geri çekilen',
    },
  },
  campaign: {
    title: 'Proje',
    size: 'Projede {{total}} iş var',
    hint: 'Toplu tekrar, değişiklik ve iptal',
    message: 'Şirketi, formu ve başlangıcı bu işle aynı olan tüm işler.',
    repeat: 'Yeni tarihlerle tekrarla',
    edit: {
      action: 'Tarihi veya ücreti değiştir',
      title_one: '{{count}} açık işi değiştir',
      title_other: '{{count}} açık işi değiştir',
      changeFee: 'Yeni ücret belirle',
      progress: 'Değiştirilen işler',
      done_one: '{{count}} iş kaydedildi. Teklifleri İşler sekmesinden gönderin.',
      done_other: '{{count}} iş kaydedildi. Teklifleri İşler sekmesinden gönderin.',
    },
    cancel: {
      action: 'Açık işleri iptal et',
      title_one: '{{count}} açık iş iptal edilsin mi?',
      title_other: '{{count}} açık iş iptal edilsin mi?',
      message:
        'Teklifler geri çekilir; kabul edilmiş işler etkilenmez. Bu işlem geri alınamaz, ancak listeyi yeniden aktarabilirsiniz.',
      confirm: 'İşleri iptal et',
      progress: 'İptal edilen işler',
      done_one: '{{count}} iş iptal edildi.',
      done_other: '{{count}} iş iptal edildi.',
    },
  },
  offlineForm: {
    title: 'Çevrimdışı bekleyen bir form olabilir',
    message:
      'Bağlantı yokken gönderilen bir form hâlâ ulaşabilir (en geç {{time}}). Devam ederseniz form kabul edilmez ve ücreti ödenmez.',
  },
  unassign: {
    title: 'Atama kaldırılsın mı?',
    message: 'Denetçiye bildirim gider; işi başkalarına teklif edebilirsiniz.',
    endedMessage:
      'Denetçiye bildirim gider. Ardından işi başkalarına teklif etmek için yeni tarih belirlersiniz.',
    done: 'İş yeniden açıldı.',
  },
  cancel: {
    title: 'İş iptal edilsin mi?',
    openMessage: 'Teklifleri geri çekilir. Bu işlem geri alınamaz.',
    assignedMessage: 'Denetçiye bildirim gider ve ücret ödenmez. Bu işlem geri alınamaz.',
    done: 'İş iptal edildi.',
  },
  firstRun: {
    title: 'Ajansınızı kurun',
    message: 'İlk tekliflerinizi üç adımda gönderin.',
    done: 'Tamamlandı',
    company: {
      title: 'Müşteri şirket ekleyin',
      message: 'Şubelerini denetleyeceğiniz şirket.',
      action: 'Şirket ekle',
    },
    template: {
      title: 'Form yayımlayın',
      message: 'Denetçilerin yerinde yanıtlayacağı sorular. Hazır bir formla başlayabilirsiniz.',
      action: 'Form oluştur',
    },
    job: {
      title: 'İlk işinizi oluşturun',
      message: 'Tek bir şube ya da bütün şube listesi.',
      action: 'İş oluştur',
    },
  },
};

export const jobRefusals: typeof en.jobRefusals = {
  import_column_ambiguous:
    '{{rowNumber}}. satırda birden fazla $t(jobImport.columns.{{column}}) sütunu var. Birini silin veya adını değiştirin.',
  import_column_missing:
    '{{rowNumber}}. satırda $t(jobImport.columns.{{column}}) sütunu yok. Ekleyin veya ilgili sütuna bu adı verin.',
  import_empty:
    'İçe aktarılacak şube yok. Bir dosya seçin veya sütun adlarını altındaki satırlarla birlikte yapıştırın.',
  import_encoding_unsupported:
    'Dosyadaki metin okunamadı. Dosyayı .xlsx veya CSV UTF-8 olarak kaydedip tekrar deneyin.',
  import_file_too_large: 'Liste {{limit}}\u00a0MB sınırını aşıyor. Daha küçük dosyalara bölün.',
  import_header_missing:
    'Sütun adları bulunamadı. Şubelerin üstüne şu satırı ekleyin: Başlık, Adres, Enlem, Boylam.',
  import_quote_unbalanced:
    '{{rowNumber}}. satırda fazladan bir tırnak işareti (") var. Silin veya listeyi .xlsx olarak kaydedin.',
  import_too_many_rows:
    'Liste {{limit, number}} satır sınırını aşıyor. Daha küçük dosyalara bölün.',
  import_workbook_too_large:
    'Bu çalışma kitabı açılamayacak kadar büyük. Yalnızca şube listesini yeni bir dosyaya kopyalayın.',
  import_workbook_unreadable:
    'Dosya bozuk veya bir Excel çalışma kitabı değil. Dosyayı .xlsx veya CSV UTF-8 olarak kaydedip tekrar deneyin.',
  job_not_assigned: 'Bu iş artık bir denetçide değil. Son durumu görmek için geri dönün.',
  job_not_open: 'İş bu arada kabul veya iptal edildi. Son durumu görmek için geri dönün.',
  radius_narrowed: 'Kabulden sonra izin verilen uzaklık yalnızca artırılabilir.',
  tags_required: 'En az bir uzmanlık alanı seçin.',
  window_in_past: 'Bu aralık geçmişte kaldı. Daha ileri bir bitiş seçin.',
  window_reversed: 'Bitiş, başlangıçtan sonra olmalı.',
  window_shortened: 'Kabulden sonra ziyaret aralığı yalnızca uzatılabilir.',
  work_submitted:
    'Form gönderildiği için atama kaldırılamaz ve iş iptal edilemez. Formu inceleyerek karar verin.',
};
