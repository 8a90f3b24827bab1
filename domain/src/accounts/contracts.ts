import type { CallableContracts } from '../contract';

export const ACCOUNT_CONTRACTS = {} satisfies CallableContracts;

export const ACCOUNT_REFUSAL_REASONS = [] as const;
