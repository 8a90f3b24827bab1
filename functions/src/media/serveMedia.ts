import { SECOND_MS } from '@orada/domain';
import { onRequest } from 'firebase-functions/https';

import { createDeployOptions } from '../core/defineFunction';
import type { ServerDependencies } from '../core/dependencies';
import { createSecretReader } from '../core/secrets';
import { readMediaFile } from './FirestoreMediaStore';
import { verifyMediaQuery } from './mediaUrls';

const SECRET_NAMES = ['MEDIA_URL_KEY'] as const;

/** Answers the URLs of `FirestoreMediaStore`. The signature is the only credential. */
export function serveMedia({ clock, firestore }: ServerDependencies) {
  const options = {
    ...createDeployOptions({ secrets: SECRET_NAMES, memory: '512MiB', concurrency: 20 }),
    cors: true,
  };
  return onRequest(options, async (request, response) => {
    const secret = createSecretReader(SECRET_NAMES)('MEDIA_URL_KEY');
    const now = clock.now();
    const grant = verifyMediaQuery(request.query, secret, now);
    const file = grant && (await readMediaFile(firestore, grant.key));
    if (!file) {
      response.sendStatus(grant ? 404 : 403);
      return;
    }
    response.set({
      'Content-Type': 'image/jpeg',
      'Cache-Control': `private, max-age=${Math.floor((grant.expiresAt - now) / SECOND_MS)}`,
      'X-Content-Type-Options': 'nosniff',
    });
    response.send(file);
  });
}
