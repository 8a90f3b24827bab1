import type * as en from '../en/review';

export const review: typeof en.review = {
  filters: {
    submitted: 'Bekleyen',
    returned: 'Düzeltmede',
    approved: 'Onaylanan',
    rejected: 'Reddedilen',
  },
  empty: {
    submitted: {
      title: 'İncelenecek form yok',
      message: 'Denetçilerin gönderdiği formlar, en eskisi başta olmak üzere burada görünür.',
    },
    returned: {
      title: 'Beklenen düzeltme yok',
      message: 'Düzeltme istediğiniz form, denetçi yeniden gönderene kadar burada kalır.',
    },
    approved: {
      title: 'Henüz onaylanan form yok',
      message: 'Onaylanan formlar, müşteriye verilecek PDF raporlarıyla burada saklanır.',
    },
    rejected: {
      title: 'Reddedilen form yok',
      message: 'Reddettiğiniz formlar nedenleriyle birlikte burada saklanır.',
    },
  },
  waiting: 'Bekleme: {{duration}}',
  justArrived: 'Yeni geldi',
  rejected: 'Reddedildi',
  attempt: '{{number}}. gönderim',
  openJob: 'İşi açar',
  flag: 'İşaretle: {{question}}',
  flagged_one: '{{count}} soru düzeltme için işaretlendi',
  flagged_other: '{{count}} soru düzeltme için işaretlendi',
  unavailable: {
    title: 'Gösterilecek form yok',
    message: 'Denetçi hesabını sildiğinde onaylanmamış formları da silinir.',
  },
  evidence: {
    title: 'Konum doğrulandı',
    details: 'Detay',
    sheetTitle: 'Konum ve saatler',
    inspector: 'Denetçi',
    distance: 'Uzaklık',
    accuracy: 'Hassasiyet',
    radius: 'İzin verilen',
    photos: 'Fotoğraflar',
    window: 'Ziyaret aralığı',
    fixTime: 'Konum alındı',
    submittedAt: 'Gönderildi',
    receivedAt: 'Ulaştı',
    coordinates: 'Koordinatlar',
    source: 'Konum ve sahadaki saatler denetçinin telefonundan alınır.',
  },
  warnings: {
    reused_photo_one: '{{count}} fotoğraf daha önce başka bir işte kullanılmış.',
    reused_photo_other: '{{count}} fotoğraf daha önce başka bir işte kullanılmış.',
    old_photo_one: '{{count}} fotoğraf ziyaret aralığından önce çekilmiş.',
    old_photo_other: '{{count}} fotoğraf ziyaret aralığından önce çekilmiş.',
    library_photo_one: '{{count}} fotoğraf galeriden seçilmiş.',
    library_photo_other: '{{count}} fotoğraf galeriden seçilmiş.',
    outdatedPin:
      'İşin önceki konumuna veya mesafe sınırına göre kontrol edildi. Güncel konuma uzaklık: {{distance}}.',
    slowClock: 'Telefonun saati {{duration}} geriydi. Saatler düzeltildi.',
    fastClock: 'Telefonun saati {{duration}} ileriydi. Saatler düzeltildi.',
    lateArrival: 'Form, gönderildikten {{duration}} sonra ulaştı.',
  },
  photoBadges: {
    reused_photo: 'Başka bir işte kullanılmış',
    old_photo: 'Ziyaret aralığından eski',
    library_photo: 'Uygulamada çekilmemiş',
  },
  outcome: {
    approved: 'Onaylandı: {{time}}',
    approvedMessage: 'İş tamamlandı, raporu paylaşılmaya hazır.',
    returned: 'Düzeltme istendi: {{time}}',
    correctionDue: 'Denetçi bekleniyor. Düzeltme için son tarih: {{time}}.',
    rejected: 'Reddedildi: {{time}}',
    earlierAttempt: 'Bu gönderim için düzeltme istenmişti',
    requestedCorrection: 'İstenen düzeltme',
    unchanged: 'Önceki gönderimden bu yana hiçbir yanıt değişmedi.',
    changed_one: '{{count}} yanıt değişti',
    changed_other: '{{count}} yanıt değişti',
  },
  approve: {
    action: 'Onayla',
    done: '{{title}} onaylandı.',
  },
  return: {
    action: 'İade et',
    title: 'Düzeltme için iade et',
    noticeTitle: 'Denetçinin işletmeye yeniden gitmesi gerekir',
    notice: 'Yeniden gönderirken konumu tekrar kontrol edilir. Son tarih: {{time}}.',
    noteLabel: 'Ne düzeltilmeli?',
    questions: 'Düzeltilecek sorular (isteğe bağlı)',
    addQuestion: 'Soru ekle',
    confirm: 'Düzeltme iste',
    done: '{{title}} için düzeltme istendi.',
  },
  reject: {
    action: 'Reddet',
    title: 'Bu form reddedilsin mi?',
    message:
      'Denetçiye {{fee}} tutarındaki ücret ödenmez ve iş başka denetçilere yeniden açılır. Bu işlem geri alınamaz.',
    reasonLabel: 'Neden',
    reasonHint: 'Denetçiye gösterilir.',
    confirm: 'Formu reddet',
    done: '{{title}} reddedildi. İş yeniden açıldı.',
  },
};

export const reviewRefusals: typeof en.reviewRefusals = {
  already_approved: 'Bu form zaten onaylanmış.',
  already_rejected: 'Bu form zaten reddedilmiş.',
  already_returned: 'Bu form için zaten düzeltme istenmiş.',
  photos_pending: '{{arrivedCount}}/{{photoCount}} fotoğraf ulaştı. Onay için hepsi gerekli.',
  return_while_suspended:
    'Bu denetçi askıda olduğu için formu düzeltemez. Formu onaylayın, reddedin ya da önce denetçiyi yeniden etkinleştirin.',
  submission_superseded: 'Denetçi formu yeniden gönderdi. Yeni gönderimi inceleyin.',
  submission_withdrawn: 'Denetçi hesabını sildiği için bu form geri çekildi.',
};
