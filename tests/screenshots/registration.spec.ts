import { MINUTE_MS } from '@orada/domain';

import { MODA } from '../../dev/seed/builders';
import { queueFormOffline } from '../e2e/pages/queueFormOffline';
import { RegistrationPage } from '../e2e/pages/RegistrationPage';
import { SignInPage } from '../e2e/pages/SignInPage';
import { IBAN } from '../support/accounts/application';
import { expect, test } from './support';

const EMAIL = 'deniz@example.com';

test('registration steps', async ({ openPhone, capture, t }) => {
  const phone = await openPhone(undefined, { position: MODA });
  const registrationPage = new RegistrationPage(phone);
  await new SignInPage(phone).signIn(EMAIL);
  await expect(registrationPage.fullNameField).toBeVisible();
  await capture('registration-details');

  await registrationPage.completeDetailsStep();
  await registrationPage.toggleExpertise('retail');
  await registrationPage.toggleExpertise('fire_safety');
  await registrationPage.toggleType('mystery');
  await capture('registration-expertise');

  await registrationPage.goToStep('workArea');
  await registrationPage.currentPositionButton.click();
  await expect(registrationPage.coordinatesField).toHaveValue('40.98412, 29.02631');
  await capture('registration-work-area');

  await registrationPage.goToStep('payment');
  await registrationPage.acceptConsents();
  await registrationPage.ibanField.fill(IBAN);
  await capture('registration-payment');

  await phone.setNetwork('offline');
  await expect(phone.getText(t('connection.requiresConnection'))).toBeVisible();
  await capture('registration-offline');
});

test('registration errors, without location or a map', async ({ openPhone, capture, t }) => {
  const phone = await openPhone(undefined, { position: 'denied', hasMapsKey: false });
  const registrationPage = new RegistrationPage(phone);
  await new SignInPage(phone).signIn(EMAIL);
  await registrationPage.goToStep('expertise');
  await expect(phone.getText(t('registration.city.required'))).toBeVisible();
  await capture('registration-details-errors');

  await registrationPage.completeDetailsStep();
  await registrationPage.completeExpertiseStep();
  await registrationPage.currentPositionButton.click();
  await expect(phone.getButton(t('common.openSettings'))).toBeVisible();
  await capture('registration-location-denied');

  await registrationPage.coordinatesField.fill('40.98412, 29.02631');
  await registrationPage.goToStep('payment');
  await registrationPage.ibanField.fill('TR00 1234');
  await registrationPage.submitButton.click();
  await expect(phone.getText(t('registration.consents.required'))).toHaveCount(2);
  await capture('registration-payment-errors');
});

test('pending application', async ({ seeder, openPhone, capture, t }) => {
  const appliedAt = Date.now() - 3 * MINUTE_MS;
  const applicant = await seeder.addInspector({ status: 'pending', appliedAt });
  const phone = await openPhone(applicant, { notificationPermission: 'undetermined' });
  const allowButton = phone.getButton(t('notifications.allow'));
  await expect(allowButton).toBeVisible();
  await capture('pending-permission');

  await allowButton.click();
  await expect(allowButton).toBeHidden();
  await capture('pending');
});

test('rejected application', async ({ seeder, openPhone, capture, t }) => {
  const rejectionReason = 'We could not reach you on this phone number. Please check it.';
  const phone = await openPhone(await seeder.addInspector({ status: 'rejected', rejectionReason }));
  await expect(phone.getText(rejectionReason)).toBeVisible();
  await capture('pending-rejected');

  await phone.getButton(t('registration.rejected.edit')).click();
  await expect(new RegistrationPage(phone).fullNameField).toBeVisible();
  await capture('registration-edit');
});

test('suspended account', async ({ seeder, collections, openPhone, capture, t }) => {
  const inspector = await seeder.addInspector();
  const assignment = await seeder.addAssignment(inspector.id);
  const phone = await openPhone(inspector);
  await queueFormOffline(phone, assignment);
  await collections.users.doc(inspector.id).update({
    status: 'suspended',
    suspendedAt: Date.now(),
    suspensionReason: 'Two accepted visits were missed this month. Please call the office.',
  });
  // An unanswered request keeps the form in the queue while the new status arrives.
  await phone.page.route('**/submitForm', () => undefined);
  await phone.setNetwork('online');
  await expect(phone.getText(t('registration.suspended.unsentTitle'))).toBeVisible();
  await capture('pending-suspended');

  await phone.setNetwork('offline');
  await phone.getButton(t('myJobs.actions.sendNow')).scrollIntoViewIfNeeded();
  await capture('pending-suspended-offline');
});
