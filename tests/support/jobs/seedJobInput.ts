import { type JobInput, jobInputSchema } from '@orada/domain';

import { buildJob } from '../../../dev/seed/builders';
import type { Seeder } from '../../../dev/seed/Seeder';

/** Stores a company and a template, and resolves to a valid input that uses them. */
export async function seedJobInput(seeder: Seeder): Promise<JobInput> {
  const company = await seeder.addCompany();
  const template = await seeder.addTemplate();
  return jobInputSchema.parse(buildJob({ company, template }));
}
