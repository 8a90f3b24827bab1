import {
  type CallableInput,
  CONSENT_VERSION,
  type Coordinates,
  type ExpertiseTag,
  formatPhoneNumber,
  type Inspector,
  type JobType,
  type Language,
  parseCoordinates,
  type Province,
} from '@orada/domain';

import { formatCoordinates } from '../../i18n/numberFormatters';

/** The fields of Registration and of the profile's edit screens, as the user typed them. */
export interface ApplicationValues {
  fullName: string;
  phone: string;
  city: Province | null;
  types: JobType[];
  expertise: ExpertiseTag[];
  coordinates: string;
  radiusKm: number;
  iban: string;
  consents: { location: boolean; payment: boolean };
}

export const EMPTY_APPLICATION: ApplicationValues = {
  fullName: '',
  phone: '',
  city: null,
  types: [],
  expertise: [],
  coordinates: '',
  radiusKm: 20,
  iban: '',
  consents: { location: false, payment: false },
};

export function toApplicationValues(inspector: Inspector): ApplicationValues {
  const { fullName, city, types, expertise, radiusKm, consents } = inspector;
  return {
    fullName,
    phone: formatPhoneNumber(inspector.phone),
    city,
    types,
    expertise,
    coordinates: formatCoordinates({ lat: inspector.homeLat, lng: inspector.homeLng }),
    radiusKm,
    iban: '',
    consents: {
      location: consents.location.version === CONSENT_VERSION,
      payment: consents.payment.version === CONSENT_VERSION,
    },
  };
}

/** `coordinates` must have passed the form's validation. */
export function requireHome(coordinates: string): Coordinates {
  const result = parseCoordinates(coordinates);
  if (!result.ok) throw new Error(`coordinates must be valid, received reason ${result.reason}`);
  return result.value;
}

/** `values` must have passed the validation of every step. */
export function toApplicationInput(
  { city, coordinates, iban, consents, ...values }: ApplicationValues,
  language: Language,
): CallableInput<'submitApplication'> {
  if (city === null || !consents.location || !consents.payment) {
    throw new Error('values must have a city and both consents');
  }
  return {
    ...values,
    city,
    home: requireHome(coordinates),
    iban: iban === '' ? null : iban,
    consentVersions: { location: CONSENT_VERSION, payment: CONSENT_VERSION },
    language,
  };
}
