import { expect, test } from './support';

test('an account that has not loaded', async ({ seeder, openPhone, capture, t }) => {
  const phone = await openPhone();
  // Signing in needs the network, so only Firestore's requests are left unanswered.
  await phone.page.route(/google\.firestore/, () => undefined);
  await phone.signIn(await seeder.addInspector());
  await expect(phone.page.getByRole('progressbar')).toBeVisible();
  await capture('account-loading');

  await phone.setNetwork('offline');
  await expect(phone.getButton(t('signIn.useAnotherAccount'))).toBeVisible();
  await capture('account-offline');
});

test('storage that cannot be read', async ({ seeder, openPhone, capture, t }) => {
  const phone = await openPhone(await seeder.addInspector());
  phone.console.allowMessages(/storage is unreadable/);
  await phone.updateSettings({ isStorageReadable: false });
  await phone.restart();
  await expect(phone.getText(t('errors.storageTitle'))).toBeVisible();
  await capture('storage-error');

  await phone.updateSettings({ isStorageReadable: true });
  await phone.getButton(t('common.retry')).click();
  await expect(phone.getTab('offers')).toBeVisible();
});

test('a screen that throws', async ({ seeder, openPhone, capture, t }) => {
  const phone = await openPhone(await seeder.addInspector());
  phone.console.allowMessages(/map failed to render/);
  // The preview draws the map of the Profile tab on a canvas.
  await phone.page.evaluate(() => {
    CanvasRenderingContext2D.prototype.setTransform = () => {
      throw new Error('map failed to render');
    };
  });
  await phone.getTab('profile').click();
  await expect(phone.getText(t('errors.crashTitle'))).toBeVisible();
  await capture('crash');

  await phone.getButton(t('errors.crashAction')).click();
  await expect(phone.getTab('offers')).toHaveAttribute('aria-selected', 'true');
});
