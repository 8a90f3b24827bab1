import { SIGN_IN_CODE_RESEND_INTERVAL_MS } from '@orada/domain';
import { screen } from '@testing-library/react-native';

import { fillField, pressControl } from '../../../../tests/support/accounts/screenActions';
import { renderApp } from '../../../../tests/support/phone/renderApp';

async function requestCode() {
  await pressControl('Continue with e-mail');
  await fillField('E-mail address', 'deniz@example.com');
  await pressControl('Send code');
}

it('does not offer Retry for an address that accepts no e-mail', async () => {
  const app = await renderApp({ user: null });
  app.adapters.backend.refuseCalls('requestSignInCode', 'email_undeliverable');

  await requestCode();

  expect(await screen.findByText(/does not accept e-mail/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send code' })).toBeEnabled();
});

it('clears the error of an expired code when a new one is sent', async () => {
  const app = await renderApp({ user: null });
  app.adapters.backend.handleCalls('requestSignInCode', () => null);
  app.adapters.backend.refuseCalls('verifySignInCode', 'code_expired');
  await requestCode();
  await fillField('Six-digit code', '123456');
  await screen.findByText(/no longer works/);
  await app.advanceTime(SIGN_IN_CODE_RESEND_INTERVAL_MS);

  await pressControl('Send a new code');

  await screen.findByText('A new code is on its way.');
  expect(screen.queryByText(/no longer works/)).toBeNull();
});
