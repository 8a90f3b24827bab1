import type { CallableContracts } from '../contract';

export const SUBMISSION_CONTRACTS = {} satisfies CallableContracts;

export const SUBMISSION_REFUSAL_REASONS = [] as const;
