import type * as en from '../en/jobForm';

export const jobForm: typeof en.jobForm = {
  steps: {
    details: {
      name: 'Ayrıntılar',
      title: 'Nasıl bir iş?',
    },
    site: {
      name: 'Konum',
      title: 'İşletme nerede?',
    },
    terms: {
      name: 'Tarih ve ücret',
      title: 'Tarih ve ücret',
    },
  },
  fixErrors: 'İşaretli alanları kontrol edin.',
  sendNow: 'Teklifleri hemen gönder',
  saveJob: 'İşi kaydet',
  paste: 'Yapıştır',
  clipboardEmpty: 'Yapıştırılacak bir şey yok. Önce kopyalayın.',
  draft: {
    restored: 'Son girdiğiniz bilgiler geri yüklendi.',
    notSaved: 'Girdikleriniz bu telefona kaydedilemedi. Bitirene kadar Orada’yı açık tutun.',
  },
  company: {
    label: 'Şirket',
    required: 'Şirketi seçin.',
  },
  type: 'İş türü',
  title: {
    label: 'Başlık',
    hint: 'Denetçi işi kabul edene kadar gizli kalır.',
    required: 'Bir başlık girin; örneğin şubenin adı.',
  },
  template: {
    label: 'Form',
    required: 'Doldurulacak formu seçin.',
    outdated: 'Bu formun daha yeni bir sürümü var. Kullanmak için formu yeniden seçin.',
    emptyTitle: 'Henüz form yok',
    emptyMessage: 'Bir form yayımlayıp geri dönün. Buraya girdikleriniz korunur.',
  },
  brief: {
    label: 'Görev tanımı',
    hint: 'Tekliflerde görünür; müşterinin adını yazmayın.',
    required: 'Denetçinin ne yapacağını yazın.',
  },
  address: {
    label: 'Adres',
    required: 'İşletmenin adresini girin.',
  },
  coordinates: {
    label: 'Koordinatlar',
    hint: 'Bir harita uygulamasından kopyalayın. Örnek: 40.98412, 29.02631.',
    mapHint:
      'Haritayı kaydırarak işaretleyin veya 40.98412, 29.02631 gibi bir koordinat yapıştırın.',
    outsideTurkiye: 'Bu nokta Türkiye dışında. Önce enlemi yazdığınızdan emin olun.',
    errors: {
      empty: 'Devam etmek için konumu belirleyin.',
      invalid_format: 'Önce enlemi, sonra boylamı girin. Örnek: 40.98412, 29.02631.',
      out_of_range:
        'Enlem en fazla 90, boylam en fazla 180 olabilir. Ondalık ayırıcıları kontrol edin.',
    },
  },
  radius: {
    label: 'İzin verilen uzaklık',
    other: 'Diğer',
    metres: 'Uzaklık (metre)',
    outOfRange: '{{min}} ile {{max}} arasında bir tam sayı girin.',
  },
  window: {
    label: 'Ziyaret aralığı',
    startDate: 'İlk gün',
    endDate: 'Son gün',
    startTime: 'Başlangıç saati',
    endTime: 'Bitiş saati',
    hasTimes: 'Saat belirle',
    allDayHint: 'Saat belirlemezseniz ilk ve son günün tamamı dahildir.',
    timesHint: 'Türkiye saatiyle.',
  },
  fee: {
    label: 'Ücret',
    hint: 'Denetçi {{fee}} kazanır.',
    errors: {
      empty: 'Ücreti girin.',
      invalid_format: '650 veya 1.250,50 gibi bir tutar girin.',
      out_of_range: 'Sıfırdan büyük, en fazla {{max}} olan bir ücret girin.',
    },
  },
  expertise: {
    label: 'Uzmanlık',
    required: 'Yalnızca uzmanlar',
    requiredHint: 'Teklifler yalnızca bunlardan birine sahip denetçilere gider.',
  },
  matches: {
    counting: 'Uygun denetçiler aranıyor…',
    failed: 'Denetçi sayısı alınamadı.',
    mystery_one: 'Bu konuma {{count}} gizli müşteri gidebilir.',
    mystery_other: 'Bu konuma {{count}} gizli müşteri gidebilir.',
    technical_one: 'Bu konuma {{count}} teknik denetçi gidebilir.',
    technical_other: 'Bu konuma {{count}} teknik denetçi gidebilir.',
    expert_one: 'Bu konuma {{count}} uzman denetçi gidebilir.',
    expert_other: 'Bu konuma {{count}} uzman denetçi gidebilir.',
    none: {
      mystery: 'Bu konuma gidebilecek gizli müşteri henüz yok.',
      technical: 'Bu konuma gidebilecek teknik denetçi henüz yok.',
      expert: 'Bu konuma gidebilecek uzman denetçi henüz yok.',
    },
  },
  edit: {
    title: 'İşi düzenle',
    save: 'Değişiklikleri kaydet',
    saved: 'Değişiklikler kaydedildi.',
    withdrawsOffers:
      'Değişikliği kaydedince mevcut teklifler geri çekilir. Ardından yenilerini gönderebilirsiniz.',
    accepted:
      'İş kabul edildiği için yalnızca ziyaret aralığını uzatabilir, konumu düzeltebilir ve izin verilen uzaklığı artırabilirsiniz. Denetçiye bildirim gider.',
  },
};
