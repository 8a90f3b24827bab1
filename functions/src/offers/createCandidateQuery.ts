import { getJobMatchKey, type JobCriteria } from '@orada/domain';

import type { ServerContext } from '../core/context';

/** Selects the inspectors whose circle touches the grid cell of `job`: a superset of its matches. */
export function createCandidateQuery(context: ServerContext, job: JobCriteria) {
  return context.collections.users.where('matchKeys', 'array-contains', getJobMatchKey(job));
}
