/** A 60-character title and a seven-digit fee, which every layout must hold. */
export const LONG_JOB = {
  title: 'Gaziosmanpaşa Büyükşehir Alışveriş ve Yaşam Merkezi, Blok 12',
  address: 'Şehit Mustafa Yeşil Caddesi No: 128/A, Karlıtepe Mahallesi, Gaziosmanpaşa',
  feeMinor: 125_000_050,
};
