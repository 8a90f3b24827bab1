import type { z } from 'zod/v3';

import { assignmentSchema } from './assignment';
import { auditEntrySchema } from './auditEntry';
import { companySchema } from './company';
import { earningSchema } from './earning';
import { jobSchema } from './job';
import { deviceTokenSchema, userNotificationSchema } from './notification';
import { offerSchema } from './offer';
import { payoutExportSchema } from './payoutExport';
import { photoSchema } from './photo';
import { submissionSchema } from './submission';
import { formTemplateSchema, templateEntrySchema } from './template';
import { userSchema } from './user';

const COLLECTION_SCHEMAS = {
  assignments: assignmentSchema,
  auditEntries: auditEntrySchema,
  companies: companySchema,
  deviceTokens: deviceTokenSchema,
  earnings: earningSchema,
  jobs: jobSchema,
  notifications: userNotificationSchema,
  offers: offerSchema,
  payoutExports: payoutExportSchema,
  photos: photoSchema,
  submissions: submissionSchema,
  templates: templateEntrySchema,
  templateVersions: formTemplateSchema,
  users: userSchema,
};

export type CollectionName = keyof typeof COLLECTION_SCHEMAS;
export type DocumentOf<Name extends CollectionName> = z.infer<(typeof COLLECTION_SCHEMAS)[Name]>;

export const COLLECTION_NAMES = Object.keys(COLLECTION_SCHEMAS) as CollectionName[];

/** Returns a converter, for the client or the admin SDK, that parses each document on read. */
export function createConverter<Name extends CollectionName>(name: Name) {
  return {
    toFirestore: (document: DocumentOf<Name>) => document,
    fromFirestore: (snapshot: { data(): unknown }): DocumentOf<Name> =>
      COLLECTION_SCHEMAS[name].parse(snapshot.data()),
  };
}
