export const LANGUAGES = ['tr', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export const JOB_TYPES = ['mystery', 'technical'] as const;
export type JobType = (typeof JOB_TYPES)[number];

export const EXPERTISE_TAGS = [
  'retail',
  'food_service',
  'hospitality',
  'banking',
  'automotive',
  'fuel',
  'telecom',
  'healthcare',
  'fire_safety',
  'lifts',
  'electrical',
  'hvac',
  'building',
  'food_hygiene',
  'occupational_safety',
  'accessibility',
] as const;
export type ExpertiseTag = (typeof EXPERTISE_TAGS)[number];

export const COMPANY_CATEGORIES = [
  'supermarket',
  'coffee_shop',
  'restaurant',
  'fuel_station',
  'shopping_centre',
  'clothing_store',
  'electronics_store',
  'pharmacy',
  'bank',
  'hotel',
  'car_dealer',
  'factory',
  'office',
  'other',
] as const;
export type CompanyCategory = (typeof COMPANY_CATEGORIES)[number];
