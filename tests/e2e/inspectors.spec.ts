import { PAGE_SIZE } from '../../app/src/services/firestore/pages';
import { InspectorsPage } from './pages/InspectorsPage';
import { expect, type Phone, test } from './support';

async function openInspectors(phone: Phone): Promise<InspectorsPage> {
  const inspectorsPage = new InspectorsPage(phone);
  await inspectorsPage.openTab();
  return inspectorsPage;
}

test('approving several applications leaves the others in the queue', async ({
  seeder,
  openPhone,
}) => {
  for (const fullName of ['Çağla Işık', 'Umut Şahin', 'Ilgaz Öztürk']) {
    await seeder.addInspector({ status: 'pending', fullName });
  }
  const phone = await openPhone(await seeder.addAdmin());
  const inspectorsPage = await openInspectors(phone);

  await inspectorsPage.approveApplications('Çağla Işık', 'Umut Şahin');

  await expect(inspectorsPage.getRow('Çağla Işık')).toBeHidden();
  await expect(inspectorsPage.getRow('Umut Şahin')).toBeHidden();
  await expect(inspectorsPage.getRow('Ilgaz Öztürk')).toBeVisible();
});

test('the reason for a rejection reaches the applicant', async ({ seeder, openPhone }) => {
  const applicant = await seeder.addInspector({ status: 'pending' });
  const inspectorsPage = await openInspectors(await openPhone(await seeder.addAdmin()));
  await inspectorsPage.openInspector(applicant.fullName);

  await inspectorsPage.confirmDecision('reject', 'The phone number is wrong.');

  await expect((await openPhone(applicant)).getText('The phone number is wrong.')).toBeVisible();
});

test('a search ignores case and diacritics, and covers every status', async ({
  seeder,
  openPhone,
}) => {
  await seeder.addInspector({ status: 'suspended', fullName: 'Çağla Işık' });
  await seeder.addInspector({ status: 'pending', fullName: 'Çağla Demir' });
  const inspectorsPage = await openInspectors(await openPhone(await seeder.addAdmin()));

  await inspectorsPage.searchField.fill('CAGLA isi');

  await expect(inspectorsPage.getRow('Çağla Işık')).toBeVisible();
  await expect(inspectorsPage.getRow('Çağla Demir')).toBeHidden();
});

test('scrolling loads the next page of inspectors', async ({ seeder, openPhone }) => {
  await seeder.addInspector({ fullName: 'Umut Şahin', appliedAt: 1 });
  await Promise.all(Array.from({ length: PAGE_SIZE }, () => seeder.addInspector()));
  const phone = await openPhone(await seeder.addAdmin());
  const inspectorsPage = await openInspectors(phone);
  await inspectorsPage.selectFilter('approved');
  await inspectorsPage.getRow('Deniz Aydın').first().hover();

  await expect(async () => {
    await phone.page.mouse.wheel(0, 1_000);
    expect(await inspectorsPage.getRow('Umut Şahin').isVisible()).toBe(true);
  }).toPass();
});

test('after a suspension, an unfinished job opens from the inspector', async ({
  seeder,
  openPhone,
}) => {
  const inspector = await seeder.addInspector();
  const { job } = await seeder.addAssignment(inspector.id);
  const phone = await openPhone(await seeder.addAdmin());
  const inspectorsPage = await openInspectors(phone);
  await inspectorsPage.selectFilter('approved');
  await inspectorsPage.openInspector(inspector.fullName);

  await inspectorsPage.confirmDecision('suspend', 'Two missed visits.');
  await inspectorsPage.getRow(job.title).click();

  await expect(phone.getText(job.address)).toBeVisible();
});

test('a reinstated inspector gets the tabs back', async ({ seeder, openPhone }) => {
  const inspector = await seeder.addInspector({ status: 'suspended' });
  const phone = await openPhone(inspector);
  await expect(phone.getText('Your account is suspended')).toBeVisible();
  const inspectorsPage = await openInspectors(await openPhone(await seeder.addAdmin()));
  await inspectorsPage.selectFilter('suspended');
  await inspectorsPage.openInspector(inspector.fullName);

  await inspectorsPage.confirmDecision('reinstate');

  await expect(phone.getTab('offers')).toBeVisible();
});
