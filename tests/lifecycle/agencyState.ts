import { server } from '../support/server';

export type AgencyState = Awaited<ReturnType<typeof readAgencyState>>;

/** Each list is sorted by id, so that a seed always picks the same documents. */
export async function readAgencyState() {
  const [users, jobs, offers, assignments, earnings, payoutExports] = await Promise.all([
    server.readCollection('users'),
    server.readCollection('jobs'),
    server.readCollection('offers'),
    server.readCollection('assignments'),
    server.readCollection('earnings'),
    server.readCollection('payoutExports'),
  ]);
  const inspectors = users.filter((user) => user.role === 'inspector');
  return { inspectors, jobs, offers, assignments, earnings, payoutExports };
}
