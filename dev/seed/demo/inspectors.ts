import { DAY_MS, HOUR_MS, type Inspector, normalizeSearchText } from '@orada/domain';

import { buildInspector } from '../builders';
import { TEST_LOGINS } from '../testLogins';
import { type SiteName, SITES } from './sites';

const now = Date.now();

const SHOPPER: Partial<Inspector> = { types: ['mystery'], expertise: ['retail', 'food_service'] };
const DRIVER: Partial<Inspector> = {
  types: ['mystery'],
  expertise: ['fuel', 'automotive'],
  radiusKm: 40,
};
const ENGINEER: Partial<Inspector> = {
  types: ['technical'],
  expertise: ['fire_safety', 'building', 'electrical'],
  radiusKm: 50,
};

/** Returns an inspector who lives about 850 m from the site. */
function defineInspector(
  fullName: string,
  siteName: SiteName,
  overrides: Partial<Inspector> = {},
): Inspector {
  const id = normalizeSearchText(fullName).replaceAll(' ', '-');
  const appliedAt = overrides.appliedAt ?? now - 80 * DAY_MS;
  const consent = { version: 1, acceptedAt: appliedAt };
  return buildInspector({
    id,
    fullName,
    email: `${id.replaceAll('-', '.')}@example.com`,
    language: 'tr',
    homeLat: SITES[siteName].lat + 0.0064,
    homeLng: SITES[siteName].lng + 0.0055,
    createdAt: appliedAt,
    appliedAt,
    locationUpdatedAt: Math.max(appliedAt, now - 3 * DAY_MS),
    consents: { location: consent, payment: consent },
    ...overrides,
  });
}

function defineTestLogin(
  login: keyof typeof TEST_LOGINS,
  siteName: SiteName,
  overrides?: Partial<Inspector>,
): Inspector {
  const { name, email } = TEST_LOGINS[login];
  return defineInspector(name, siteName, { email, language: 'en', ...overrides });
}

export const INSPECTORS = {
  deniz: defineTestLogin('inspector', 'moda'),
  mert: defineTestLogin('secondInspector', 'altunizade', {
    expertise: ['food_service', 'building'],
  }),
  elif: defineTestLogin('pending', 'goztepe', {
    ...SHOPPER,
    status: 'pending',
    appliedAt: now - 5 * HOUR_MS,
  }),
  burak: defineTestLogin('rejected', 'bakirkoy', {
    ...ENGINEER,
    status: 'rejected',
    appliedAt: now - 4 * DAY_MS,
    rejectionReason: 'We could not reach you on this number. Please check it and apply again.',
  }),
  selin: defineTestLogin('suspended', 'nisantasi', {
    ...SHOPPER,
    status: 'suspended',
    suspendedAt: now - 6 * DAY_MS,
    suspensionReason: 'Two visits were missed without notice. Please call the office.',
  }),
  cagla: defineInspector('Çağla Işık', 'besiktas', SHOPPER),
  ilgaz: defineInspector('Ilgaz Öztürk', 'kartal', DRIVER),
  umut: defineInspector('Umut Şahin', 'umraniye', { ...SHOPPER, ibanChangedAt: now - DAY_MS }),
  zeynep: defineInspector('Zeynep Arslan', 'levent', ENGINEER),
  emre: defineInspector('Emre Doğan', 'pendik', DRIVER),
  ayse: defineInspector('Ayşe Yıldırım', 'bakirkoy', SHOPPER),
  kerem: defineInspector('Kerem Aksoy', 'atasehir', ENGINEER),
  gizem: defineInspector('Gizem Polat', 'karakoy', SHOPPER),
  onur: defineInspector('Onur Güneş', 'beylikduzu', DRIVER),
  irem: defineInspector('İrem Kurt', 'suadiye', SHOPPER),
  baris: defineInspector('Barış Erdem', 'maltepe', ENGINEER),
  ozge: defineInspector('Özge Tekin', 'nisantasi', SHOPPER),
  tolga: defineInspector('Tolga Yavuz', 'gebze', { ...DRIVER, city: 'Kocaeli' }),
  sule: defineInspector('Şule Karaca', 'bostanci', SHOPPER),
  hakan: defineInspector('Hakan Uçar', 'bakirkoy', ENGINEER),
  ece: defineInspector('Ece Bozkurt', 'acibadem', SHOPPER),
  volkan: defineInspector('Volkan Ünal', 'alsancak', { ...ENGINEER, city: 'İzmir' }),
  derya: defineInspector('Derya Sezer', 'alsancak', { city: 'İzmir' }),
  can: defineInspector('Can Özdemir', 'kartal', {
    ...ENGINEER,
    status: 'pending',
    appliedAt: now - 28 * HOUR_MS,
  }),
  nazli: defineInspector('Nazlı Çetin', 'besiktas', {
    ...SHOPPER,
    status: 'pending',
    appliedAt: now - 2 * DAY_MS,
  }),
};
