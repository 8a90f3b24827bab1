import { SignInPage } from './pages/SignInPage';
import { expect, test } from './support';

test('an inspector signs in with the code that arrives by e-mail', async ({
  seeder,
  openPhone,
}) => {
  const inspector = await seeder.addInspector();
  const phone = await openPhone();

  await new SignInPage(phone).signIn(inspector.email);

  await expect(phone.getTab('offers')).toBeVisible();
});

test('a wrong code is refused with the number of attempts left', async ({ openPhone }) => {
  const phone = await openPhone();
  const signInPage = new SignInPage(phone);
  const code = await signInPage.requestCode('deniz@example.com');

  await signInPage.enterWrongCode(code);

  await expect(phone.getText('That code is not right. Attempts left: 4.')).toBeVisible();
});

test('the code step survives a restart', async ({ seeder, openPhone }) => {
  const inspector = await seeder.addInspector();
  const phone = await openPhone();
  const signInPage = new SignInPage(phone);
  const code = await signInPage.requestCode(inspector.email);

  await phone.restart();
  await signInPage.codeField.fill(code);

  await expect(phone.getTab('offers')).toBeVisible();
});

test('an unreachable server shows an error', async ({ openPhone, t }) => {
  const phone = await openPhone();
  await phone.setNetwork('offline');

  await new SignInPage(phone).submitEmail('deniz@example.com');

  await expect(phone.getText(t('errors.unreachable'))).toBeVisible();
});

test('Retry sends the code once the server is reachable', async ({ openPhone }) => {
  const phone = await openPhone();
  const signInPage = new SignInPage(phone);
  await phone.setNetwork('offline');
  await signInPage.submitEmail('deniz@example.com');
  await expect(signInPage.retryButton).toBeVisible();

  await phone.setNetwork('online');
  await signInPage.retryButton.click();

  await expect(signInPage.codeField).toBeVisible();
});

test('a slow request shows a spinner until it times out', async ({ openPhone, t }) => {
  const phone = await openPhone();
  const signInPage = new SignInPage(phone);
  await phone.page.clock.install();
  await phone.setNetwork('stalled');
  await signInPage.submitEmail('deniz@example.com');
  await expect(signInPage.sendCodeButton).toHaveAttribute('aria-busy', 'true');

  await phone.page.clock.fastForward('00:30');

  await expect(phone.getText(t('errors.timeout'))).toBeVisible();
});

test('a returning user stays on their screens after an offline restart', async ({
  seeder,
  openPhone,
}) => {
  const phone = await openPhone(await seeder.addInspector());
  await expect(phone.getTab('offers')).toBeVisible();

  await phone.setNetwork('offline');
  await phone.restart();

  await expect(phone.getTab('offers')).toBeVisible();
});

test('a stalled connection does not delay a returning user', async ({ seeder, openPhone }) => {
  const phone = await openPhone(await seeder.addInspector());
  await expect(phone.getTab('offers')).toBeVisible();

  await phone.setNetwork('stalled');
  await phone.restart();

  await expect(phone.getTab('offers')).toBeVisible();
});
