import { PROVINCE_CENTERS } from '../../../../app/src/constants/provinceCenters';

/** Districts around the demo agency. */
const DISTRICT_CENTERS = {
  Gebze: { lat: 40.8, lng: 29.43 },
  Silivri: { lat: 41.08, lng: 28.25 },
  Şile: { lat: 41.17, lng: 29.61 },
  Pendik: { lat: 40.89, lng: 29.25 },
  Sarıyer: { lat: 41.17, lng: 29.04 },
  Beylikdüzü: { lat: 41, lng: 28.64 },
  Arnavutköy: { lat: 41.18, lng: 28.74 },
  Çekmeköy: { lat: 41.04, lng: 29.2 },
  Kadıköy: { lat: 40.99, lng: 29.04 },
  Bakırköy: { lat: 40.98, lng: 28.87 },
  Beykoz: { lat: 41.13, lng: 29.11 },
  Maltepe: { lat: 40.94, lng: 29.14 },
  Üsküdar: { lat: 41.03, lng: 29.03 },
  Beşiktaş: { lat: 41.05, lng: 29.01 },
  Ataşehir: { lat: 40.99, lng: 29.12 },
};

/** In order of priority: a label that overlaps an earlier one is skipped. */
export const CITY_LABELS = Object.entries({ ...PROVINCE_CENTERS, ...DISTRICT_CENTERS }).map(
  ([name, center]) => ({ name, ...center }),
);
