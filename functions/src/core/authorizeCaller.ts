import type { Admin, Inspector, InspectorStatus } from '@orada/domain';
import { type CallableRequest, HttpsError } from 'firebase-functions/https';

import type { ServerContext } from './context';
import { RefusalError } from './RefusalError';

/** The caller that a handler receives, by kind. */
export interface Callers extends Record<InspectorStatus, Inspector> {
  /** Signed in, with no user document. */
  unregistered: { id: string; role: null };
  /** An inspector whose account deletion has started. */
  deleting: Inspector;
  admin: Admin;
}

export type CallerKind = keyof Callers;

type AuthData = NonNullable<CallableRequest['auth']>;

/** Reads the user document on each call, because an ID token outlives a suspension by up to 1 h. */
async function identifyCaller(
  context: ServerContext,
  auth: AuthData,
): Promise<{ kind: CallerKind; caller: Callers[CallerKind] }> {
  const user = (await context.collections.users.doc(auth.uid).get()).data();
  if (!user) return { kind: 'unregistered', caller: { id: auth.uid, role: null } };
  if (user.role === 'inspector') {
    return { kind: user.deletionStartedAt === null ? user.status : 'deleting', caller: user };
  }
  if (auth.token.admin !== true) {
    throw new RefusalError('not_permitted', 'ID token has no admin claim');
  }
  return { kind: 'admin', caller: user };
}

export async function authorizeCaller<Kind extends CallerKind>(
  context: ServerContext,
  auth: AuthData | undefined,
  permittedKinds: readonly Kind[],
): Promise<Callers[Kind]> {
  // Not a refusal: the SDK omits the token when its refresh fails, so the app must retry.
  if (!auth) throw new HttpsError('unauthenticated', 'request has no ID token');
  const { kind, caller } = await identifyCaller(context, auth);
  if (!permittedKinds.includes(kind as Kind)) {
    throw new RefusalError(
      'not_permitted',
      `caller must be ${permittedKinds.join(' or ')}, received ${kind}`,
    );
  }
  return caller as Callers[Kind];
}
