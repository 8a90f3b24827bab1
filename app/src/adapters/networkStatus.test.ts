import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { FakeAppLifecycle } from '../../../dev/fakes/FakeAppLifecycle';
import type { NetworkStatus } from '../types/adapters';
import { createNetworkStatus } from './networkStatus';

const listener = jest.fn();
let lifecycle: FakeAppLifecycle;
let network: NetworkStatus;

function emitState(state: Pick<NetInfoState, 'isConnected' | 'isInternetReachable'>): void {
  jest.mocked(NetInfo.addEventListener).mock.lastCall![0](state as NetInfoState);
}

beforeEach(() => {
  jest.clearAllMocks();
  lifecycle = new FakeAppLifecycle();
  network = createNetworkStatus(lifecycle);
  network.subscribe(listener);
});

it.each([
  { isConnected: null, isInternetReachable: null, expected: true },
  { isConnected: true, isInternetReachable: false, expected: true },
  { isConnected: false, isInternetReachable: false, expected: false },
])('isOnline is $expected when isConnected is $isConnected', ({ expected, ...state }) => {
  emitState(state);

  expect(network.isOnline()).toBe(expected);
});

it('notifies once when the connection is lost', () => {
  emitState({ isConnected: false, isInternetReachable: false });
  emitState({ isConnected: false, isInternetReachable: false });

  expect(listener.mock.calls).toEqual([[false]]);
});

it('notifies when an existing connection becomes reachable', () => {
  emitState({ isConnected: true, isInternetReachable: false });
  emitState({ isConnected: true, isInternetReachable: true });

  expect(listener.mock.calls).toEqual([[true]]);
});

it('reads the state again when the app enters the foreground', () => {
  lifecycle.setForeground(true);

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
