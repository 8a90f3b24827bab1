import type * as en from '../en/offers';

export const offers: typeof en.offers = {
  sortedFromPosition: 'Konumunuza göre yakından uzağa',
  sortedFromHome: 'Evinize göre yakından uzağa',
  showMap: 'Harita',
  showList: 'Liste',
  filters: { all: 'Tümü', near_me: 'Yakınımda', my_expertise: 'Uzmanlığım' },
  timeLeft: '{{duration}} kaldı',
  lostTitle: 'Başkasının aldığı işler',
  previousOffer: 'Önceki teklif',
  nextOffer: 'Sonraki teklif',

  emptyTitle: 'Yeni iş yok',
  emptyMessage: 'Şu anda teklif yok; konumunuzu güncel tutun.',
  filteredOut: {
    near_me: {
      title: 'Yakınınızda iş yok',
      message: 'Tekliflerinizin hepsi {{distance}}’den daha uzakta.',
    },
    my_expertise: {
      title: 'Alanınızda iş yok',
      message: 'Uzmanlığınızla eşleşen teklif yok. Diğer teklifleri yine de kabul edebilirsiniz.',
    },
  },
  showAll: 'Tüm teklifleri göster',
  farFromHomeTitle: 'Evinizden {{distance}} uzaktasınız',
  farFromHomeMessage:
    'Teklifler ev konumunuza göre gelir. Buradaki işler için konumunuzu güncelleyin.',
  notNow: 'Sonra',

  detailTitle: 'Teklif',
  distance: 'Uzaklık',
  distanceFromHome: 'Evden',
  starts: 'Başlangıç',
  deadline: 'Son teslim',
  accept: 'Kabul et',
  decline: 'Reddet',
  accepted: 'İş artık sizin.',
  openMyJobs: 'İşlerim’e git',
  alreadyDeclined: 'Bu teklifi reddettiniz.',
  missingMessage: 'Yeni teklifler gönderildiği anda listenizde görünür.',
  backToOffers: 'Tekliflere dön',

  declinedTitle: 'Teklif reddedildi',
  declinedMessage: 'İsterseniz nedenini belirtin.',
  reasonSent: 'Bildirdiğiniz için teşekkürler.',
};

export const offerRefusals: typeof en.offerRefusals = {
  offer_not_declined: 'Bu teklif reddedilmediği için neden belirtmeniz gerekmiyor.',
  release_after_submission: 'Bu işin formunu gönderdiğiniz için işi artık bırakamazsınız.',
  unavailable: 'Bu teklif artık geçerli değil',
};
