import type { z } from 'zod/v3';

import { ACCOUNT_CONTRACTS, ACCOUNT_REFUSAL_REASONS } from './accounts/contracts';
import { COMPANY_CONTRACTS, COMPANY_REFUSAL_REASONS } from './companies/contracts';
import { JOB_CONTRACTS, JOB_REFUSAL_REASONS } from './jobs/contracts';
import { NOTIFICATION_CONTRACTS } from './notifications/contracts';
import { OFFER_CONTRACTS, OFFER_REFUSAL_REASONS } from './offers/contracts';
import { PAYOUT_CONTRACTS, PAYOUT_REFUSAL_REASONS } from './payouts/contracts';
import { REVIEW_CONTRACTS, REVIEW_REFUSAL_REASONS } from './reviews/contracts';
import { SIGN_IN_CONTRACTS, SIGN_IN_REFUSAL_REASONS } from './signIn/contracts';
import { SUBMISSION_CONTRACTS, SUBMISSION_REFUSAL_REASONS } from './submissions/contracts';
import { TEMPLATE_CONTRACTS, TEMPLATE_REFUSAL_REASONS } from './templates/contracts';

/** The app and the server must use the same region. */
export const FUNCTIONS_REGION = 'europe-west3';

export const CALLABLE_CONTRACTS = {
  ...ACCOUNT_CONTRACTS,
  ...COMPANY_CONTRACTS,
  ...JOB_CONTRACTS,
  ...NOTIFICATION_CONTRACTS,
  ...OFFER_CONTRACTS,
  ...PAYOUT_CONTRACTS,
  ...REVIEW_CONTRACTS,
  ...SIGN_IN_CONTRACTS,
  ...SUBMISSION_CONTRACTS,
  ...TEMPLATE_CONTRACTS,
};

type Contracts = typeof CALLABLE_CONTRACTS;
export type CallableName = keyof Contracts;
/** What the app sends. */
export type CallableInput<Name extends CallableName> = z.input<Contracts[Name]['input']>;
/** What the handler receives after parsing. */
export type ParsedCallableInput<Name extends CallableName> = z.output<Contracts[Name]['input']>;
export type CallableOutput<Name extends CallableName> = z.output<Contracts[Name]['output']>;

/** The values of `details.reason` in a refusal. An error without a reason is retryable. */
export const REFUSAL_REASONS = [
  'invalid_input',
  'not_found',
  'not_permitted',
  ...ACCOUNT_REFUSAL_REASONS,
  ...COMPANY_REFUSAL_REASONS,
  ...JOB_REFUSAL_REASONS,
  ...OFFER_REFUSAL_REASONS,
  ...PAYOUT_REFUSAL_REASONS,
  ...REVIEW_REFUSAL_REASONS,
  ...SIGN_IN_REFUSAL_REASONS,
  ...SUBMISSION_REFUSAL_REASONS,
  ...TEMPLATE_REFUSAL_REASONS,
] as const;
export type RefusalReason = (typeof REFUSAL_REASONS)[number];

/** Values that the text of a refusal interpolates, such as `limit`. */
export type RefusalParameters = Record<string, string | number>;
