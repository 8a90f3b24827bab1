/** Returns the queries in one HTTP request of the Firestore web SDK. */
export function readQueryRequests(url: string, body: string | null) {
  if (body === null) return [];
  if (url.includes(':runAggregationQuery')) return [JSON.parse(body)];
  if (!url.includes('/Listen/channel')) return [];
  return [...new URLSearchParams(body)]
    .filter(([name]) => name.endsWith('___data__'))
    .flatMap(([, message]) => JSON.parse(message).addTarget?.query ?? []);
}
