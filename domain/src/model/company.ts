import { z } from 'zod/v3';

import { COMPANY_CATEGORIES } from '../catalogues';
import { idSchema, instantSchema, nameSchema } from './primitives';

export const companySchema = z.object({
  id: idSchema,
  name: nameSchema,
  category: z.enum(COMPANY_CATEGORIES),
  /** `normalizeSearchText(name)`: the sort key, and the key for duplicate names. */
  normalizedName: z.string(),
  searchTokens: z.array(z.string()),
  createdAt: instantSchema,
});
export type Company = z.infer<typeof companySchema>;
