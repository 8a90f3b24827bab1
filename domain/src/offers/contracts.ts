import type { CallableContracts } from '../contract';

export const OFFER_CONTRACTS = {} satisfies CallableContracts;

export const OFFER_REFUSAL_REASONS = [] as const;
