import { DAY_MS, HOUR_MS, type Inspector, type InspectorStatus } from '@orada/domain';

import type { Seeder } from '../../dev/seed/Seeder';
import { InspectorsPage } from '../e2e/pages/InspectorsPage';
import { LONG_PROFILE } from '../support/accounts/longProfile';
import { expect, test } from './support';

const PROFILES: Partial<Inspector>[] = [
  { fullName: 'Çağla Işık', types: ['mystery'] },
  { fullName: LONG_PROFILE.fullName, city: LONG_PROFILE.city },
  { fullName: 'Ilgaz Öztürk', city: 'Ankara', types: ['technical'] },
  { fullName: 'Umut Şahin', city: 'İzmir' },
];

async function addInspectors(seeder: Seeder, status: InspectorStatus): Promise<void> {
  for (const [index, profile] of PROFILES.entries()) {
    const appliedAt = Date.now() - 2 * DAY_MS + index * 15 * HOUR_MS;
    await seeder.addInspector({ ...profile, status, appliedAt });
  }
}

test('applications queue', async ({ seeder, openPhone, capture, t }) => {
  await addInspectors(seeder, 'pending');
  const phone = await openPhone(await seeder.addAdmin());
  const inspectorsPage = new InspectorsPage(phone);
  await inspectorsPage.openTab();
  await expect(inspectorsPage.getRow('Çağla Işık')).toBeVisible();
  await capture('inspectors-applications');

  await inspectorsPage.selectApplication('Çağla Işık');
  await capture('inspectors-selection');

  await phone.setNetwork('offline');
  await expect(phone.getText(t('connection.requiresConnection'))).toBeVisible();
  await capture('inspectors-offline');

  await inspectorsPage.selectFilter('approved');
  await expect(phone.getText(t('connection.offlineTitle'))).toBeVisible();
  await capture('inspectors-offline-uncached');
});

test('inspector list and search', async ({ seeder, openPhone, capture, t }) => {
  await addInspectors(seeder, 'approved');
  await seeder.addInspector({ fullName: 'Çağrı Demir', status: 'suspended' });
  const phone = await openPhone(await seeder.addAdmin());
  const inspectorsPage = new InspectorsPage(phone);
  await inspectorsPage.openTab();
  await expect(phone.getText(t('inspectors.empty.pending.title'))).toBeVisible();
  await capture('inspectors-empty');

  await inspectorsPage.selectFilter('approved');
  await expect(inspectorsPage.getRow('Umut Şahin')).toBeVisible();
  await capture('inspectors-approved');

  await inspectorsPage.searchField.fill('cag');
  await expect(inspectorsPage.getRow('Çağrı Demir')).toBeVisible();
  await capture('inspectors-search');

  await inspectorsPage.searchField.fill('zeynep');
  await expect(phone.getText(t('common.noMatchesTitle'))).toBeVisible();
  await capture('inspectors-no-matches');
});

test('applications that cannot be loaded', async ({
  seeder,
  collections,
  openPhone,
  capture,
  t,
}) => {
  const { id } = await seeder.addInspector({ status: 'pending' });
  // The app refuses to parse this user, which fails the query while the phone stays online.
  await collections.users.doc(id).update({ city: null });
  const phone = await openPhone(await seeder.addAdmin());
  await expect(phone.getTab('inspectors')).toBeVisible();
  await phone.setNetwork('stalled');
  await new InspectorsPage(phone).openTab();
  await capture('inspectors-loading');

  await phone.setNetwork('online');
  await expect(phone.getText(t('connection.loadFailedTitle'))).toBeVisible();
  await capture('inspectors-error');
});

test('application detail', async ({ seeder, collections, openPhone, capture, t }) => {
  const applicant = await seeder.addInspector({ ...LONG_PROFILE, status: 'pending' });
  const phone = await openPhone(await seeder.addAdmin());
  const inspectorsPage = new InspectorsPage(phone);
  await inspectorsPage.openTab();
  await inspectorsPage.openInspector(applicant.fullName);
  await capture('inspector-application');

  await phone.getText('TR•• •••• 1326').scrollIntoViewIfNeeded();
  await capture('inspector-contact');

  await inspectorsPage.openDecisionSheet('reject');
  await capture('inspector-reject');

  await collections.users.doc(applicant.id).delete();
  await expect(phone.getText(t('common.deletedAccount'))).toBeVisible();
  await capture('inspector-deleted');
});

test('inspector detail', async ({ seeder, collections, openPhone, capture, t }) => {
  const inspector = await seeder.addInspector({ email: 'deniz@example.com' });
  await seeder.addAssignment(inspector.id, { status: 'approved' });
  await seeder.addAssignment(inspector.id, { status: 'in_progress' });
  await seeder.addAssignment(inspector.id, { job: { title: 'Poyraz Fuel, Ataşehir' } });
  const phone = await openPhone(await seeder.addAdmin());
  const inspectorsPage = new InspectorsPage(phone);
  await inspectorsPage.openTab();
  await inspectorsPage.selectFilter('approved');
  await inspectorsPage.openInspector(inspector.fullName);
  await expect(phone.getText(t('inspectors.detail.unfinishedJobs'))).toBeVisible();
  await capture('inspector-approved');

  await inspectorsPage.openDecisionSheet('suspend');
  await capture('inspector-suspend');

  const suspensionReason = 'Two accepted visits were missed this month.';
  await phone.getButton(t('common.cancel')).click();
  await collections.users.doc(inspector.id).update({ status: 'suspended', suspensionReason });
  await expect(phone.getText(suspensionReason)).toBeVisible();
  await capture('inspector-suspended');

  await inspectorsPage.openDecisionSheet('reinstate');
  await capture('inspector-reinstate');
});
