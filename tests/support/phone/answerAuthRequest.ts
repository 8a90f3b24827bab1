/** Longer than any test advances its timers, so that the SDK never refreshes a token. */
const TOKEN_LIFETIME_SECONDS = 365 * 24 * 3_600;

interface Claims {
  sub: string;
  admin: boolean;
}

/** Returns an unsigned JWT. The fake backend accepts it as a custom token and as an ID token. */
export function createCustomToken(user: { id: string; role?: string }): string {
  const claims: Claims = { sub: user.id, admin: user.role === 'admin' };
  return `header.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.signature`;
}

function readClaims(token: string): Claims {
  return JSON.parse(Buffer.from(token.split('.')[1]!, 'base64url').toString());
}

/** Returns the response body of the Firebase Auth REST endpoint named `endpoint`. */
export function answerAuthRequest(endpoint: string, body: string): object {
  switch (endpoint) {
    case 'accounts:signInWithCustomToken': {
      const { token } = JSON.parse(body);
      return { idToken: token, refreshToken: token, expiresIn: TOKEN_LIFETIME_SECONDS };
    }
    case 'accounts:lookup':
      return { users: [{ localId: readClaims(JSON.parse(body).idToken).sub }] };
    case 'token': {
      const token = new URLSearchParams(body).get('refresh_token');
      return { access_token: token, refresh_token: token, expires_in: TOKEN_LIFETIME_SECONDS };
    }
    default:
      throw new Error(`auth endpoint ${endpoint} is not implemented`);
  }
}
