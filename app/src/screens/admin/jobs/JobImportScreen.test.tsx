import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildAdmin, MODA } from '../../../../../dev/seed/builders';
import type { TestApp } from '../../../../../tests/support/phone/launchApp';
import { renderApp } from '../../../../../tests/support/phone/renderApp';
import { createBranchList } from '../../../services/jobs/branchList';

const PASTE_LABEL = 'Or paste the rows, with their header';
const ROW_TEXT = 'Row 1 · Moda';

async function openImport(app: TestApp) {
  await act(async () => app.navigationRef.navigate('JobImport'));
}

async function pressButton(name: string) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

async function openPreview() {
  const app = await renderApp({ user: buildAdmin() });
  const { preview } = createBranchList([{ title: 'Moda', address: 'Moda Cd. 42', ...MODA }]);
  app.adapters.backend.handleCalls('previewJobImport', () => preview);
  await openImport(app);
  fireEvent.changeText(await screen.findByLabelText(PASTE_LABEL), 'Şube;Adres;Enlem;Boylam');
  await pressButton('Check the list');
  await screen.findByText(ROW_TEXT);
  return app;
}

test('the checked list survives a kill', async () => {
  const app = await openPreview();
  await openImport(await app.restart());

  expect(await screen.findByText(ROW_TEXT)).toBeOnTheScreen();
});

test('the shared settings survive a kill', async () => {
  const app = await openPreview();
  await pressButton('Next');
  await act(async () => fireEvent.changeText(screen.getByLabelText('Brief'), 'Buy bread.'));

  await openImport(await app.restart());
  await pressButton('Next');

  expect(screen.getByLabelText('Brief')).toHaveDisplayValue('Buy bread.');
});

test('a discarded list is not restored', async () => {
  const app = await openPreview();
  await pressButton('Back');
  await act(async () => app.navigationRef.goBack());
  await pressButton('Discard');

  await openImport(await app.restart());

  expect(await screen.findByLabelText(PASTE_LABEL)).toHaveDisplayValue('');
});

test('the first step leads back to a list that was loaded before', async () => {
  const app = await openPreview();
  await openImport(await app.restart());
  await pressButton('Back');
  await pressButton('Next');

  expect(screen.getByText(ROW_TEXT)).toBeOnTheScreen();
});
