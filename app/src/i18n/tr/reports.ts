import type * as en from '../en/reports';

export const reports: typeof en.reports = {
  title: 'Müşteri raporları',
  open: 'Raporlar',
  version: 'Sürüm {{version}}',
  creatingFile: 'Dosya oluşturuluyor',
  csv: {
    title: 'Ziyaret tablosu',
    intro: 'Her onaylı ziyarete bir satır, her soruya bir sütun. Denetçinin adı yer almaz.',
    company: 'Şirket',
    template: 'Form',
    version: 'Form sürümü',
    latestVersion: 'En güncel',
    periods: { thisMonth: 'Bu ay', lastMonth: 'Geçen ay', last90Days: '90 gün' },
    fromDate: 'Başlangıç',
    toDate: 'Bitiş',
    incomplete: 'Önce bir şirket ve bir form seçin.',
    matches_one: 'Bu raporda {{total}} onaylı ziyaret var.',
    matches_other: 'Bu raporda {{total}} onaylı ziyaret var.',
    noMatches: 'Onaylı ziyaret yok. Başka bir tarih aralığı veya sürüm deneyin.',
    countFailed: 'Ziyaretler sayılamadı.',
    pdfHint:
      'Tek bir ziyaretin fotoğraflı raporu için ziyareti İnceleme sekmesindeki “Onaylanan” listesinden açıp PDF’ini paylaşın.',
    action: 'CSV olarak aktar',
    progress: 'Ziyaretler toplanıyor',
    emptyTitle: 'Henüz raporlanacak bir şey yok',
    emptyMessage:
      'Önce bir form ve bir iş oluşturun. Onaylanan ziyaretleri buradan dışa aktarabilirsiniz.',
  },
  pdf: {
    action: 'PDF raporu paylaş',
    progress: 'Fotoğraflar hazırlanıyor',
    failed: 'Rapor oluşturulamadı. Bağlantınızı kontrol edip tekrar deneyin.',
    heading: 'Ziyaret raporu',
    company: 'Müşteri',
    type: 'Ziyaret türü',
    form: 'Form',
    visitedAt: 'Ziyaret tarihi',
    evidence: 'Konum kanıtı',
    position: 'Gönderim noktası',
    distance: 'İşletmeye uzaklık',
    accuracy: 'Konum hassasiyeti',
    radius: 'İzin verilen uzaklık',
    approvedAt: 'Onay tarihi',
    evidenceNote:
      'Konum ve sahadaki saatler, ziyarette kullanılan telefondan alınmıştır. Tüm saatler Türkiye saatidir.',
  },
};
