import { HOUR_MS } from '@orada/domain';

import { OTHER_IBAN } from '../support/accounts/application';
import { MyJobsPage } from './pages/MyJobsPage';
import { ProfilePage } from './pages/ProfilePage';
import { queueFormOffline } from './pages/queueFormOffline';
import { RegistrationPage } from './pages/RegistrationPage';
import { SignInPage } from './pages/SignInPage';
import { expect, fetchMessages, type Phone, test } from './support';

const ANKARA = { lat: 39.92, lng: 32.85 };

async function openProfile(phone: Phone): Promise<ProfilePage> {
  const profilePage = new ProfilePage(phone);
  await profilePage.openTab();
  return profilePage;
}

test('Profile shows an edited name after saving', async ({ seeder, openPhone }) => {
  const phone = await openPhone(await seeder.addInspector());
  const profilePage = await openProfile(phone);

  await profilePage.getRow('Personal details').click();
  await new RegistrationPage(phone).fullNameField.fill('Deniz Çağrı');
  await profilePage.saveChanges();

  await expect(phone.getText('Deniz Çağrı')).toBeVisible();
});

test('one tap moves the home and brings the offers around it', async ({ seeder, openPhone }) => {
  const offersExpireAt = Date.now() + HOUR_MS;
  await seeder.addJob({ ...ANKARA, sendCount: 1, offersExpireAt, feeMinor: 48_000 });
  const phone = await openPhone(await seeder.addInspector(), { position: ANKARA });
  const profilePage = await openProfile(phone);

  await profilePage.updateLocationButton.click();

  await expect(phone.getText('Updated just now')).toBeVisible();
  await phone.getTab('offers').click();
  await expect(phone.getText('₺480')).toBeVisible();
});

test('a suspended inspector corrects the IBAN and is told by e-mail', async ({
  seeder,
  openPhone,
}) => {
  const inspector = await seeder.addInspector({ status: 'suspended' });
  const phone = await openPhone(inspector);
  const profilePage = new ProfilePage(phone);

  await profilePage.getRow('IBAN').click();
  await profilePage.newIbanField.fill(OTHER_IBAN);
  await profilePage.saveChanges();

  await expect(profilePage.getRow('IBAN')).toContainText('TR•• •••• 8841');
  expect(await fetchMessages(inspector.email)).toMatchObject([
    { subject: 'Your IBAN on Orada was changed' },
  ]);
});

test('a form queued at sign-out is hidden from the next user and sent when its owner returns', async ({
  seeder,
  collections,
  openPhone,
}) => {
  const [owner, nextUser] = [await seeder.addInspector(), await seeder.addInspector()];
  const assignment = await seeder.addAssignment(owner.id);
  await seeder.addAssignment(nextUser.id, { job: { title: 'Köpük Coffee' } });
  const readStatus = async () =>
    (await collections.assignments.doc(assignment.id).get()).get('status');
  const phone = await openPhone(owner);
  const myJobsPage = new MyJobsPage(phone);
  await queueFormOffline(phone, assignment);

  await (await openProfile(phone)).signOutRow.click();
  await expect(phone.getText('1 form waiting to send')).toBeVisible();
  await phone.getButton('Sign out anyway').click();
  await expect(new SignInPage(phone).continueButton).toBeVisible();
  await phone.setNetwork('online');

  await phone.signIn(nextUser);
  await myJobsPage.open();
  await expect(myJobsPage.getCard('Köpük Coffee')).toBeVisible();
  await expect(myJobsPage.getCard(assignment.job.title)).toBeHidden();
  expect(await readStatus()).not.toBe('submitted');

  await phone.signIn(owner);
  await expect.poll(readStatus).toBe('submitted');
});

test('deleting the account returns to Welcome', async ({ seeder, collections, openPhone }) => {
  const inspector = await seeder.addInspector();
  await seeder.addAssignment(inspector.id, { status: 'submitted' });
  const phone = await openPhone(inspector);
  const profilePage = await openProfile(phone);
  await profilePage.deleteAccountButton.click();
  await expect(phone.getText('You give up ₺650')).toBeVisible();

  await profilePage.confirmDeletion();

  await expect(phone.getText('Your account is deleted.')).toBeVisible();
  await expect(new SignInPage(phone).continueButton).toBeVisible();
  expect((await collections.users.get()).size).toBe(0);
});

test('a second phone returns to Welcome after the account is deleted', async ({
  seeder,
  openPhone,
}) => {
  const inspector = await seeder.addInspector();
  const secondPhone = await openPhone(inspector);
  await expect(secondPhone.getTab('offers')).toBeVisible();
  await secondPhone.setNetwork('offline');
  await secondPhone.loseAuthSession();
  const phone = await openPhone(inspector);
  const profilePage = await openProfile(phone);
  await profilePage.deleteAccountButton.click();
  await profilePage.confirmDeletion();
  await expect(phone.getText('Your account is deleted.')).toBeVisible();

  await secondPhone.setNetwork('online');

  await expect(new SignInPage(secondPhone).continueButton).toBeVisible();
});

test('an interrupted deletion is finished from the app', async ({
  seeder,
  collections,
  openPhone,
}) => {
  const phone = await openPhone(await seeder.addInspector({ deletionStartedAt: Date.now() }));

  await phone.getButton('Finish now').click();

  await expect(new SignInPage(phone).continueButton).toBeVisible();
  expect((await collections.users.get()).size).toBe(0);
});
