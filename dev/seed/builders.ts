import { randomUUID } from 'node:crypto';

import {
  type Admin,
  type Assignment,
  calculateDestination,
  type Company,
  createAssignment,
  createOffer,
  createPendingEarning,
  createSearchTokens,
  DAY_MS,
  DEFAULT_SITE_RADIUS_M,
  type Earning,
  type FormTemplate,
  HOUR_MS,
  indexInspector,
  type Inspector,
  type Job,
  normalizeSearchText,
  type Offer,
  type Question,
  type Submission,
  summarizeTemplate,
} from '@orada/domain';

/** Builders return valid documents for the demo data and for tests. Times are relative to now. */

export const MODA = { lat: 40.98412, lng: 29.02631 };

export function buildInspector(overrides: Partial<Inspector> = {}): Inspector {
  const id = overrides.id ?? randomUUID();
  const createdAt = Date.now() - 30 * DAY_MS;
  const consent = { version: 1, acceptedAt: createdAt };
  return indexInspector({
    id,
    authSubject: id,
    role: 'inspector',
    status: 'approved',
    email: `${id}@example.com`,
    language: 'en',
    notifyEnabled: true,
    fullName: 'Deniz Aydın',
    phone: '+905321234567',
    city: 'İstanbul',
    types: ['mystery', 'technical'],
    expertise: ['retail', 'fire_safety'],
    homeLat: 40.9905,
    homeLng: 29.0318,
    radiusKm: 20,
    locationUpdatedAt: createdAt,
    ibanLast4: '1326',
    ibanChangedAt: null,
    lastPayoutAt: null,
    consents: { location: consent, payment: consent },
    createdAt,
    appliedAt: createdAt,
    rejectionReason: null,
    suspensionReason: null,
    suspendedAt: null,
    deletionStartedAt: null,
    ...overrides,
  });
}

export function buildAdmin(overrides: Partial<Admin> = {}): Admin {
  const id = overrides.id ?? randomUUID();
  return {
    id,
    authSubject: id,
    role: 'admin',
    email: `${id}@example.com`,
    language: 'en',
    notifyEnabled: true,
    createdAt: Date.now() - 90 * DAY_MS,
    ...overrides,
  };
}

export function buildCompany(overrides: Partial<Company> = {}): Company {
  const name = overrides.name ?? 'Lale Market';
  return {
    id: randomUUID(),
    name,
    category: 'supermarket',
    normalizedName: normalizeSearchText(name),
    searchTokens: createSearchTokens(name),
    createdAt: Date.now() - 60 * DAY_MS,
    ...overrides,
  };
}

export function buildQuestion(
  overrides: Pick<Question, 'id' | 'type'> & Partial<Question>,
): Question {
  const isPhoto = overrides.type === 'photo';
  const required = overrides.required ?? true;
  return {
    label: overrides.id,
    required,
    minPhotos: isPhoto && required ? 1 : 0,
    maxPhotos: isPhoto ? 4 : 0,
    ...overrides,
  };
}

export function buildTemplate(overrides: Partial<FormTemplate> = {}): FormTemplate {
  const question = buildQuestion({ id: 'greeted', type: 'yes_no', label: 'Were you greeted?' });
  return {
    id: randomUUID(),
    version: 1,
    name: 'Store visit',
    sections: [{ title: 'Service', questions: [question] }],
    publishedAt: Date.now() - 60 * DAY_MS,
    ...overrides,
  };
}

/** Returns an open, unsent job whose window started 1 h ago and ends in 6 h. */
export function buildJob({
  company = buildCompany(),
  template = buildTemplate(),
  ...overrides
}: Partial<Job> & { company?: Company; template?: FormTemplate } = {}): Job {
  const now = Date.now();
  const createdAt = overrides.createdAt ?? now - DAY_MS;
  const title = overrides.title ?? `${company.name}, Moda`;
  const address = overrides.address ?? 'Moda Cd. 42, Kadıköy';
  return {
    id: randomUUID(),
    status: 'open',
    companyId: company.id,
    companyName: company.name,
    companyCategory: company.category,
    type: 'mystery',
    title,
    brief: 'Shop as a regular customer, then check the dairy shelves.',
    address,
    ...MODA,
    radiusM: DEFAULT_SITE_RADIUS_M,
    windowStart: now - HOUR_MS,
    windowEnd: now + 6 * HOUR_MS,
    feeMinor: 65_000,
    currency: 'TRY',
    tags: ['retail'],
    requiresExpertise: false,
    templateId: template.id,
    templateVersion: template.version,
    form: summarizeTemplate(template),
    offerRound: 1,
    sendCount: 0,
    offersExpireAt: null,
    assignmentId: null,
    cancelledAssignmentId: null,
    actionDueAt: createdAt,
    searchTokens: createSearchTokens(title, company.name, address),
    createdAt,
    editedAt: createdAt,
    ...overrides,
  };
}

export function buildOffer(job: Job, inspectorId: string, overrides: Partial<Offer> = {}): Offer {
  const times = { sentAt: Date.now() - HOUR_MS, expiresAt: job.offersExpireAt ?? job.windowEnd };
  return { ...createOffer(job, inspectorId, times), ...overrides };
}

export function buildAssignment(
  job: Job,
  inspectorId: string,
  overrides: Partial<Assignment> = {},
): Assignment {
  return { ...createAssignment(job, inspectorId, job.createdAt + HOUR_MS), ...overrides };
}

/** Returns a first attempt, made 80 m from the site. */
export function buildSubmission(
  assignment: Assignment,
  overrides: Partial<Submission> = {},
): Submission {
  const submittedAt = overrides.submittedAt ?? assignment.submittedAt ?? Date.now();
  const distanceM = overrides.distanceM ?? 80;
  return {
    id: assignment.latestSubmissionId ?? randomUUID(),
    assignmentId: assignment.id,
    jobId: assignment.jobId,
    inspectorId: assignment.inspectorId,
    attemptNumber: 1,
    answers: { greeted: true },
    photos: [],
    submittedAt,
    receivedAt: submittedAt,
    ...calculateDestination(assignment.job, distanceM, 225),
    accuracyM: 30,
    fixTime: submittedAt,
    distanceM,
    siteVersion: 0,
    isSiteOutdated: false,
    clockOffsetMs: 0,
    ...overrides,
  };
}

export function buildEarning(assignment: Assignment, overrides: Partial<Earning> = {}): Earning {
  return {
    ...createPendingEarning(assignment, assignment.submittedAt ?? Date.now()),
    ...overrides,
  };
}
