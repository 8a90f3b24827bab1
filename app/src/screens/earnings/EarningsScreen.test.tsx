import { type Earning, SECOND_MS } from '@orada/domain';
import { act, screen } from '@testing-library/react-native';

import { buildAssignment, buildEarning, buildJob } from '../../../../dev/seed/builders';
import type { TestApp } from '../../../../tests/support/phone/launchApp';
import { renderApp } from '../../../../tests/support/phone/renderApp';
import * as earningQueries from '../../services/queries/earnings';

/** The query cache throttles its writes to storage. */
const CACHE_WRITE_DELAY_MS = 3 * SECOND_MS;

const EARNING = buildEarning(buildAssignment(buildJob(), 'inspector'), {
  status: 'paid',
  paidAt: '2025-01-05',
});

/** Answers the first read of the totals and of the list. Later reads get no answer. */
function answerFirstReads() {
  jest.spyOn(earningQueries, 'fetchLatestChangedEarning').mockResolvedValue([EARNING]);
  jest
    .spyOn(earningQueries, 'fetchEarningTotals')
    .mockResolvedValueOnce({ pending: 0, approved: 305_000, paid: 65_000 });
  jest
    .spyOn(earningQueries, 'fetchEarningPage')
    .mockResolvedValueOnce({ items: [EARNING], nextCursor: null });
}

async function openEarnings(app: TestApp) {
  act(() => app.navigationRef.navigate('InspectorTabs', { screen: 'Earnings' }));
  await app.advanceTime(0);
}

it('shows the date of a payment', async () => {
  answerFirstReads();

  await openEarnings(await renderApp());

  expect(await screen.findByText('Paid 5 Jan 2025')).toBeOnTheScreen();
});

it('shows the cached totals and list after a cold start offline', async () => {
  answerFirstReads();
  const app = await renderApp();
  await openEarnings(app);
  await app.advanceTime(CACHE_WRITE_DELAY_MS);

  await openEarnings(await app.restart(({ adapters }) => adapters.network.setOnline(false)));

  expect(screen.getByText('₺3,050')).toBeOnTheScreen();
  expect(screen.getByText('Lale Market, Moda')).toBeOnTheScreen();
  expect(screen.getByText(/^Offline\. Updated /)).toBeOnTheScreen();
});

it('shows no amount offline without a cache', async () => {
  const app = await renderApp({ prepareApp: ({ adapters }) => adapters.network.setOnline(false) });

  await openEarnings(app);

  expect(screen.getByText('You are offline')).toBeOnTheScreen();
  expect(screen.queryByText(/₺/)).not.toBeOnTheScreen();
});

describe('a first snapshot that arrives after the list', () => {
  beforeEach(() => jest.clearAllMocks());

  async function openWithLateSnapshot(latestChangedEarning: Earning) {
    answerFirstReads();
    const subscribe = jest.fn().mockReturnValue(() => {});
    jest.spyOn(earningQueries, 'watchLatestChangedEarning').mockReturnValue(subscribe);
    const app = await renderApp();
    await openEarnings(app);
    await screen.findByText('Paid 5 Jan 2025');
    const [emitSnapshot] = subscribe.mock.lastCall;
    await act(async () => emitSnapshot([latestChangedEarning]));
    await app.advanceTime(SECOND_MS);
  }

  it('causes no refetch if nothing has changed', async () => {
    await openWithLateSnapshot({ ...EARNING });

    expect(earningQueries.fetchEarningPage).toHaveBeenCalledTimes(1);
  });

  it('causes a refetch if an earning has changed', async () => {
    await openWithLateSnapshot({ ...EARNING, updatedAt: EARNING.updatedAt + 1 });

    expect(earningQueries.fetchEarningPage).toHaveBeenCalledTimes(2);
  });
});
