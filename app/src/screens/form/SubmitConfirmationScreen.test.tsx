import { DAY_MS, HOUR_MS } from '@orada/domain';
import { act, screen } from '@testing-library/react-native';
import { signOut } from 'firebase/auth';

import { renderVisit } from '../../../../tests/support/visit/renderVisit';

it('confirms a form that the server has received', async () => {
  const visit = await renderVisit();
  visit.acceptSubmissions();

  await visit.submitForm();

  expect(await screen.findByText('Form submitted')).toBeOnTheScreen();
});

it('shows a form as waiting, with its deadline, while the server is unreachable', async () => {
  const visit = await renderVisit();

  await visit.submitForm();

  expect(await screen.findByText('Form waiting to send')).toBeOnTheScreen();
  expect(screen.getByText(/with a connection before tomorrow \d\d:\d\d/)).toBeOnTheScreen();
});

it('sends a waiting form on Send now', async () => {
  const visit = await renderVisit();
  await visit.submitForm();
  visit.acceptSubmissions();

  await visit.pressButton('Send now');

  expect(screen.getByText('Form submitted')).toBeOnTheScreen();
});

it('says so when Send now does not reach the server', async () => {
  const visit = await renderVisit();
  await visit.submitForm();

  await visit.pressButton('Send now');

  expect(await screen.findByText(/we will keep trying/)).toBeOnTheScreen();
});

it('leads to sign-in when a lost auth session holds back the form', async () => {
  const visit = await renderVisit();
  await visit.submitForm();
  await act(() => signOut(visit.app.adapters.firebase.auth));

  await visit.pressButton('Sign in');

  expect(await screen.findByText('Enter your e-mail')).toBeOnTheScreen();
});

it('says what to do about a refused form', async () => {
  const visit = await renderVisit();
  visit.app.adapters.backend.refuseCalls('submitForm', 'location_mismatch');

  await visit.submitForm();

  expect(await screen.findByText(/Go to the site and submit again/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open form' })).toBeEnabled();
});

it('sends a refused form again once the agency has extended the window', async () => {
  const visit = await renderVisit();
  visit.app.adapters.backend.refuseCalls('submitForm', 'window_ended');
  await visit.submitForm();
  visit.acceptSubmissions();

  await visit.pressButton('Send again');

  expect(await screen.findByText('Form submitted')).toBeOnTheScreen();
});

it('reports a proof that expires while the form waits', async () => {
  const visit = await renderVisit();
  await visit.submitForm();

  visit.app.adapters.clock.advanceTime(DAY_MS);
  await visit.app.advanceTime(HOUR_MS);

  expect(screen.getByText('The location check has expired')).toBeOnTheScreen();
});

it('leaves no way back to the check of a submitted form', async () => {
  const visit = await renderVisit();

  await visit.submitForm();

  const routeNames = visit.app.navigationRef.getRootState().routes.map((route) => route.name);
  expect(routeNames).toEqual(['InspectorTabs', 'SubmitConfirmation']);
});
