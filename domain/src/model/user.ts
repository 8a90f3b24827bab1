import { z } from 'zod/v3';

import { EXPERTISE_TAGS, JOB_TYPES, LANGUAGES } from '../catalogues';
import { LIMITS } from '../limits';
import { PROVINCES } from '../provinces';
import { idSchema, instantSchema, latitudeSchema, longitudeSchema } from './primitives';

export const INSPECTOR_STATUSES = ['pending', 'approved', 'rejected', 'suspended'] as const;
export type InspectorStatus = (typeof INSPECTOR_STATUSES)[number];

const consentSchema = z.object({ version: z.number().int(), acceptedAt: instantSchema });

const accountSchema = z.object({
  id: idSchema,
  /** The Firebase uid. Equal to `id`. */
  authSubject: idSchema,
  email: z.string(),
  language: z.enum(LANGUAGES),
  notifyEnabled: z.boolean(),
  createdAt: instantSchema,
});

const adminSchema = accountSchema.extend({ role: z.literal('admin') });
export type Admin = z.infer<typeof adminSchema>;

export const inspectorSchema = accountSchema.extend({
  role: z.literal('inspector'),
  status: z.enum(INSPECTOR_STATUSES),
  fullName: z.string(),
  /** E.164. */
  phone: z.string(),
  city: z.enum(PROVINCES),
  types: z.array(z.enum(JOB_TYPES)).min(1),
  expertise: z.array(z.enum(EXPERTISE_TAGS)),
  homeLat: latitudeSchema,
  homeLng: longitudeSchema,
  radiusKm: z.number().int().min(LIMITS.minRadiusKm).max(LIMITS.maxRadiusKm),
  locationUpdatedAt: instantSchema,
  ibanLast4: z.string(),
  ibanChangedAt: instantSchema.nullable(),
  /** Time of the latest payout. An `ibanChangedAt` after it is flagged at the next payout. */
  lastPayoutAt: instantSchema.nullable(),
  consents: z.object({ location: consentSchema, payment: consentSchema }),
  appliedAt: instantSchema,
  rejectionReason: z.string().nullable(),
  suspensionReason: z.string().nullable(),
  suspendedAt: instantSchema.nullable(),
  /** Set while account deletion is in progress. */
  deletionStartedAt: instantSchema.nullable(),
  /** Reverse index for matching: one key per job type and grid cell. Empty unless approved. */
  matchKeys: z.array(z.string()),
  searchTokens: z.array(z.string()),
});
export type Inspector = z.infer<typeof inspectorSchema>;

export const userSchema = z.discriminatedUnion('role', [inspectorSchema, adminSchema]);
export type User = z.infer<typeof userSchema>;

/** The only fields of a user document that its owner writes directly. */
export type UserPreferences = Pick<User, 'language' | 'notifyEnabled'>;
