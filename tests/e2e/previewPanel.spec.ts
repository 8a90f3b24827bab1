import { readMediaStoreMode } from '../../dev/backend/mediaStoreMode';
import { TEST_LOGINS } from '../../dev/seed/testLogins';
import { expect, test } from './support';

const { email } = TEST_LOGINS.inspector;

test.describe('beside the phone frame', () => {
  test.use({ viewport: { width: 1280, height: 800 } });

  test('the inbox shows a code that signs the user in', async ({ page, seeder, t }) => {
    await seeder.addInspector({ email });
    await page.goto('/');
    const app = page.frameLocator('iframe');
    await app.getByRole('button', { name: t('signIn.continueWithEmail') }).click();
    await app.getByRole('textbox').fill(email);
    await app.getByRole('button', { name: t('signIn.sendCode') }).click();

    const code = await page.getByRole('button', { name: /^Copy \d{6}$/ }).innerText();
    await app.getByRole('textbox', { name: t('signIn.codeLabel') }).fill(code);

    await expect(app.getByRole('tablist')).toBeVisible();
  });

  test('the network switch takes the app offline', async ({ page, t }) => {
    await page.goto('/');
    const app = page.frameLocator('iframe');
    await app.getByRole('button', { name: t('signIn.continueWithEmail') }).click();

    await page.getByRole('button', { name: 'Offline' }).click();
    // The setting reaches the frame in a storage event.
    await expect(app.locator('.status-bar').first()).toHaveAttribute('data-network', 'offline');
    await app.getByRole('textbox').fill(email);
    await app.getByRole('button', { name: t('signIn.sendCode') }).click();

    await expect(app.getByText(t('errors.unreachable'))).toBeVisible();
  });

  test('the media store switch reaches the backend', async ({ page }) => {
    await page.goto('/');

    await page.getByRole('button', { name: 'Refuse' }).click();

    await expect.poll(readMediaStoreMode).toBe('refuse');
  });
});

test('at phone width, a test login is chosen in a drawer', async ({ page, seeder }) => {
  await seeder.addInspector({ email });
  await page.goto('/');

  await page.getByRole('button', { name: 'Open the preview panel' }).click();
  await page.getByRole('button', { name: `Switch to ${email}` }).click();
  await page.getByRole('button', { name: 'Back to the app' }).click();

  await expect(page.getByRole('tablist')).toBeVisible();
});
