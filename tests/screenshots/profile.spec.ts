import { DAY_MS } from '@orada/domain';

import { ProfilePage } from '../e2e/pages/ProfilePage';
import { queueFormOffline } from '../e2e/pages/queueFormOffline';
import { LONG_PROFILE } from '../support/accounts/longProfile';
import { expect, test } from './support';

const EDIT_SCREEN_LABELS = {
  details: 'profile.personalDetails',
  expertise: 'profile.expertise',
  'work-area': 'profile.workArea',
  iban: 'registration.iban.label',
} as const;

test('profile and its edit screens', async ({ seeder, openPhone, capture, t }) => {
  const locationUpdatedAt = Date.now() - 3 * DAY_MS;
  const phone = await openPhone(
    await seeder.addInspector({ email: 'deniz@example.com', locationUpdatedAt }),
  );
  const profilePage = new ProfilePage(phone);
  await profilePage.openTab();
  await expect(profilePage.updateLocationButton).toBeVisible();
  await capture('profile');
  await profilePage.deleteAccountButton.scrollIntoViewIfNeeded();
  await capture('profile-end');

  for (const [name, labelKey] of Object.entries(EDIT_SCREEN_LABELS)) {
    await profilePage.getRow(t(labelKey)).click();
    await expect(profilePage.saveButton).toBeVisible();
    await capture(`profile-edit-${name}`);
    await phone.getButton(t('common.goBack')).click();
  }

  await profilePage.getRow(t('privacy.title')).click();
  await expect(phone.getText(t('privacy.heading'))).toBeVisible();
  await capture('profile-privacy');
  await phone.getText(t('profile.contact.write')).scrollIntoViewIfNeeded();
  await capture('profile-privacy-end');
});

test('profile with long values and location denied', async ({ seeder, openPhone, capture, t }) => {
  const phone = await openPhone(await seeder.addInspector(LONG_PROFILE), { position: 'denied' });
  const profilePage = new ProfilePage(phone);
  await profilePage.openTab();
  await expect(profilePage.updateLocationButton).toBeVisible();
  await capture('profile-long');

  await profilePage.updateLocationButton.click();
  await expect(phone.getButton(t('common.openSettings'))).toBeVisible();
  await capture('profile-location-denied');
});

test('profile offline, with unsent work', async ({ seeder, openPhone, capture, t }) => {
  const inspector = await seeder.addInspector({ email: 'deniz@example.com' });
  const assignment = await seeder.addAssignment(inspector.id);
  const phone = await openPhone(inspector);
  const profilePage = new ProfilePage(phone);
  await queueFormOffline(phone, assignment);
  await profilePage.openTab();
  await expect(profilePage.updateLocationButton).toBeDisabled();
  await capture('profile-offline');

  await profilePage.signOutRow.click();
  await expect(phone.getText(t('profile.signOut.unsentTitle'))).toBeVisible();
  await capture('profile-sign-out-unsent');
});

test('account requests that fail', async ({ seeder, openPhone, capture, t }) => {
  const phone = await openPhone(await seeder.addInspector());
  const profilePage = new ProfilePage(phone);
  await phone.page.route('**/{updateProfile,getDeletionSummary}', (route) =>
    route.fulfill({ status: 503 }),
  );
  await profilePage.openTab();

  await profilePage.getRow(t('profile.personalDetails')).click();
  await profilePage.saveButton.click();
  await expect(phone.getText(t('errors.unreachable'))).toBeVisible();
  await capture('profile-edit-error');

  await phone.getButton(t('common.goBack')).click();
  await phone.setNetwork('stalled');
  await profilePage.deleteAccountButton.click();
  await capture('deletion-loading');

  await phone.setNetwork('online');
  await expect(phone.getText(t('connection.loadFailedTitle'))).toBeVisible();
  await capture('deletion-error');

  await phone.setNetwork('offline');
  await expect(phone.getText(t('connection.offlineTitle'))).toBeVisible();
  await capture('deletion-offline');
});

test('account deletion', async ({ seeder, openPhone, capture, t }) => {
  const inspector = await seeder.addInspector({ email: 'deniz@example.com' });
  await seeder.addAssignment(inspector.id, { status: 'submitted' });
  await seeder.addAssignment(inspector.id, { job: { title: 'Poyraz Fuel, Ataşehir' } });
  const phone = await openPhone(inspector);
  const profilePage = new ProfilePage(phone);
  await profilePage.openTab();
  await profilePage.deleteAccountButton.click();
  await expect(phone.getText(t('profile.deletion.title'))).toBeVisible();
  await capture('deletion');

  await profilePage.deleteAccountButton.click();
  await expect(phone.getText(t('profile.deletion.confirmTitle'))).toBeVisible();
  await capture('deletion-confirm');
});

test('account deletion with unpaid earnings', async ({ seeder, openPhone, capture, t }) => {
  const inspector = await seeder.addInspector({ status: 'suspended' });
  await seeder.addAssignment(inspector.id, { status: 'approved', job: { feeMinor: 125_050_000 } });
  const phone = await openPhone(inspector);
  await new ProfilePage(phone).deleteAccountButton.click();
  await expect(phone.getText(t('profile.deletion.blockedMessage'))).toBeVisible();
  await capture('deletion-blocked');
});

test('interrupted account deletion', async ({ seeder, openPhone, capture, t }) => {
  const phone = await openPhone(await seeder.addInspector({ deletionStartedAt: Date.now() }));
  await expect(phone.getText(t('profile.deletion.interruptedTitle'))).toBeVisible();
  await capture('deletion-interrupted');

  await phone.setNetwork('stalled');
  await phone.getButton(t('profile.deletion.finish')).click();
  await expect(phone.getText(t('profile.deletion.progressTitle'))).toBeVisible();
  await capture('deletion-in-progress');
});
