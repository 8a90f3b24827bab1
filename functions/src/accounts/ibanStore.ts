import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';

import type { ServerContext } from '../core/context';
import { decryptIban, type EncryptedIban, encryptIban } from './ibanCipher';

// A function that reads or writes an IBAN must declare the secret `IBAN_KEYS`.

export function getIbanReference(firestore: Firestore, inspectorId: string) {
  const reference = firestore.collection('ibans').doc(inspectorId);
  return reference as DocumentReference<EncryptedIban, EncryptedIban>;
}

export function writeIban(
  context: ServerContext,
  transaction: Transaction,
  inspectorId: string,
  iban: string,
): void {
  transaction.set(
    getIbanReference(context.firestore, inspectorId),
    encryptIban(iban, inspectorId, context.getSecret('IBAN_KEYS')),
  );
}

/** Resolves to the plain IBANs by inspector id. A deleted account has no entry. */
export async function readIbans(
  context: ServerContext,
  inspectorIds: string[],
  transaction?: Transaction,
): Promise<Map<string, string>> {
  const ibans = new Map<string, string>();
  if (inspectorIds.length === 0) return ibans;
  const ibanKeys = context.getSecret('IBAN_KEYS');
  const references = inspectorIds.map((id) => getIbanReference(context.firestore, id));
  const snapshots = await (transaction?.getAll(...references) ??
    context.firestore.getAll(...references));
  for (const snapshot of snapshots.filter(({ exists }) => exists)) {
    ibans.set(snapshot.id, decryptIban(snapshot.data() as EncryptedIban, snapshot.id, ibanKeys));
  }
  return ibans;
}
