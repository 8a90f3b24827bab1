import type { Admin, Company } from '@orada/domain';

import { buildJob } from '../../../dev/seed/builders';
import { expectRefusal, server } from '../../../tests/support/server';

let admin: Admin;
let company: Company;

beforeEach(async () => {
  admin = await server.seeder.addAdmin();
  company = await server.seeder.addCompany({ name: 'Işık Market' });
});

function saveCompany(id: string, name: string) {
  return server.call(admin, 'saveCompany', { id, name, category: 'pharmacy' });
}

test('a new id creates a company', async () => {
  await saveCompany('company-2', ' Çınar Eczanesi ');
  expect(await server.readDocument('companies', 'company-2')).toMatchObject({
    name: 'Çınar Eczanesi',
    normalizedName: 'cinar eczanesi',
    category: 'pharmacy',
  });
});

test('a replay is audited once', async () => {
  await saveCompany('company-2', 'Çınar');
  await saveCompany('company-2', 'Çınar');
  expect(await server.readCollection('auditEntries')).toMatchObject([
    { action: 'company_created' },
  ]);
});

test('a name that differs only in case and diacritics is refused', async () => {
  await expect(saveCompany('company-2', 'ISIK  market')).rejects.toMatchObject({
    details: { reason: 'company_name_taken', parameters: { name: 'Işık Market' } },
  });
});

test('a company can change the spelling of its own name', async () => {
  expect(await saveCompany(company.id, 'IŞIK Market')).toMatchObject({ name: 'IŞIK Market' });
});

test('a name without a letter or a digit is refused', async () => {
  await expectRefusal(saveCompany('company-2', '***'), 'invalid_input');
});

test('a change reaches every job of the company, beyond one page', async () => {
  const jobs = Array.from({ length: 101 }, () => buildJob({ company }));
  const batch = server.firestore.batch();
  for (const job of jobs) batch.set(server.collections.jobs.doc(job.id), job);
  await batch.commit();

  await saveCompany(company.id, 'Çınar');

  expect(await server.readCollection('jobs')).toMatchObject(
    jobs.map(() => ({ companyName: 'Çınar', companyCategory: 'pharmacy' })),
  );
});

test('a job is searchable by the new name', async () => {
  const job = await server.seeder.addJob({ company });
  await saveCompany(company.id, 'Çınar');
  expect((await server.readDocument('jobs', job.id)).searchTokens).toContain('cinar');
});

test('a rename reaches the snapshot in an assignment', async () => {
  await server.seeder.addAssignment('inspector-1', { job: { company } });
  await saveCompany(company.id, 'Çınar');
  expect(await server.readCollection('assignments')).toMatchObject([
    { job: { companyName: 'Çınar' } },
  ]);
});

test('a new category reaches a sent offer', async () => {
  await server.seeder.addOffer(await server.seeder.addJob({ company }), 'inspector-1');
  await saveCompany(company.id, company.name);
  expect(await server.readCollection('offers')).toMatchObject([
    { status: 'sent', job: { companyCategory: 'pharmacy' } },
  ]);
});

test('the jobs of other companies are unchanged', async () => {
  const job = await server.seeder.addJob();
  await saveCompany(company.id, 'Çınar');
  expect(await server.readCollection('jobs')).toEqual([job]);
});
