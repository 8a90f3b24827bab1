import { type Inspector, INSPECTOR_STATUSES } from '@orada/domain';
import type { Transaction } from 'firebase-admin/firestore';

import type { ServerContext } from '../core/context';
import { defineCallable } from '../core/defineFunction';
import { notifyUser } from '../notifications/notifyUser';
import { createIbanChangeMessage } from './accountMessages';
import { readIbans, writeIban } from './ibanStore';
import { readInspector } from './readInspector';

export type IbanChange = Pick<Inspector, 'ibanLast4' | 'ibanChangedAt'>;

/** Stores `iban` and resolves to the user fields to update, or to null if it is already stored. */
export async function replaceIban(
  context: ServerContext,
  transaction: Transaction,
  inspectorId: string,
  iban: string,
): Promise<IbanChange | null> {
  const storedIbans = await readIbans(context, [inspectorId], transaction);
  if (storedIbans.get(inspectorId) === iban) return null;
  writeIban(context, transaction, inspectorId, iban);
  return { ibanLast4: iban.slice(-4), ibanChangedAt: context.clock.now() };
}

/** Open to a suspended inspector too, whose approved earnings stay payable. */
export const changeIban = defineCallable(
  'changeIban',
  { callers: INSPECTOR_STATUSES, secrets: ['IBAN_KEYS', 'SMTP_URL'] },
  async (context, { iban }, inspector) => {
    const ibanChange = await context.runTransaction(async (transaction) => {
      await readInspector(context, transaction, inspector.id, INSPECTOR_STATUSES);
      const change = await replaceIban(context, transaction, inspector.id, iban);
      if (change) transaction.update(context.collections.users.doc(inspector.id), change);
      return change;
    });
    if (ibanChange) {
      await notifyUser(context, inspector, createIbanChangeMessage(ibanChange.ibanLast4));
    }
    return null;
  },
);
