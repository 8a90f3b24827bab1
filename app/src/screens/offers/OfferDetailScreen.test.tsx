import { createAssignment, SECOND_MS } from '@orada/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';

import { buildOffer, buildTemplate } from '../../../../dev/seed/builders';
import {
  buildJobAt,
  deliverSnapshot,
  INSPECTOR,
  renderOffers,
} from '../../../../tests/support/offers/renderOffers';
import { OFFER_QUERY_KEYS } from '../../hooks/useOffers';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
}));

const UNAVAILABLE_TEXT = 'This job is no longer available';
const EMPTY_TEXT = 'No offers right now; keep your location current.';

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

/** Opens the detail of the only offer. The server accepts every call until a test changes that. */
async function openOffer(jobOverrides = {}) {
  const template = buildTemplate();
  const job = buildJobAt(2, { template, ...jobOverrides });
  const offer = buildOffer(job, INSPECTOR.id);
  const assignment = createAssignment(job, INSPECTOR.id, Date.now());
  const app = await renderOffers([offer]);
  const { backend } = app.adapters;
  backend.handleCalls('acceptOffer', () => ({ assignment, template }));
  backend.handleCalls('declineOffer', () => null);
  backend.handleCalls('setDeclineReason', () => null);
  fireEvent.press(screen.getByTestId('offer-card'));
  await app.advanceTime(0);

  const deliverStatus = (status) =>
    deliverSnapshot(app, OFFER_QUERY_KEYS.getDetailKey(offer.id), { ...offer, status });
  return { app, backend, offer, assignment, template, deliverStatus };
}

function waitForRoute(app, name) {
  return waitFor(() => expect(app.navigationRef.getCurrentRoute().name).toBe(name));
}

beforeEach(() => jest.mocked(notificationAsync).mockClear());

test('it shows the brief, the form and how close to the site one must be', async () => {
  await openOffer({ brief: 'Ask for rye bread.', radiusM: 150 });
  const expectedTexts = [
    'Ask for rye bread.',
    'Store visit',
    '1 question in 1 section',
    'No photos needed',
    'Within 150 m of the pin',
    'Deadline',
  ];
  for (const text of expectedTexts) expect(screen.getByText(text)).toBeOnTheScreen();
});

describe('Accept', () => {
  test('one tap leads to My jobs, with haptic feedback', async () => {
    const { app } = await openOffer();
    pressButton('Accept');
    await waitForRoute(app, 'MyJobs');
    expect(notificationAsync).toHaveBeenCalledTimes(1);
  });

  test('stores the assignment and its template for offline use', async () => {
    const { app, assignment, template } = await openOffer();
    pressButton('Accept');
    await waitForRoute(app, 'MyJobs');
    const { userServices } = await app.restart();
    const work = userServices.fieldwork.store.getState().workById[assignment.id];
    expect(work).toMatchObject({ assignment, template });
  });

  test('is not optimistic, and disables both buttons until the server answers', async () => {
    const { app, backend } = await openOffer();
    backend.stallCalls('acceptOffer');
    pressButton('Accept');
    await app.advanceTime(SECOND_MS);
    expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Decline' })).toBeDisabled();
  });

  test('an outage does not say that the job is gone', async () => {
    const { backend } = await openOffer();
    backend.failCalls('acceptOffer');
    pressButton('Accept');
    await screen.findByText(/could not be reached/);
    expect(screen.queryByText(UNAVAILABLE_TEXT)).toBeNull();
    expect(screen.getByRole('button', { name: 'Accept' })).toBeEnabled();
  });

  test('a refused offer is no longer available, and leaves a stale list', async () => {
    const { backend } = await openOffer();
    backend.refuseCalls('acceptOffer', 'unavailable');
    pressButton('Accept');
    await screen.findByText(UNAVAILABLE_TEXT);
    pressButton('Back to offers');
    expect(await screen.findByText(EMPTY_TEXT)).toBeOnTheScreen();
  });
});

describe('Decline', () => {
  async function declineOffer() {
    const context = await openOffer();
    pressButton('Decline');
    await screen.findByText('Offer declined');
    return context;
  }

  test('commits on the tap, before a reason is asked', async () => {
    const { backend, offer } = await declineOffer();
    expect(backend.getInputs('declineOffer')).toEqual([{ offerId: offer.id }]);
  });

  test('sends the chosen reason', async () => {
    const { backend, offer } = await declineOffer();
    pressButton('Too far');
    await screen.findByText('Thanks for telling us.');
    expect(backend.getInputs('setDeclineReason')).toEqual([
      { offerId: offer.id, reason: 'too_far' },
    ]);
  });

  test('keeps the reasons on screen when sending one fails', async () => {
    const { backend } = await declineOffer();
    backend.failCalls('setDeclineReason');
    pressButton('Too far');
    await screen.findByText(/could not be reached/);
    expect(screen.getByRole('button', { name: 'Too far' })).toBeEnabled();
  });

  test('stops asking once the inspector has left the tab', async () => {
    const { app } = await declineOffer();
    fireEvent.press(screen.getByRole('tab', { name: 'Profile' }));
    await app.advanceTime(SECOND_MS);
    fireEvent.press(screen.getByRole('tab', { name: 'Offers' }));
    await screen.findByText(EMPTY_TEXT);
    expect(screen.queryByText('Offer declined')).toBeNull();
  });
});

describe('while the screen is open', () => {
  test('a withdrawal makes the offer unavailable', async () => {
    const { deliverStatus } = await openOffer();
    await deliverStatus('withdrawn');
    expect(screen.getByText(UNAVAILABLE_TEXT)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();
  });

  test('the expiry makes the offer unavailable', async () => {
    const { app } = await openOffer({ offersExpireAt: Date.now() + 5 * SECOND_MS });
    await app.advanceTime(5 * SECOND_MS);
    expect(screen.getByText(UNAVAILABLE_TEXT)).toBeOnTheScreen();
  });

  test.each([
    ['accepted', 'The job is yours.'],
    ['declined', 'You declined this offer.'],
  ])('an offer that was %s without a response says so', async (status, expectedText) => {
    const { deliverStatus } = await openOffer();
    await deliverStatus(status);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('going offline disables both decisions and gives the reason', async () => {
    const { app } = await openOffer();
    act(() => app.adapters.network.setOnline(false));
    expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Decline' })).toBeDisabled();
    expect(screen.getByText('You need a connection for this.')).toBeOnTheScreen();
  });
});
