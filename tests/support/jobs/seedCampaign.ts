import type { Seeder } from '../../../dev/seed/Seeder';
import { createDayWindow } from './createDayWindow';

/** Stores the open jobs Moda (₺650) and Erenköy (₺900), and the assigned job Pendik. */
export async function seedCampaign(seeder: Seeder): Promise<void> {
  const campaign = {
    company: await seeder.addCompany(),
    template: await seeder.addTemplate(),
    ...createDayWindow(2, 6),
  };
  const inspector = await seeder.addInspector();
  await seeder.addJob({ ...campaign, id: 'job-1', title: 'Moda', feeMinor: 650_00 });
  await seeder.addJob({ ...campaign, id: 'job-2', title: 'Erenköy', feeMinor: 900_00 });
  await seeder.addAssignment(inspector.id, { job: { ...campaign, id: 'job-3', title: 'Pendik' } });
}
