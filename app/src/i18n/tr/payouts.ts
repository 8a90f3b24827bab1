import type * as en from '../en/payouts';

export const payouts: typeof en.payouts = {
  filters: { unexported: 'Ödenecek', exported: 'Aktarılan', paid: 'Ödenen' },
  empty: {
    unexported: {
      title: 'Bekleyen ödeme yok',
      message: 'Onayladığınız formların ücretleri burada görünür.',
    },
    exported: {
      title: 'Henüz aktarım yok',
      message: '“Ödenecek” listesinden kazanç seçip bankanız için dosya olarak aktarın.',
    },
    paid: {
      title: 'Henüz ödeme yok',
      message: 'Ödendi olarak işaretlediğiniz kazançlar burada görünür.',
    },
  },
  emptyForInspector: {
    unexported: {
      title: 'Bekleyen ödeme yok',
      message: 'Bu denetçinin diğer kazançları için “Aktarılan” ve “Ödenen” listelerine bakın.',
    },
    exported: {
      title: 'Bu aktarımda yok',
      message: 'Denetçinin bu aktarımda ödeme bekleyen işi bulunmuyor.',
    },
    paid: {
      title: 'Henüz ödeme yok',
      message: 'Bu denetçinin ödendi olarak işaretlenmiş işi yok.',
    },
  },
  findInspector: 'Denetçi bul',
  showAllInspectors: 'Tüm denetçileri göster',
  openInspector: 'Denetçinin sayfasını açar',
  totals: {
    pending: 'İncelemede',
    approved: 'Ödenmemiş',
    paid: 'Ödenen',
    unavailable: 'Toplamlar yüklenemedi.',
  },
  selectAll: 'Tümünü seç',
  selectDay: '{{date}} tarihli tüm ödemeleri seç',
  clearSelection: 'Seçimi temizle',
  inspectorCount_one: '{{count}} denetçi',
  inspectorCount_other: '{{count}} denetçi',
  jobCount_one: '{{count}} iş',
  jobCount_other: '{{count}} iş',
  ibanChanged: 'Yeni IBAN: {{date}}',
  ibanChangedAfterExport: 'IBAN aktarımdan sonra değişti. Dosyada eskisi var.',
  showJobs: '{{name}}: işleri göster',
  hideJobs: '{{name}}: işleri gizle',
  approvedOn: 'Onay: {{date}}',
  awaitingPayment: 'Ödeme bekleyenler',
  skipped_one: '{{count}} iş atlandı: başka biri değiştirmiş veya hesap silinmiş.',
  skipped_other: '{{count}} iş atlandı: başka biri değiştirmiş veya hesap silinmiş.',
  ibanCheck: {
    pending: 'IBAN değişiklikleri kontrol edilince devam edebilirsiniz.',
    warning: 'Son ödemeden sonra IBAN’ı değişenler: {{names}}. Önce kendileriyle teyit edin.',
    deselect: 'Şimdilik hariç tut',
  },
  export: {
    action: 'Aktar',
    title: 'Banka için dışa aktar',
    message:
      'Dosyada her denetçi için bir satır bulunur: ad, IBAN, tutar ve açıklama. Bu işler, iki kez aktarılmasın diye “Aktarılan” listesine geçer.',
    confirm: 'Aktar ve paylaş',
    progress: 'Aktarılıyor',
    done: 'Aktarıldı. Banka ödemeyi yapınca işleri ödendi olarak işaretleyin.',
    choose: 'Diğer aktarımlar',
    download: 'İndir',
    partlyPaid:
      'Dosyada ödenmiş işler de var. Yalnızca kalanları ödemek için aktarımı geri alıp yeniden aktarın.',
    deletedAccounts: 'Bir denetçi hesabını silerse satırı sonraki indirmelerde yer almaz.',
    allPaid: 'Bu aktarımdaki tüm işler ödendi.',
  },
  undoExport: {
    action: 'Aktarımı geri al',
    title: 'Aktarım geri alınsın mı?',
    message:
      'Ödenmemiş işler “Ödenecek” listesine döner ve dosya artık indirilemez. Bankanın bu dosyayı işlemeyeceğinden emin olun.',
    unfinished: 'Geri alma işlemi yarıda kaldı. Tamamlamak için yeniden geri alın.',
    done: 'Aktarım geri alındı.',
  },
  markPaid: {
    action: 'Ödendi yap',
    title: 'Ödendi olarak işaretle',
    message: 'Banka ödemeyi yaptıktan sonra işaretleyin. Denetçilere bildirim gider.',
    dateLabel: 'Ödeme tarihi',
    confirm: 'İşaretle',
    progress: 'İşaretleniyor',
    done: 'Ödendi olarak işaretlendi.',
  },
  undoPayment: {
    action: 'Ödemeyi geri al',
    title: 'Ödeme geri alınsın mı?',
    message:
      'Bu işler ödeme bekleyenlere geri döner. Denetçiler de bunları ödenmemiş olarak görür.',
    progress: 'Geri alınıyor',
    done: 'Ödeme geri alındı.',
  },
  reasonLabel: 'Neden',
  reasonHint: 'İşlem kaydında saklanır.',
};

export const payoutRefusals: typeof en.payoutRefusals = {
  export_closed: 'Bu aktarımı başka bir yönetici kapattı. “Aktarılan” listesinden kontrol edin.',
  paid_date_in_future: 'Ödeme tarihi bugünden sonra olamaz.',
};
