import { isMatch, matchProfileSchema } from '@orada/domain';

import { defineCallable } from '../core/defineFunction';
import { createCandidateQuery } from './createCandidateQuery';

export const countMatchingInspectors = defineCallable(
  'countMatchingInspectors',
  { callers: ['admin'], memory: '512MiB' },
  async (context, job) => {
    const candidates = await createCandidateQuery(context, job)
      .withConverter(null)
      .select(...Object.keys(matchProfileSchema.shape))
      .get();
    const profiles = candidates.docs.map((document) => matchProfileSchema.parse(document.data()));
    return { inspectorCount: profiles.filter((profile) => isMatch(job, profile)).length };
  },
);
