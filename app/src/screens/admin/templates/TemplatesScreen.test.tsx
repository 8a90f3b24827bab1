import { createTemplateEntry, SECOND_MS } from '@orada/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildAdmin, buildTemplate } from '../../../../../dev/seed/builders';
import { renderApp } from '../../../../../tests/support/phone/renderApp';
import * as templateQueries from '../../../services/queries/templates';

const RECENT_NAMES = Array.from({ length: 7 }, (_, index) => `Audit ${index}`);

function buildPage(names: string[], nextCursor = null) {
  return { items: names.map((name) => createTemplateEntry(buildTemplate({ name }))), nextCursor };
}

/** The form "Hotel stay" is on the second page. */
async function openForms() {
  jest
    .spyOn(templateQueries, 'fetchTemplateEntryPage')
    .mockImplementation(async (_firestore, searchText, cursor) => {
      if (cursor || searchText === 'hotel') return buildPage(['Hotel stay']);
      return searchText === '' ? buildPage(RECENT_NAMES, [0, 'last']) : buildPage([]);
    });
  const app = await renderApp({ user: buildAdmin() });
  await act(async () => app.navigationRef.navigate('Templates'));
  await screen.findByText('Audit 0');
  return app;
}

async function searchForms(text: string) {
  const app = await openForms();
  fireEvent.changeText(screen.getByLabelText('Search forms'), text);
  await app.advanceTime(SECOND_MS);
}

test('the end of the list loads the next page', async () => {
  await openForms();

  fireEvent(screen.getByText('Audit 0'), 'endReached');

  expect(await screen.findByText('Hotel stay')).toBeOnTheScreen();
});

test('a search asks the server', async () => {
  await searchForms('hotel');

  expect(await screen.findByText('Hotel stay')).toBeOnTheScreen();
  expect(templateQueries.fetchTemplateEntryPage).toHaveBeenLastCalledWith(
    expect.anything(),
    'hotel',
    null,
  );
});

test('a search without a match keeps the list, not the guide for a first form', async () => {
  await searchForms('bank');

  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});
