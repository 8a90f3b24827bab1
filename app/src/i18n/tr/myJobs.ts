import type * as en from '../en/myJobs';

export const myJobs: typeof en.myJobs = {
  groups: { refused: 'Gönderilemedi', queued: 'Gönderilmeyi bekliyor' },
  events: {
    starts: 'Başlangıç: {{time}}',
    due: 'Son teslim: {{time}}',
    closed: 'Süre doldu: {{time}}',
    completed: 'Dolduruldu: {{time}}',
    submitted: 'Gönderim: {{time}}',
    approved: 'Onay: {{time}}',
    cancelled: 'İptal: {{time}}',
  },
  notSubmitted: 'Form hazır ama gönderilmedi. İşletmedeyken gönderin.',
  readiness: {
    ready: 'Çevrimdışı kullanılabilir',
    downloading: 'Form indiriliyor',
    notReady: 'Çevrimdışı kullanılamıyor',
  },
  downloadFailed:
    'Form henüz bu telefonda değil. Ziyarete gitmeden önce Orada’yı internete bağlıyken açın.',
  returned: 'Düzeltip işletmedeyken gönderin',
  windowEnded: 'Ziyaret aralığı sona erdi. Gitmeden önce ajanstan süreyi uzatmasını isteyin.',
  actions: {
    startForm: 'Forma başla',
    continueForm: 'Forma devam et',
    correctForm: 'Formu düzelt',
    openForm: 'Formu aç',
    viewAnswers: 'Yanıtlarım',
    sendNow: 'Şimdi gönder',
    sendAgain: 'Tekrar gönder',
  },
  delivery: {
    deadline: 'Bu formun gönderilmesi için internete bağlanıp Orada’yı açın. Son tarih: {{time}}.',
    signInDeadline: 'Bu formun gönderilmesi için giriş yapın. Son tarih: {{time}}.',
    photos_one: '{{sent}}/{{count}} fotoğraf gönderildi',
    photos_other: '{{sent}}/{{count}} fotoğraf gönderildi',
    stillWaiting: 'Sunucuya ulaşılamadı. Kaydettikleriniz güvende; denemeye devam edeceğiz.',
    refused: 'Form gönderilemedi',
    expired: 'Konum kontrolünün süresi doldu',
    photoRefused: 'Bir fotoğraf gönderilemedi',
  },
  cancelReasons: {
    released: 'Bu işi bıraktınız',
    unassigned: 'Ajans bu işi geri aldı',
    rejected: 'Ajans formunuzu reddetti',
    job_cancelled: 'Ajans bu işi iptal etti',
    account_deleted: 'Bu iş, hesabınızın silinmesi için bırakıldı',
  },
  empty: {
    title: 'Henüz işiniz yok',
    message:
      'Kabul ettiğiniz teklifler burada görünür; formlarını internet olmadan da doldurabilirsiniz.',
    action: 'Teklifleri gör',
  },
  notFound: {
    title: 'Gösterilecek bir şey yok',
    message: 'Bu kayıt artık yok. Güncel işlerinizi görmek için geri dönün.',
  },
  detail: {
    title: 'İş ayrıntısı',
    hint: 'İşin ayrıntılarını açar',
    offline: 'Telefonunuzdaki kopyayı görüyorsunuz.',
    brief: 'Göreviniz',
    distance: '{{distance}} uzakta',
  },
  answersTitle: 'Yanıtlarınız',
  release: {
    action: 'Bu işi bırak',
    title: 'Bu iş bırakılsın mı?',
    message: 'İş başka denetçilere teklif edilir ve ücreti size ödenmez.',
    draftMessage:
      'İş başka denetçilere teklif edilir ve ücreti size ödenmez. Yanıtlarınız ve fotoğraflarınız silinir.',
    reasonRequired: 'Önce bir neden seçin.',
    confirm: 'İşi bırak',
    done: 'İş bırakıldı.',
  },
  discard: {
    action: 'Taslağımı sil',
    title: 'Taslağınız silinsin mi?',
    message:
      'Bu işe ait yanıtlarınız ve fotoğraflarınız bu telefondan silinir. Bu işlem geri alınamaz.',
    done: 'Taslak silindi.',
  },
};
