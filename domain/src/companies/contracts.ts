import type { CallableContracts } from '../contract';

export const COMPANY_CONTRACTS = {} satisfies CallableContracts;

export const COMPANY_REFUSAL_REASONS = [] as const;
