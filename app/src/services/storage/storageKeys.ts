/** Returns the key of a value that belongs to one user of the phone. */
export function getUserKey(userId: string, ...segments: string[]): string {
  return `${userId}/${segments.join('/')}`;
}

/** Returns the key of a value that belongs to the installation. */
export function getDeviceKey(name: string): string {
  return `device/${name}`;
}

export function getUserDocumentKey(userId: string): string {
  return getUserKey(userId, 'user');
}

/** The query cache can be fetched again, so it is the first thing to remove when storage is full. */
export function getQueryCacheKey(userId: string): string {
  return getUserKey(userId, 'queryCache');
}

/** Returns the directory, in `DocumentFiles`, that holds every file of one user. */
export function getUserDirectory(userId: string): string {
  return `users/${userId}`;
}
