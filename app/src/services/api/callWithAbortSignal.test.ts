import { once } from 'node:events';

import express from 'express';
import { initializeApp } from 'firebase/app';
import { getFunctions, httpsCallable } from 'firebase/functions';

import { callWithAbortSignal } from './callWithAbortSignal';

// The server SDK logs every request through the `console.debug` that it captures when it loads.
jest.spyOn(console, 'debug').mockImplementation();
const { HttpsError, onCall } = jest.requireActual('firebase-functions/https');

const firebaseApp = initializeApp({ projectId: 'demo-test' });

let server;

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

/** Serves `handler` with the real server SDK, so that both ends of the protocol are real. */
async function callHandler(handler, signal = new AbortController().signal) {
  server = express().use(express.json(), onCall(handler)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const functions = getFunctions(firebaseApp, `http://127.0.0.1:${server.address().port}`);
  return callWithAbortSignal(httpsCallable(functions, 'example'), {}, signal);
}

test('a null result resolves', async () => {
  expect(await callHandler(() => null)).toBeNull();
});

test('a refusal rejects with its details', async () => {
  const details = { reason: 'photo_store_refused' };
  const call = callHandler(() => {
    throw new HttpsError('failed-precondition', 'refused', details);
  });
  await expect(call).rejects.toMatchObject({ details });
});
