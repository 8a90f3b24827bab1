import type * as en from '../en/registration';

export const registration: typeof en.registration = {
  title: 'Başvurunuz',
  submit: 'Başvuruyu gönder',
  resubmit: 'Yeniden gönder',
  sent: 'Başvurunuz gönderildi.',
  draftNotSaved:
    'Girdikleriniz bu telefona kaydedilemedi. Başvuruyu gönderene kadar uygulamayı açık tutun.',
  steps: {
    details: {
      label: 'Bilgiler',
      title: 'Sizi tanıyalım',
      message: 'Dört kısa adımın ardından başvurunuzu bir yönetici inceler.',
    },
    expertise: {
      label: 'Uzmanlık',
      title: 'Hangi işleri yaparsınız?',
      message: 'Birini veya ikisini birden seçin.',
    },
    workArea: {
      label: 'Bölge',
      title: 'Nerede çalışırsınız?',
      message: 'Evinizi işaretleyin. Seçtiğiniz mesafedeki işler için teklif alırsınız.',
    },
    payment: {
      label: 'Ödeme',
      title: 'Ödemeniz nereye yapılsın?',
      message: 'Onaylanan kazançlarınız bu hesaba havale edilir.',
    },
  },
  fullName: {
    label: 'Ad soyad',
    hint: 'Banka hesabınızda yazdığı gibi.',
    errors: {
      incomplete: 'Adınızı ve soyadınızı girin.',
      too_long: 'En fazla {{limit}} karakter kullanın.',
    },
  },
  phone: {
    label: 'Telefon numarası',
    errors: {
      empty: 'Telefon numaranızı girin.',
      invalid_format: 'Türkiye’ye ait bir numara girin. Örnek: 0532 123 45 67.',
    },
  },
  city: { label: 'İl', required: 'Yaşadığınız ili seçin.' },
  types: {
    label: 'İş türü',
    required: 'En az bir iş türü seçin.',
    descriptions: {
      mystery: 'Sıradan bir müşteri gibi gidin, hizmeti değerlendirin.',
      technical: 'Ekipmanı, yapıyı ve güvenliği yerinde kontrol edin.',
    },
  },
  expertise: {
    label: 'Uzmanlık alanları (isteğe bağlı)',
    hint: 'Bazı işler yalnızca o alanı bilen denetçilere teklif edilir.',
  },
  workArea: {
    useCurrentPosition: 'Şu anki konumumu kullan',
    radiusLabel: 'Gidebileceğiniz mesafe',
  },
  iban: {
    label: 'IBAN',
    newLabel: 'Yeni IBAN',
    hint: 'Şifreli saklanır, yalnızca ödeme için kullanılır.',
    keepHint: 'Boş bırakırsanız {{iban}} geçerli kalır.',
    errors: {
      empty: 'IBAN’ınızı girin. Bankanızın uygulamasından kopyalayabilirsiniz.',
      invalid_country: 'IBAN, TR ile başlamalı. Yalnızca Türkiye’deki hesaplara ödeme yapıyoruz.',
      invalid_characters: 'IBAN’da TR’den sonra yalnızca rakam bulunur.',
      invalid_length: 'IBAN’da TR’den sonra 24 rakam olur. Burada {{digitCount}} rakam var.',
      invalid_checksum:
        'Kontrol basamakları tutmuyor. Yanlış yazılmış veya yer değiştirmiş bir rakam olabilir.',
    },
  },
  consents: {
    title: 'Açık rızanız',
    required: 'Başvurmak için bu kutuyu işaretleyin.',
    location: {
      label: 'Konumumun kullanılmasına izin veriyorum',
      description:
        'Teklifler için ev konumum, ziyareti doğrulamak için anlık konumum kullanılır. Arka planda takip yapılmaz.',
    },
    payment: {
      label: 'Ödeme bilgilerimin kullanılmasına izin veriyorum',
      description: 'Kazancımı banka yoluyla ödemek için adım ve IBAN’ım kullanılır.',
    },
  },
  pending: {
    title: 'Başvurunuzu inceliyoruz',
    message: 'Karar verildiğinde size e-posta göndereceğiz.',
    sent: 'Başvuru gönderildi',
    inReview: 'İnceleniyor',
    inReviewDetail: 'Bir yönetici bilgilerinizi kontrol ediyor',
    offersStart: 'Teklifler başlar',
    offersStartDetail: '{{city}}, evinizin {{radiusKm}}\u00a0km çevresi',
  },
  rejected: {
    title: 'Başvurunuz onaylanmadı',
    message: 'Düzeltip yeniden gönderebilirsiniz.',
    edit: 'Düzenle ve yeniden gönder',
  },
  suspended: {
    title: 'Hesabınız askıya alındı',
    message:
      'Bir yönetici hesabınızı yeniden etkinleştirene kadar teklif almazsınız. Onaylanmış kazançlarınız yine de ödenir.',
    unsentTitle: 'Bu telefonda bekleyenler',
    unsentMessage:
      'Hesabınız askıya alınmadan önce gönderdiğiniz formlar fotoğraflarıyla birlikte yine de iletilir.',
  },
  reason: 'Neden',
  offlineForm: 'Şimdi doldurup sonra gönderebilirsiniz.',
};
