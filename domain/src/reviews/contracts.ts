import type { CallableContracts } from '../contract';

export const REVIEW_CONTRACTS = {} satisfies CallableContracts;

export const REVIEW_REFUSAL_REASONS = [] as const;
