import {
  type Branch,
  createSearchTokens,
  type Job,
  type JobSettings,
  listJobSearchTexts,
  summarizeTemplate,
  validateJobSettings,
} from '@orada/domain';
import type { Transaction } from 'firebase-admin/firestore';

import type { ServerContext } from '../core/context';
import { RefusalError } from '../core/RefusalError';
import { requireDocument } from '../core/requireDocument';
import { readTemplate } from '../templates/readTemplate';

type ResolvedSettings = JobSettings & Pick<Job, 'companyName' | 'companyCategory' | 'form'>;

/** Validates `settings` and adds the fields that a job copies from its company and template. */
export async function resolveJobSettings(
  context: ServerContext,
  transaction: Transaction,
  settings: JobSettings,
): Promise<ResolvedSettings> {
  const [failure] = validateJobSettings(settings, context.clock.now());
  if (failure) throw new RefusalError(failure, `job settings are invalid: ${failure}`);

  const { companies } = context.collections;
  const company = requireDocument(await transaction.get(companies.doc(settings.companyId)));
  const template = await readTemplate(context.collections, settings);
  return {
    ...settings,
    companyName: company.name,
    companyCategory: company.category,
    form: summarizeTemplate(template),
  };
}

/** Returns an open job that has never been sent. */
export function createJobDocument(id: string, fields: ResolvedSettings & Branch, now: number): Job {
  return {
    ...fields,
    id,
    status: 'open',
    currency: 'TRY',
    offerRound: 1,
    sendCount: 0,
    offersExpireAt: null,
    assignmentId: null,
    cancelledAssignmentId: null,
    actionDueAt: now,
    searchTokens: createSearchTokens(...listJobSearchTexts(fields)),
    createdAt: now,
    editedAt: now,
  };
}
