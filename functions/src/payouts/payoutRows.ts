import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

import type { EncryptedIban } from '../accounts/ibanCipher';

/** One line of a payout file. It copies the name and IBAN, so a later download is identical. */
interface PayoutRow {
  exportId: string;
  inspectorId: string;
  fullName: string;
  encryptedIban: EncryptedIban;
  amountMinor: number;
}

export function getPayoutRows(firestore: Firestore) {
  return firestore.collection('payoutRows') as CollectionReference<PayoutRow, PayoutRow>;
}
