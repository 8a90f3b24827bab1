import { EXPERTISE_TAGS, type Inspector } from '@orada/domain';

/** The longest values that a layout must hold. The name has 60 characters. */
export const LONG_PROFILE = {
  fullName: 'Ayşegül Nurhayat Karamustafaoğulları Çelikoğlu Büyükyıldırım',
  email: 'aysegul.nurhayat.karamustafaogullari@example.com',
  city: 'Afyonkarahisar',
  homeLat: 38.76,
  homeLng: 30.54,
  radiusKm: 100,
  expertise: [...EXPERTISE_TAGS],
} satisfies Partial<Inspector>;
