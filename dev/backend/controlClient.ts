import type { Coordinates } from '@orada/domain';

import { CONTROL_URL } from '../environment';
import type { OriginQuery } from './createControlApi';
import type { InboxMessage } from './createInboxServer';
import type { MediaStoreMode } from './mediaStoreMode';

async function sendRequest<Result>(method: string, path: string, body?: object): Promise<Result> {
  const response = await fetch(CONTROL_URL + path, {
    method,
    ...(body && { headers: { 'Content-Type': 'application/json' }, body: JSON.stringify(body) }),
  });
  if (!response.ok) throw new Error(`${method} ${path} returned status ${response.status}`);
  return (await response.json()) as Result;
}

/** Calls the control server, from the preview or from a test. */
export const controlClient = {
  /** Resolves to the newest message first. */
  fetchInbox: () => sendRequest<InboxMessage[]>('GET', '/inbox'),
  clearInbox: () => sendRequest('DELETE', '/inbox'),
  fetchMediaStoreMode: () => sendRequest<MediaStoreMode>('GET', '/media-store-mode'),
  setMediaStoreMode: (mode: MediaStoreMode) =>
    sendRequest<MediaStoreMode>('PUT', '/media-store-mode', { mode }),
  createCustomToken: (email: string) => sendRequest<string>('POST', '/custom-token', { email }),
  /** Resolves to the assignment's site, else to the inspector's home, else to a point in Kadıköy. */
  fetchPositionOrigin: (query: OriginQuery) =>
    sendRequest<Coordinates>('POST', '/position-origin', query),
};
