type RequestHandler = (url: URL, body: string, headers: Headers) => Promise<Response>;

/** Requests to these host names are answered in process. */
export const requestHandlers = new Map<string, RequestHandler>();

const originalFetch = globalThis.fetch;

// This is a Jest setup file, because Firebase Auth's Node build captures `fetch` when it loads.
globalThis.fetch = (input, init) => {
  const url = new URL(typeof input === 'object' && 'url' in input ? input.url : input);
  const handleRequest = requestHandlers.get(url.hostname);
  if (!handleRequest) return originalFetch(input, init);
  return handleRequest(url, String(init?.body), new Headers(init?.headers));
};
