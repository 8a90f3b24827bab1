import type { Coordinates } from '@orada/domain';
import cors from 'cors';
import express from 'express';
import { z } from 'zod/v3';

import { createCollections } from '../../functions/src/core/collections';
import { DEV_HOST, DEV_PORTS, PREVIEW_URL } from '../environment';
import { MODA } from '../seed/builders';
import type { EmulatorConnection } from './connectToEmulators';
import type { InboxMessage } from './createInboxServer';
import { MEDIA_STORE_MODES, readMediaStoreMode, writeMediaStoreMode } from './mediaStoreMode';

const originQuerySchema = z.object({ assignmentId: z.string(), userId: z.string() }).partial();
export type OriginQuery = z.infer<typeof originQuerySchema>;

/** Returns the HTTP API that `controlClient` calls. `inbox` lists the newest message first. */
export function createControlApi({ firestore, auth }: EmulatorConnection, inbox: InboxMessage[]) {
  const { assignments, users } = createCollections(firestore);

  async function findPositionOrigin({ assignmentId, userId }: OriginQuery): Promise<Coordinates> {
    const assignment = assignmentId ? (await assignments.doc(assignmentId).get()).data() : null;
    if (assignment) return { lat: assignment.job.lat, lng: assignment.job.lng };
    const user = userId ? (await users.doc(userId).get()).data() : null;
    return user?.role === 'inspector' ? { lat: user.homeLat, lng: user.homeLng } : MODA;
  }

  const api = express();
  api.use(cors({ origin: [PREVIEW_URL, `http://${DEV_HOST}:${DEV_PORTS.preview}`] }));
  api.use(express.json());

  api.get('/inbox', (_request, response) => {
    response.json(inbox);
  });

  api.delete('/inbox', (_request, response) => {
    inbox.length = 0;
    response.json(inbox);
  });

  api.get('/media-store-mode', (_request, response) => {
    response.json(readMediaStoreMode());
  });

  api.put('/media-store-mode', (request, response) => {
    const { mode } = z.object({ mode: z.enum(MEDIA_STORE_MODES) }).parse(request.body);
    writeMediaStoreMode(mode);
    response.json(mode);
  });

  api.post('/custom-token', async (request, response) => {
    const { email } = z.object({ email: z.string() }).parse(request.body);
    const { uid } = await auth.getUserByEmail(email);
    response.json(await auth.createCustomToken(uid));
  });

  api.post('/position-origin', async (request, response) => {
    response.json(await findPositionOrigin(originQuerySchema.parse(request.body)));
  });

  return api;
}
