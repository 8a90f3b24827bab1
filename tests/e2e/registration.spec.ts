import { calculateDistanceM, HOUR_MS } from '@orada/domain';

import { PROVINCE_CENTERS } from '../../app/src/constants/provinceCenters';
import { InspectorsPage } from './pages/InspectorsPage';
import { RegistrationPage } from './pages/RegistrationPage';
import { SignInPage } from './pages/SignInPage';
import { expect, type Phone, test } from './support';

const EMAIL = 'deniz@example.com';

async function startRegistration(phone: Phone): Promise<RegistrationPage> {
  await new SignInPage(phone).signIn(EMAIL);
  return new RegistrationPage(phone);
}

test('a new user registers and sees Pending, with no Offers tab', async ({ openPhone }) => {
  const phone = await openPhone();
  const registrationPage = await startRegistration(phone);

  await registrationPage.submitApplication();

  await expect(phone.getText('Within 20 km of your home in İstanbul')).toBeVisible();
  await expect(phone.getTab('offers')).toBeHidden();
});

test('after approval, the reopened app shows the Offers tab and a notification', async ({
  seeder,
  openPhone,
}) => {
  const applicant = await seeder.addInspector({ status: 'pending' });
  const phone = await openPhone(applicant);
  await expect(new RegistrationPage(phone).pendingTitle).toBeVisible();
  await phone.setNetwork('offline');
  const inspectorsPage = new InspectorsPage(await openPhone(await seeder.addAdmin()));
  await inspectorsPage.openTab();

  await inspectorsPage.approveApplications(applicant.fullName);
  await phone.restart();
  await phone.setNetwork('online');

  await expect(phone.getTab('offers')).toBeVisible();
  await expect
    .poll(() => phone.getShownNotifications())
    .toMatchObject([{ title: 'Your application is approved' }]);
});

test('Pending changes to a matching offer as soon as the application is approved', async ({
  seeder,
  openPhone,
}) => {
  const applicant = await seeder.addInspector({ status: 'pending' });
  await seeder.addJob({ sendCount: 1, offersExpireAt: Date.now() + HOUR_MS, feeMinor: 48_000 });
  const phone = await openPhone(applicant);
  await expect(new RegistrationPage(phone).pendingTitle).toBeVisible();
  const inspectorsPage = new InspectorsPage(await openPhone(await seeder.addAdmin()));
  await inspectorsPage.openTab();

  await inspectorsPage.approveApplications(applicant.fullName);

  await expect(phone.getText('₺480')).toBeVisible();
});

test('Pending shows the time of its last update after an offline restart', async ({
  seeder,
  openPhone,
}) => {
  const phone = await openPhone(await seeder.addInspector({ status: 'pending' }));
  await expect(new RegistrationPage(phone).pendingTitle).toBeVisible();

  await phone.setNetwork('offline');
  await phone.restart();

  await expect(phone.getText(/^Offline\. Updated .+ \d\d:\d\d\.$/)).toBeVisible();
});

test('the IBAN "TR00 1234" shows a validation error', async ({ openPhone }) => {
  const phone = await openPhone();
  const registrationPage = await startRegistration(phone);
  await registrationPage.completeProfileSteps();

  await registrationPage.ibanField.fill('TR00 1234');
  await registrationPage.submitButton.click();

  await expect(phone.getText('An IBAN has 24 digits after TR. This one has 6.')).toBeVisible();
});

test('with location denied, the home is set on a map that opens on the chosen city', async ({
  openPhone,
  collections,
}) => {
  const phone = await openPhone(undefined, { position: 'denied' });
  const registrationPage = await startRegistration(phone);
  await registrationPage.completeDetailsStep({ city: 'Ankara' });
  await registrationPage.completeExpertiseStep();

  await phone.dragMap({ x: 20, y: 20 });
  await registrationPage.goToStep('payment');
  await registrationPage.completePaymentStep();

  const [user] = (await collections.users.get()).docs;
  const home = { lat: user.get('homeLat'), lng: user.get('homeLng') };
  expect(calculateDistanceM(home, PROVINCE_CENTERS.Ankara)).toBeLessThan(20_000);
});

test('a rejected applicant reads the reason, edits and resubmits', async ({
  seeder,
  collections,
  openPhone,
}) => {
  const reason = 'We could not reach you by phone.';
  const applicant = await seeder.addInspector({ status: 'rejected', rejectionReason: reason });
  const phone = await openPhone(applicant);
  const registrationPage = new RegistrationPage(phone);
  await expect(phone.getText(reason)).toBeVisible();

  await phone.getButton('Edit and resubmit').click();
  await registrationPage.phoneField.fill('5337654321');
  await registrationPage.goToStep('expertise');
  await registrationPage.goToStep('workArea');
  await registrationPage.goToStep('payment');
  await phone.getButton('Send again').click();

  await expect(registrationPage.pendingTitle).toBeVisible();
  expect((await collections.users.doc(applicant.id).get()).get('phone')).toBe('+905337654321');
});
