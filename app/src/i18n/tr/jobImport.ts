import type * as en from '../en/jobImport';

export const jobImport: typeof en.jobImport = {
  title: 'İçe aktar',
  shared: 'Listedeki tüm şubeler için geçerlidir.',
  create_one: '{{count}} iş oluştur',
  create_other: '{{count}} iş oluştur',
  later: 'Sonra',
  progressLabel: 'Aktarılan işler',
  existing_one: '{{count}} iş daha önce aktarılmıştı; değiştirilmedi.',
  existing_other: '{{count}} iş daha önce aktarılmıştı; değiştirilmedi.',
  columns: {
    title: 'Başlık',
    address: 'Adres',
    lat: 'Enlem',
    lng: 'Boylam',
    coordinates: 'Koordinat',
  },
  source: {
    title: 'Şube listesini ekleyin',
    message:
      'Her satır bir iş olur. Başlık, adres, enlem ve boylam sütunları gerekir; sırası önemli değil.',
    pickFile: 'Excel veya CSV seç',
    pasteLabel: 'Ya da satırları sütun adlarıyla yapıştırın',
    limits: 'En fazla {{rows}} satır ve {{size}}\u00a0MB.',
    action: 'Listeyi kontrol et',
  },
  preview: {
    title: 'Satırları kontrol edin',
    sheet: 'Aktarılacak sayfa',
    origins: {
      text: 'Yapıştırılan satırlar',
      jobs: 'Önceki işlerin şubeleri, güncel konumlarıyla',
    },
    ignoredColumns: 'Kullanılmayan sütunlar: {{names}}',
    row: 'Satır {{rowNumber}}',
    groups: {
      invalid: 'Atlanan',
      doubtful: 'Şüpheli',
      ready: 'Hazır',
    },
    includeDoubtful: 'Bu satırları da aktar',
    selected_one: '{{count}} satır aktarılacak.',
    selected_other: '{{count}} satır aktarılacak.',
    nothingReady: 'Aktarılmaya hazır satır yok.',
  },
  errors: {
    extra_cells:
      'Bu satırda sütun sayısından fazla hücre var. Her sütuna ad verin ve virgül içeren değerleri tırnak içine alın.',
    title_missing: 'Başlık boş.',
    title_too_long: 'Başlık {{value}} karakterden uzun.',
    address_missing: 'Adres boş.',
    address_too_long: 'Adres {{value}} karakterden uzun.',
    coordinates_missing: 'Enlem veya boylam boş.',
    coordinates_invalid:
      '“{{value}}” geçerli bir konum değil. 40,98412 ve 29,02631 gibi derece değerleri girin.',
    coordinates_swapped: 'Enlem ile boylam yer değiştirmiş görünüyor: {{value}}.',
    duplicate_row: '{{value}}. satırın tekrarı.',
  },
  warnings: {
    outside_turkiye: 'Bu nokta Türkiye dışında.',
    coordinates_imprecise: 'Koordinatlar yuvarlanmış; konum işletmeden uzakta olabilir.',
  },
  confirm: {
    title_one: '{{count}} iş oluşturulsun mu?',
    title_other: '{{count}} iş oluşturulsun mu?',
    message: 'Siz gönderene kadar teklif gitmez.',
    total: 'Toplam {{total}}',
    perJob: 'İş başına {{fee}}',
    action: 'Oluştur',
  },
  phases: {
    creating: {
      title: 'İşler oluşturuluyor',
      message: 'İşlem bitene kadar Orada’yı açık tutun.',
    },
    created: {
      title: 'İşleriniz hazır',
      message: 'Teklifleri şimdi gönderin; her denetçiye tek bildirim gider.',
    },
    sending: {
      title: 'Teklifler gönderiliyor',
      message: 'İşlem bitene kadar Orada’yı açık tutun.',
    },
    finished: {
      title: 'Aktarım tamamlandı',
      message: 'Teklifsiz kalan işler “İşlem bekleyen” altında görünür.',
    },
    interrupted: {
      title: 'Duraklatıldı',
      message: 'Hiçbir şey kaybolmadı. Kaldığınız yerden devam edin; hiçbir kayıt yinelenmez.',
    },
  },
  stop: {
    title: 'Durdurulsun mu?',
    creating:
      'Oluşturulan işler kalır. Kalanlar için aynı listeyi aynı tarihlerle yeniden aktarın.',
    sending:
      'Gönderilen teklifler kalır. Kalanları İşler sekmesindeki “Tümünü gönder” ile iletebilirsiniz.',
    confirm: 'Durdur',
    dismiss: 'Devam et',
  },
};
