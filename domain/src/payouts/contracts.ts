import type { CallableContracts } from '../contract';

export const PAYOUT_CONTRACTS = {} satisfies CallableContracts;

export const PAYOUT_REFUSAL_REASONS = [] as const;
