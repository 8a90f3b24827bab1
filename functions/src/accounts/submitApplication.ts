import { indexInspector, type Inspector, type ParsedCallableInput } from '@orada/domain';
import type { Transaction } from 'firebase-admin/firestore';

import type { ServerContext } from '../core/context';
import { defineCallable } from '../core/defineFunction';
import { RefusalError } from '../core/RefusalError';
import { notifyUserById } from '../notifications/notifyUser';
import { createIbanChangeMessage } from './accountMessages';
import { type IbanChange, replaceIban } from './changeIban';
import { findAuthUser } from './findAuthUser';
import { writeIban } from './ibanStore';
import { requireInspector } from './readInspector';
import { applyProfileChanges } from './updateProfile';

type Application = ParsedCallableInput<'submitApplication'>;
type Consent = Inspector['consents']['location'];

/** A consent keeps its time until the applicant accepts another version of its text. */
function renewConsent(consent: Consent, version: number, now: number): Consent {
  return consent.version === version ? consent : { version, acceptedAt: now };
}

function createApplicant(
  context: ServerContext,
  transaction: Transaction,
  { id, email }: Pick<Inspector, 'id' | 'email'>,
  { home, iban, consentVersions, ...fields }: Application,
): void {
  if (!iban) throw new RefusalError('invalid_input', 'iban is required in a first application');
  const now = context.clock.now();
  const applicant = indexInspector({
    ...fields,
    id,
    authSubject: id,
    email,
    role: 'inspector',
    status: 'pending',
    notifyEnabled: true,
    homeLat: home.lat,
    homeLng: home.lng,
    locationUpdatedAt: now,
    ibanLast4: iban.slice(-4),
    ibanChangedAt: null,
    lastPayoutAt: null,
    consents: {
      location: { version: consentVersions.location, acceptedAt: now },
      payment: { version: consentVersions.payment, acceptedAt: now },
    },
    createdAt: now,
    appliedAt: now,
    rejectionReason: null,
    suspensionReason: null,
    suspendedAt: null,
    deletionStartedAt: null,
  });
  transaction.create(context.collections.users.doc(id), applicant);
  writeIban(context, transaction, id, iban);
}

async function updateApplicant(
  context: ServerContext,
  transaction: Transaction,
  applicant: Inspector,
  { iban, consentVersions, language, ...profile }: Application,
): Promise<IbanChange | null> {
  const now = context.clock.now();
  const ibanChange = iban ? await replaceIban(context, transaction, applicant.id, iban) : null;
  const updatedApplicant = indexInspector({
    ...applyProfileChanges(applicant, profile, now),
    ...ibanChange,
    language,
    status: 'pending',
    rejectionReason: null,
    // Editing a pending application keeps its position in the queue.
    appliedAt: applicant.status === 'pending' ? applicant.appliedAt : now,
    consents: {
      location: renewConsent(applicant.consents.location, consentVersions.location, now),
      payment: renewConsent(applicant.consents.payment, consentVersions.payment, now),
    },
  });
  transaction.set(context.collections.users.doc(applicant.id), updatedApplicant);
  return ibanChange;
}

/** Creates an application, or replaces one that is pending or rejected. */
export const submitApplication = defineCallable(
  'submitApplication',
  { callers: ['unregistered', 'pending', 'rejected'], secrets: ['IBAN_KEYS', 'SMTP_URL'] },
  async (context, application, { id }) => {
    const ibanChange = await context.runTransaction(async (transaction) => {
      const user = (await transaction.get(context.collections.users.doc(id))).data();
      if (user) {
        const applicant = requireInspector(user, ['pending', 'rejected']);
        return updateApplicant(context, transaction, applicant, application);
      }
      // The ID token of a deleted account stays valid for up to 1 h.
      const email = (await findAuthUser(context.auth, { uid: id }))?.email;
      if (!email)
        throw new RefusalError('account_missing', `uid ${id} has no Auth user with an email`);
      createApplicant(context, transaction, { id, email }, application);
      return null;
    });
    if (ibanChange)
      await notifyUserById(context, id, createIbanChangeMessage(ibanChange.ibanLast4));
    return null;
  },
);
