import { fireEvent, screen } from '@testing-library/react-native';

import { Text } from '../../../app/src/components/ui';
import { useUser } from '../../../app/src/hooks/useAccount';
import { buildAdmin, buildInspector } from '../../../dev/seed/builders';
import { renderApp } from './renderApp';
import { renderWithServices } from './renderWithServices';

function UserEmail() {
  return <Text>{useUser()?.email}</Text>;
}

it('renders a component for the cached user', async () => {
  await renderWithServices(<UserEmail />, { user: buildInspector({ email: 'deniz@example.com' }) });

  expect(screen.getByText('deniz@example.com')).toBeOnTheScreen();
});

it('opens the app on the flow of the cached user', async () => {
  const app = await renderApp({ user: buildAdmin() });

  expect(app.navigationRef.getRootState().routeNames).toContain('AdminTabs');
});

it('restarts the app on what the killed process had stored', async () => {
  const app = await renderApp({ user: null });
  app.adapters.backend.handleCalls('requestSignInCode', () => null);
  fireEvent.press(screen.getByRole('button', { name: 'Continue with e-mail' }));
  fireEvent.changeText(await screen.findByLabelText('E-mail address'), 'deniz@example.com');
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  await screen.findByText('Check your e-mail');

  await app.restart();

  expect(screen.getByText('Check your e-mail')).toBeOnTheScreen();
});
