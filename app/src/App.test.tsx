import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeAdapters } from '../../tests/support/phone/createFakeAdapters';
import { renderApp } from '../../tests/support/phone/renderApp';

describe('a screen that throws while it renders', () => {
  const error = new Error('map failed to render');
  let app;
  let logError;
  let reportError;

  beforeEach(async () => {
    // React logs the error that a boundary catches.
    logError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const adapters = createFakeAdapters();
    adapters.MapView = () => {
      throw error;
    };
    reportError = jest.spyOn(adapters.crashReporter, 'reportError');
    app = await renderApp({ adapters });
    await act(async () => app.navigationRef.navigate('EditWorkArea'));
  });

  afterEach(() => logError.mockRestore());

  test('is reported', () => {
    expect(reportError).toHaveBeenCalledWith(error);
  });

  test('offers a way back to the tabs', async () => {
    fireEvent.press(screen.getByRole('button', { name: 'Back to start' }));
    expect(await screen.findByRole('tab', { name: 'Offers' })).toBeOnTheScreen();
  });
});

test('the app opens on Retry after local storage failed at startup', async () => {
  const adapters = createFakeAdapters();
  adapters.storage.faults.failCalls('getItem', /session/);
  await renderApp({ adapters });
  adapters.storage.faults.clearFaults();
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(await screen.findByRole('tab', { name: 'Offers' })).toBeOnTheScreen();
});

test('a notification that launches the app opens its screen', async () => {
  const adapters = createFakeAdapters();
  adapters.notificationCenter.emitPress({ screen: 'earnings' });
  await renderApp({ adapters });
  expect(await screen.findByRole('tab', { name: 'Earnings', selected: true })).toBeOnTheScreen();
});
