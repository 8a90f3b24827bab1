import { SIGN_IN_CODE_RESEND_INTERVAL_MS } from '@orada/domain';

import { SignInPage } from '../e2e/pages/SignInPage';
import { expect, test } from './support';

const EMAIL = 'deniz@example.com';

test('welcome screen', async ({ openPhone, capture }) => {
  const signInPage = new SignInPage(await openPhone());
  await expect(signInPage.continueButton).toBeVisible();
  await capture('auth-welcome');
});

test('e-mail screen', async ({ openPhone, capture, t }) => {
  const phone = await openPhone();
  const signInPage = new SignInPage(phone);
  await signInPage.continueButton.click();
  await expect(signInPage.emailField).toBeVisible();
  await capture('auth-email');

  await signInPage.emailField.fill('deniz.example.com');
  await signInPage.sendCodeButton.click();
  await expect(phone.getText(t('signIn.emailErrors.invalid_format'))).toBeVisible();
  await capture('auth-email-invalid');

  await phone.setNetwork('stalled');
  await signInPage.emailField.fill(EMAIL);
  await signInPage.sendCodeButton.click();
  await expect(signInPage.sendCodeButton).toBeDisabled();
  await capture('auth-email-sending');

  await phone.setNetwork('offline');
  await expect(signInPage.retryButton).toBeVisible();
  await capture('auth-email-unreachable');
});

test('code screen', async ({ openPhone, capture, t }) => {
  const phone = await openPhone();
  const signInPage = new SignInPage(phone);
  await phone.page.clock.install();
  const code = await signInPage.requestCode(EMAIL);
  await signInPage.codeField.fill('4072');
  await capture('auth-code');

  await signInPage.enterWrongCode(code);
  await expect(phone.getText(t('refusals.code_incorrect', { count: 4 }))).toBeVisible();
  await capture('auth-code-incorrect');

  await phone.page.clock.fastForward(SIGN_IN_CODE_RESEND_INTERVAL_MS);
  await phone.setNetwork('stalled');
  await signInPage.codeField.fill(code);
  await expect(phone.getButton(t('signIn.resend'))).toBeVisible();
  await capture('auth-code-verifying');

  await phone.setNetwork('offline');
  await expect(signInPage.retryButton).toBeVisible();
  await capture('auth-code-unreachable');
});
