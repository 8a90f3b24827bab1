import type * as en from '../en/inspectors';

export const inspectors: typeof en.inspectors = {
  search: 'Denetçi ara',
  filters: {
    pending: 'Başvurular',
    approved: 'Onaylı',
    suspended: 'Askıda',
    rejected: 'Reddedilen',
  },
  empty: {
    pending: {
      title: 'Bekleyen başvuru yok',
      message: 'Yeni başvurular burada onayınızı bekler.',
    },
    approved: {
      title: 'Henüz denetçi yok',
      message: 'Bir başvuruyu onayladığınızda o denetçi teklif almaya başlar.',
    },
    suspended: {
      title: 'Askıda denetçi yok',
      message: 'Birinin tekliflerini durdurmak için sayfasını açıp “Askıya al” seçeneğine dokunun.',
    },
    rejected: {
      title: 'Reddedilen başvuru yok',
      message: 'Reddedilen bir başvuru, düzeltilip yeniden gönderilene kadar burada kalır.',
    },
  },
  bothTypes: 'Gizli müşteri ve teknik',
  applicationAge: 'Başvuru: {{age}}',
  selection: {
    selectAll: 'Tümünü seç',
    order: 'Eskiden yeniye',
    select: 'Seç: {{name}}',
    clear: 'Temizle',
    approve: 'Onayla ({{count}})',
    limit: 'Bir seferde en fazla {{limit}} başvuru onaylayabilirsiniz.',
  },
  detail: {
    applicationTitle: 'Başvuru',
    inspectorTitle: 'Denetçi',
    deletedMessage: 'Bu kişi hesabını sildi. Onaylanmış raporlar ve ödenmiş kazançlar saklanır.',
    jobs: 'İşler',
    unfinishedCount: 'Süren',
    approvedCount: 'Onaylanan',
    cancelledCount: 'İptal',
    jobsUnavailable: 'İşler yüklenemedi.',
    unfinishedJobs: 'Süren işler',
    unassignHint:
      'Askıdaki denetçi bunları bitiremez. Atamayı kaldırmak veya incelemek için işi açın.',
    showPayouts: 'Ödemeleri göster',
    noExpertise: 'Uzmanlık alanı seçilmemiş',
    contact: 'İletişim ve ödeme',
    call: 'Telefonla ara',
    sendEmail: 'E-posta gönder',
    ibanChanged: 'IBAN (değişiklik: {{date}})',
  },
  approve: {
    label: 'Onayla',
    done_one: 'Başvuru onaylandı.',
    done_other: '{{count}} başvuru onaylandı.',
    skipped: '{{count}} başvuru atlandı: reddedilmiş veya silinmiş.',
  },
  reject: {
    label: 'Reddet',
    title: 'Başvuru reddedilsin mi?',
    message: '{{name}} başvurusunu düzeltip yeniden gönderebilir.',
    confirm: 'Evet, reddet',
    done: 'Başvuru reddedildi.',
  },
  suspend: {
    label: 'Askıya al',
    title: 'Denetçi askıya alınsın mı?',
    message:
      '{{name}} için açık teklifler geri çekilir ve yenisi gönderilmez. Onaylanmış kazançları yine de ödenir.',
    unfinishedWarning_one:
      'Süren {{count}} iş denetçinin üzerinde kalır. Sonra atamayı kaldırabilir veya formu inceleyebilirsiniz.',
    unfinishedWarning_other:
      'Süren {{count}} iş denetçinin üzerinde kalır. Sonra atamaları kaldırabilir veya formları inceleyebilirsiniz.',
    confirm: 'Evet, askıya al',
    done: 'Denetçi askıya alındı.',
  },
  reinstate: {
    label: 'Yeniden etkinleştir',
    title: 'Denetçi etkinleştirilsin mi?',
    message: '{{name}} işlerini yeniden açabilir ve yakınındaki açık işler için teklif alır.',
    confirm: 'Etkinleştir',
    done: 'Denetçi yeniden etkinleştirildi.',
  },
  reasonHint: 'Kendisine uygulamada gösterilir ve e-postayla iletilir.',
};
