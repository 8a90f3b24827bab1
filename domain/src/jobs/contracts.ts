import type { CallableContracts } from '../contract';

export const JOB_CONTRACTS = {} satisfies CallableContracts;

export const JOB_REFUSAL_REASONS = [] as const;
