import { AppState } from 'react-native';

import { appLifecycle } from './appLifecycle';

it.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
] as const)('reports the state %s as isForeground %s', (state, isForeground) => {
  const listener = jest.fn();
  appLifecycle.subscribe(listener);
  const [, emitState] = jest.mocked(AppState.addEventListener).mock.lastCall!;

  emitState(state);

  expect(listener).toHaveBeenCalledWith(isForeground);
});
