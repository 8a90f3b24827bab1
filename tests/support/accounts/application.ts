import { type CallableInput, CONSENT_VERSION } from '@orada/domain';

export const IBAN = 'TR330006100519786457841326';
export const OTHER_IBAN = 'TR200001000123456789018841';

type Application = CallableInput<'submitApplication'>;

export function buildApplication(overrides: Partial<Application> = {}): Application {
  return {
    fullName: 'Deniz Aydın',
    phone: '+905321234567',
    city: 'İstanbul',
    types: ['mystery'],
    expertise: ['retail'],
    home: { lat: 40.9905, lng: 29.0318 },
    radiusKm: 20,
    iban: IBAN,
    consentVersions: { location: CONSENT_VERSION, payment: CONSENT_VERSION },
    language: 'en',
    ...overrides,
  };
}

/** Matches the account number of `iban`, however it is grouped. */
export function createIbanPattern(iban: string): RegExp {
  return new RegExp([...iban.slice(4)].join('\\s?'));
}
