import { TimeoutError } from '../withTimeout';
import { toApiError } from './ApiError';

function createFunctionsError(code, details?) {
  return Object.assign(new Error(code), { code: `functions/${code}`, details });
}

test('a refusal keeps its reason and parameters', () => {
  const details = { reason: 'code_incorrect', parameters: { count: 4 } };
  expect(toApiError(createFunctionsError('failed-precondition', details))).toMatchObject(details);
});

test('a refusal is not retryable', () => {
  const error = createFunctionsError('not-found', { reason: 'not_found' });
  expect(toApiError(error).isRetryable).toBe(false);
});

test('a refusal with an unknown reason is not retryable', () => {
  const error = createFunctionsError('failed-precondition', { reason: 'added_in_a_later_release' });
  expect(toApiError(error).isRetryable).toBe(false);
});

test.each(['unavailable', 'internal', 'unauthenticated'])(
  'the code %s without a reason is a retryable outage',
  (code) => {
    expect(toApiError(createFunctionsError(code))).toMatchObject({
      reason: 'unreachable',
      isRetryable: true,
    });
  },
);

test('a timeout is retryable', () => {
  expect(toApiError(new TimeoutError())).toMatchObject({ reason: 'timeout', isRetryable: true });
});
