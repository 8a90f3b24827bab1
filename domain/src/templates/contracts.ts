import type { CallableContracts } from '../contract';

export const TEMPLATE_CONTRACTS = {} satisfies CallableContracts;

export const TEMPLATE_REFUSAL_REASONS = [] as const;
