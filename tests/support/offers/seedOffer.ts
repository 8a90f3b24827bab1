import { HOUR_MS, type Job, type Offer } from '@orada/domain';

import type { ClientName } from '../../../dev/seed/demo/clients';
import { createWindow, planJob } from '../../../dev/seed/demo/jobPlan';
import type { SiteName } from '../../../dev/seed/demo/sites';
import type { Seeder } from '../../../dev/seed/Seeder';

export interface OfferPlan {
  client?: ClientName;
  site?: SiteName;
  job?: Partial<Job>;
  offer?: Partial<Offer>;
}

/** Stores a demo client's job, its template and an offer of it to one inspector. */
export async function seedOffer(
  seeder: Seeder,
  inspectorId: string,
  { client = 'supermarket', site = 'moda', ...overrides }: OfferPlan = {},
): Promise<Job> {
  const plan = planJob(client, site, createWindow(2));
  await seeder.addTemplate(plan.form.template);
  const offersExpireAt = Date.now() + 21.5 * HOUR_MS;
  const job = await seeder.addJob({ ...plan.job, sendCount: 1, offersExpireAt, ...overrides.job });
  await seeder.addOffer(job, inspectorId, overrides.offer);
  return job;
}
