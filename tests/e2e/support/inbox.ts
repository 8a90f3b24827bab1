import { expect } from '@playwright/test';

import { controlClient } from '../../../dev/backend/controlClient';
import type { InboxMessage } from '../../../dev/backend/createInboxServer';

/** Resolves to the e-mails that `email` has received in this test, newest first. */
export async function fetchMessages(email: string): Promise<InboxMessage[]> {
  return (await controlClient.fetchInbox()).filter((message) => message.to === email);
}

/** Resolves to the newest sign-in code that `email` has received. */
export async function waitForSignInCode(email: string): Promise<string> {
  const fetchCode = async () => (await fetchMessages(email)).find(({ code }) => code)?.code ?? '';
  await expect.poll(fetchCode, `${email} receives a sign-in code`).not.toBe('');
  return fetchCode();
}
