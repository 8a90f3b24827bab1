import { z } from 'zod/v3';

import { LANGUAGES } from '../catalogues';
import type { CallableContracts } from '../contract';
import { ASSIGNMENT_STATUSES, countSchema, emptyInputSchema, idSchema, noteSchema } from '../model';
import { CONSENT_VERSION, ibanSchema, profileSchema } from './profile';

/** Each approval matches open jobs and sends an e-mail, so one call takes a bounded number. */
export const MAX_APPROVAL_COUNT = 50;

/** The version of the text that the applicant saw, which an older release can still show. */
const consentVersionSchema = z.number().int().min(1).max(CONSENT_VERSION);
const decisionSchema = z.object({ inspectorId: idSchema, reason: noteSchema });
const profileFields = profileSchema.shape;

export const ACCOUNT_CONTRACTS = {
  submitApplication: {
    input: profileSchema.extend({
      /** Required in a first application. Without it, a later one keeps the stored IBAN. */
      iban: ibanSchema.nullish(),
      consentVersions: z.object({ location: consentVersionSchema, payment: consentVersionSchema }),
      language: z.enum(LANGUAGES),
    }),
    output: z.null(),
  },
  updateProfile: {
    /** An absent field keeps its value. */
    input: z.object({
      fullName: profileFields.fullName.nullish(),
      phone: profileFields.phone.nullish(),
      city: profileFields.city.nullish(),
      types: profileFields.types.nullish(),
      expertise: profileFields.expertise.nullish(),
      home: profileFields.home.nullish(),
      radiusKm: profileFields.radiusKm.nullish(),
    }),
    output: z.null(),
  },
  changeIban: { input: z.object({ iban: ibanSchema }), output: z.null() },
  getDeletionSummary: {
    input: emptyInputSchema,
    output: z.object({
      /** Approved earnings that are not paid yet. Any amount blocks the deletion. */
      unpaidMinor: countSchema,
      /** Pending earnings, which the deletion removes. */
      forfeitedMinor: countSchema,
      releasedJobs: z.array(
        z.object({
          assignmentId: idSchema,
          title: z.string(),
          status: z.enum(ASSIGNMENT_STATUSES),
        }),
      ),
    }),
  },
  deleteAccount: { input: emptyInputSchema, output: z.null() },
  getDeletionStatus: {
    input: z.object({ userId: idSchema }),
    output: z.object({ isDeleted: z.boolean() }),
  },
  approveApplication: {
    input: z.object({ inspectorIds: z.array(idSchema).min(1).max(MAX_APPROVAL_COUNT) }),
    /** An application is skipped if it was rejected or its account deleted in the meantime. */
    output: z.object({ approvedCount: countSchema, skippedCount: countSchema }),
  },
  rejectApplication: { input: decisionSchema, output: z.null() },
  suspendInspector: { input: decisionSchema, output: z.null() },
  reinstateInspector: { input: z.object({ inspectorId: idSchema }), output: z.null() },
} satisfies CallableContracts;

export const ACCOUNT_REFUSAL_REASONS = [
  'account_missing',
  'account_status_changed',
  'unpaid_earnings',
] as const;
