import type { TemplateContent } from '@orada/domain';

import type { ServerContext } from '../../../functions/src/core/context';
import { Seeder } from '../Seeder';
import { TEST_LOGINS } from '../testLogins';
import { CLIENTS } from './clients';
import { createIban } from './createIban';
import { INSPECTORS } from './inspectors';
import { createWindowUntilTomorrow, planJob } from './jobPlan';
import { seedCompletedVisits } from './seedCompletedVisits';
import {
  seedCancelledVisits,
  seedSubmittedVisits,
  seedUnfinishedVisits,
} from './seedCurrentVisits';
import { seedOpenJobs } from './seedOpenJobs';
import { VisitSeeder } from './VisitSeeder';

/** Fills an empty project. The test inspector also gets a job on `extraTemplate`, if it is given. */
export async function seedAgency(
  context: ServerContext,
  extraTemplate?: TemplateContent,
): Promise<void> {
  const seeder = new Seeder(context.firestore, context.auth);
  const visits = new VisitSeeder(seeder, context);
  const clients = Object.values(CLIENTS);
  const forms = new Set(clients.map(({ form }) => form));

  const admin = await seeder.addAdmin({ id: 'agency-office', email: TEST_LOGINS.admin.email });
  await Promise.all([
    ...clients.map(({ company }) => seeder.addCompany(company)),
    ...[...forms].map(({ template }) => seeder.addTemplate(template)),
    ...Object.values(INSPECTORS).map((inspector, index) => {
      const iban = createIban(index);
      return seeder.addInspector({ ...inspector, ibanLast4: iban.slice(-4) }, iban);
    }),
  ]);
  await Promise.all([
    seedOpenJobs(seeder),
    seedUnfinishedVisits(visits),
    seedSubmittedVisits(visits),
    seedCancelledVisits(visits, admin.id),
    seedCompletedVisits(visits, seeder.collections),
  ]);

  if (extraTemplate) {
    const template = await seeder.addTemplate(extraTemplate);
    const plan = planJob('hotel', 'moda', createWindowUntilTomorrow(-1));
    await visits.addVisit(INSPECTORS.deniz, plan, { job: { template, title: template.name } });
  }
}
