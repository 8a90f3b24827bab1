import type * as en from '../en/profile';

export const profile: typeof en.profile = {
  status: { pending: 'Bekliyor', approved: 'Onaylı', rejected: 'Reddedildi', suspended: 'Askıda' },
  personalDetails: 'Kişisel bilgiler',
  expertise: 'Uzmanlık',
  workArea: 'Çalışma bölgesi',
  locationAge: 'Güncelleme: {{age}}',
  updateLocation: 'Konumu güncelle',
  locationUpdated: 'Ev konumunuz güncellendi. Teklifler artık bu çevreden gelecek.',
  saved: 'Değişiklikleriniz kaydedildi.',
  offlineMessage: 'Değişiklik için bağlantı gerekiyor.',
  currentIban: 'Kayıtlı IBAN',
  ibanChangeNote: 'Güvenliğiniz için her değişikliği size e-postayla bildiririz.',
  contact: {
    call: 'Ajansı ara',
    write: 'Ajansa yaz',
    noApp: 'Bu telefonda bunu açabilecek bir uygulama yok.',
  },
  signOut: {
    label: 'Çıkış yap',
    title: 'Çıkış yapılsın mı?',
    message: 'Yeniden giriş için {{email}} adresine gelecek kod gerekir.',
    unsentTitle: 'Gönderilmemiş işleriniz var',
    unsentMessage:
      'Bunlar siz yeniden giriş yapana kadar bu telefonda kalır ve başka hesaplara görünmez.',
    queuedFormWarning:
      'Bekleyen form 24 saat içinde gönderilmezse işletmeye yeniden gitmeniz gerekir.',
    confirmAnyway: 'Yine de çık',
  },
  unsentWork: {
    queuedFormCount_one: '{{count}} form gönderilmeyi bekliyor',
    queuedFormCount_other: '{{count}} form gönderilmeyi bekliyor',
    draftCount_one: '{{count}} form taslak durumunda',
    draftCount_other: '{{count}} form taslak durumunda',
    photoCount_one: '{{count}} fotoğraf gönderilmedi',
    photoCount_other: '{{count}} fotoğraf gönderilmedi',
  },
  deletion: {
    label: 'Hesabı sil',
    title: 'Silmeden önce',
    message: 'Bu işlem geri alınamaz. Orada ile tekrar çalışmak için yeniden başvurmanız gerekir.',
    erasedTitle: 'Kalıcı olarak silinir',
    erasedDetail:
      'Profiliniz, IBAN’ınız, bildirimleriniz, onaylanmamış tüm form ve fotoğraflar ile bu telefondaki verileriniz',
    keptTitle: 'Bilgileriniz olmadan saklanır',
    keptDetail: 'Onaylanmış raporlar ve ödenmiş kazançların kaydı',
    forfeitedTitle: '{{amount}} kaybedersiniz',
    forfeitedDetail: 'Bu kazançlar henüz onaylanmadı. Almak için incelemeyi bekleyin.',
    releasedJobs: 'Bırakacağınız işler',
    confirmTitle: 'Kalıcı olarak silinsin mi?',
    confirmMessage: '{{email}} hesabı şimdi silinir ve geri getirilemez.',
    confirm: 'Kalıcı olarak sil',
    done: 'Hesabınız silindi.',
    blockedTitle: 'Size ödenecek {{amount}} var',
    blockedMessage:
      'Onaylanmış kazançlarınız ödendikten sonra hesabınızı silebilirsiniz. O zamana kadar IBAN’ınıza ihtiyacımız var.',
    checkIban: 'IBAN’ı kontrol et',
    progressTitle: 'Hesabınız siliniyor',
    progressMessage: 'Bu biraz sürebilir. Uygulamayı kapatsanız da işlem tamamlanır.',
    interruptedTitle: 'Silme işlemi henüz bitmedi',
    interruptedMessage:
      'Hesabınız kapatıldı. Silmeyi şimdi tamamlayın veya çıkış yapın; sizin yerinize biz tamamlarız.',
    finish: 'Şimdi tamamla',
  },
};

export const accountRefusals: typeof en.accountRefusals = {
  account_missing: 'Bu hesap silinmiş.',
  account_status_changed: 'Bu hesabın durumu az önce değiştiği için işlem yapılmadı.',
  unpaid_earnings:
    'Onaylanmış ancak henüz ödenmemiş kazançlarınız var. Ödendikten sonra hesabınızı silebilirsiniz.',
};
