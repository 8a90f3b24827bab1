import type { NetworkStatus } from '../../../app/src/types/adapters';
import { DEV_PORTS } from '../../environment';
import { deviceSettingsStore } from './deviceSettingsStore';

const BACKEND_PORTS = [DEV_PORTS.auth, DEV_PORTS.firestore, DEV_PORTS.functions];

/** A stalled connection counts as online, as it does for NetInfo. */
export const browserNetworkStatus: NetworkStatus = {
  isOnline: () => deviceSettingsStore.getState().network !== 'offline',
  subscribe: (listener) =>
    deviceSettingsStore.subscribe(({ network }, previous) => {
      if (network !== previous.network) listener(network !== 'offline');
    }),
};

function isBackendUrl(url: string | URL): boolean {
  return BACKEND_PORTS.includes(Number(new URL(url, location.href).port));
}

async function waitWhileStalled(): Promise<void> {
  if (deviceSettingsStore.getState().network !== 'stalled') return;
  await new Promise<void>((resolve) => {
    const unsubscribe = deviceSettingsStore.subscribe(({ network }) => {
      if (network === 'stalled') return;
      unsubscribe();
      resolve();
    });
  });
}

/** Firestore's listeners are long-lived responses, so each chunk has to wait too. */
function createStallableResponse(response: Response): Response {
  if (!response.body || response.status !== 200) return response;
  const gate = new TransformStream<Uint8Array, Uint8Array>({
    async transform(chunk, controller) {
      await waitWhileStalled();
      controller.enqueue(chunk);
    },
  });
  return new Response(response.body.pipeThrough(gate), response);
}

function interceptFetch(): void {
  const sendRequest = window.fetch.bind(window);
  let connection = new AbortController();
  browserNetworkStatus.subscribe((isOnline) => {
    if (isOnline) return;
    connection.abort(new TypeError('Network request failed'));
    connection = new AbortController();
  });

  window.fetch = async (input, init) => {
    const request = new Request(input, init);
    if (!isBackendUrl(request.url)) return sendRequest(request);
    await waitWhileStalled();
    if (!browserNetworkStatus.isOnline()) throw new TypeError('Network request failed');
    const signal = AbortSignal.any([request.signal, connection.signal]);
    return createStallableResponse(await sendRequest(request, { signal }));
  };
}

/** Firestore sends aggregation queries with XMLHttpRequest. */
class SwitchedXmlHttpRequest extends XMLHttpRequest {
  private isBackendRequest = false;

  override open(method: string, url: string | URL, isAsync = true): void {
    this.isBackendRequest = isBackendUrl(url);
    super.open(method, url, isAsync);
  }

  override send(body?: XMLHttpRequestBodyInit | null): void {
    if (!this.isBackendRequest) return super.send(body);
    void waitWhileStalled().then(() => {
      const wasAborted = this.readyState !== this.OPENED;
      if (wasAborted) return;
      if (browserNetworkStatus.isOnline()) super.send(body);
      else this.failRequest();
    });
  }

  /** Completes with status 0, as a failed connection does, without reaching the server. */
  private failRequest(): void {
    super.open('GET', 'data:,');
    super.send();
    this.abort();
  }
}

/** Makes requests to the emulators obey the `network` setting. Other requests are unaffected. */
export function installNetworkSwitch(): void {
  interceptFetch();
  window.XMLHttpRequest = SwitchedXmlHttpRequest;
}
