import type { CallableContracts } from '../contract';
import { companySchema, nameSchema } from '../model';
import { normalizeSearchText } from '../search';

/** A name needs a letter or a digit, because names are compared without punctuation. */
export const companyNameSchema = nameSchema.refine((name) => normalizeSearchText(name) !== '');

export const COMPANY_CONTRACTS = {
  /** Creates the company if `id` is new, and otherwise updates it. */
  saveCompany: {
    input: companySchema.pick({ id: true, category: true }).extend({ name: companyNameSchema }),
    output: companySchema,
  },
} satisfies CallableContracts;

export const COMPANY_REFUSAL_REASONS = ['company_name_taken'] as const;
