/** Real neighbourhoods with approximate coordinates. The building numbers are invented. */
export const SITES = {
  moda: { name: 'Moda', address: 'Moda Cd. 42, Kadıköy', lat: 40.98412, lng: 29.02631 },
  acibadem: { name: 'Acıbadem', address: 'Acıbadem Cd. 88, Kadıköy', lat: 41.0021, lng: 29.0442 },
  goztepe: {
    name: 'Göztepe',
    address: 'Tütüncü Mehmet Efendi Cd. 31, Kadıköy',
    lat: 40.9768,
    lng: 29.0641,
  },
  suadiye: { name: 'Suadiye', address: 'Bağdat Cd. 412, Kadıköy', lat: 40.9596, lng: 29.0812 },
  bostanci: {
    name: 'Bostancı',
    address: 'Emin Ali Paşa Cd. 96, Kadıköy',
    lat: 40.9579,
    lng: 29.0953,
  },
  altunizade: {
    name: 'Altunizade',
    address: 'Kısıklı Cd. 25, Üsküdar',
    lat: 41.0212,
    lng: 29.0446,
  },
  atasehir: { name: 'Ataşehir', address: 'Ataşehir Blv. 14, Ataşehir', lat: 40.9923, lng: 29.1244 },
  umraniye: { name: 'Ümraniye', address: 'Alemdağ Cd. 160, Ümraniye', lat: 41.0249, lng: 29.0968 },
  maltepe: { name: 'Maltepe', address: 'Bağdat Cd. 205, Maltepe', lat: 40.9247, lng: 29.1311 },
  kartal: { name: 'Kartal', address: 'Ankara Cd. 73, Kartal', lat: 40.8903, lng: 29.1902 },
  pendik: { name: 'Pendik', address: 'Gazi Paşa Cd. 19, Pendik', lat: 40.8776, lng: 29.2335 },
  gebze: { name: 'Gebze', address: 'İstanbul Cd. 120, Gebze', lat: 40.8028, lng: 29.4307 },
  besiktas: { name: 'Beşiktaş', address: 'Barbaros Blv. 17, Beşiktaş', lat: 41.0438, lng: 29.0069 },
  levent: { name: 'Levent', address: 'Büyükdere Cd. 151, Şişli', lat: 41.0781, lng: 29.0112 },
  nisantasi: { name: 'Nişantaşı', address: 'Teşvikiye Cd. 33, Şişli', lat: 41.0504, lng: 28.9932 },
  karakoy: { name: 'Karaköy', address: 'Kemankeş Cd. 47, Beyoğlu', lat: 41.0239, lng: 28.9786 },
  bakirkoy: { name: 'Bakırköy', address: 'İncirli Cd. 58, Bakırköy', lat: 40.9862, lng: 28.8719 },
  beylikduzu: {
    name: 'Beylikdüzü',
    address: 'Yavuz Sultan Selim Blv. 9, Beylikdüzü',
    lat: 41.0071,
    lng: 28.6452,
  },
  alsancak: {
    name: 'Alsancak',
    address: 'Kıbrıs Şehitleri Cd. 64, Konak, İzmir',
    lat: 38.4368,
    lng: 27.1434,
  },
  edirne: { name: 'Edirne', address: 'Saraçlar Cd. 22, Edirne', lat: 41.6748, lng: 26.5531 },
};

export type SiteName = keyof typeof SITES;
