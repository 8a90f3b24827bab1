import type * as en from '../en/payouts';

export const payouts: typeof en.payouts = {
  filters: { unexported: 'Ödenecek', exported: 'Aktarılan', paid: 'Ödenen' },
  empty: {
    unexported: {
      title: 'Bekleyen ödeme yok',
      message: 'Bir formu onayladığınızda kazancı burada görünür.',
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
  selectAll: 'Tümünü seç',
  selectDay: '{{date}} tarihli tüm ödemeleri seç',
  clearSelection: 'Seçimi temizle',
  inspectorCount_one: '{{count}} denetçi',
  inspectorCount_other: '{{count}} denetçi',
  jobCount_one: '{{count}} iş',
  jobCount_other: '{{count}} iş',
  ibanChanged: 'IBAN değişti: {{date}}',
  showJobs: '{{name}}: işleri göster',
  hideJobs: '{{name}}: işleri gizle',
  approvedOn: 'Onay: {{date}}',
  awaitingPayment: 'Ödeme bekleyenler',
  skipped_one: '{{count}} iş atlandı: başka biri değiştirmiş veya hesap silinmiş.',
  skipped_other: '{{count}} iş atlandı: başka biri değiştirmiş veya hesap silinmiş.',
  export: {
    action: 'Aktar',
    title: 'Banka için dışa aktar',
    message:
      'Dosyada her denetçi için bir satır bulunur: ad, IBAN, tutar ve açıklama. Bu işler, iki kez aktarılmasın diye “Aktarılan” listesine geçer.',
    ibanCheckPending: 'IBAN değişiklikleri kontrol edilince aktarabilirsiniz.',
    ibanWarning: 'Son ödemeden sonra IBAN’ı değişenler: {{names}}. Havaleden önce teyit edin.',
    confirm: 'Aktar ve paylaş',
    progress: 'Aktarılıyor',
    done: 'Aktarıldı. Banka ödemeyi yapınca işleri ödendi olarak işaretleyin.',
    choose: 'Diğer aktarımlar',
    download: 'Yeniden indir',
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
    confirm: 'Ödemeyi onayla',
    progress: 'İşaretleniyor',
    done: 'Ödendi olarak işaretlendi.',
  },
  undoPayment: {
    action: 'Ödemeyi geri al',
    title: 'Ödeme geri alınsın mı?',
    message: 'Bu işler, denetçiler için de yeniden onaylanmış ve ödenmemiş olarak görünür.',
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
