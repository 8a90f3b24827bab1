import { QueryClient, QueryObserver } from '@tanstack/react-query';

import { READ_TIMEOUT_MS } from '../firestore/documents';
import { LiveQueries } from './LiveQueries';

let listeners;
let observer;
let stopObserving;

beforeEach(() => {
  jest.useFakeTimers();
  listeners = [];
  const queryClient = new QueryClient();
  const liveQueries = new LiveQueries(queryClient);
  const subscribe = (onData, onError) => {
    listeners.push({ onData, onError, unsubscribe: jest.fn() });
    return listeners.at(-1).unsubscribe;
  };
  observer = new QueryObserver(queryClient, {
    queryKey: ['offers'],
    queryFn: () => liveQueries.startListener(['offers'], subscribe),
    retry: false,
  });
  stopObserving = observer.subscribe(() => {});
});

async function emitSnapshot(data) {
  listeners.at(-1).onData(data);
  await jest.advanceTimersByTimeAsync(0);
}

test('each snapshot replaces the data', async () => {
  await emitSnapshot(['first']);
  await emitSnapshot(['second']);
  expect(observer.getCurrentResult().data).toEqual(['second']);
});

test('the query fails when no snapshot arrives in time', async () => {
  await jest.advanceTimersByTimeAsync(READ_TIMEOUT_MS);
  expect(observer.getCurrentResult().status).toBe('error');
});

test('a snapshot after the timeout clears the error', async () => {
  await jest.advanceTimersByTimeAsync(READ_TIMEOUT_MS);
  await emitSnapshot(['first']);
  expect(observer.getCurrentResult()).toMatchObject({ status: 'success', data: ['first'] });
});

test('a listener that fails after a snapshot is started again', async () => {
  await emitSnapshot(['first']);
  listeners[0].onError(new Error('stream closed'));
  await jest.advanceTimersByTimeAsync(0);
  expect(listeners).toHaveLength(2);
});

test('the listener stops with the last observer', async () => {
  await emitSnapshot(['first']);
  stopObserving();
  expect(listeners[0].unsubscribe).toHaveBeenCalled();
});

test('an observer that returns before the first snapshot gets a new listener', async () => {
  stopObserving();
  observer.subscribe(() => {});
  await emitSnapshot(['first']);
  expect(listeners.at(-1).unsubscribe).not.toHaveBeenCalled();
});
