import { MINUTE_MS } from '@orada/domain';

import { server } from '../server';
import { addVisit, buildForm, type FormOverrides } from '../server/fieldworkCalls';

/** Replaced before each test of the importing file. */
export let admin;
export let inspector;
export let assignment;

beforeEach(async () => {
  admin = await server.seeder.addAdmin();
  ({ inspector, assignment } = await addVisit());
});

/** Submits a form, lets a minute pass and resolves to the request. */
export async function submitForm(overrides?: FormOverrides) {
  const form = buildForm(assignment, overrides);
  await server.call(inspector, 'submitForm', form);
  server.clock.advanceTime(MINUTE_MS);
  return form;
}

export function approveForm({ assignmentId, submissionId }, { caller = admin } = {}) {
  return server.call(caller, 'approveSubmission', { assignmentId, submissionId });
}

export function returnForm({ assignmentId, submissionId }, { caller = admin, ...overrides } = {}) {
  const input = { assignmentId, submissionId, note: 'Retake the photo.', ...overrides };
  return server.call(caller, 'returnSubmission', input);
}

export function rejectForm({ assignmentId, submissionId }, { caller = admin, ...overrides } = {}) {
  const input = { assignmentId, submissionId, reason: 'Wrong shop.', ...overrides };
  return server.call(caller, 'rejectSubmission', input);
}

export function readAssignment() {
  return server.readDocument('assignments', assignment.id);
}

export function readJob() {
  return server.readDocument('jobs', assignment.jobId);
}

/** Resolves to everything that a decision can change or send. */
export async function readEffects() {
  return {
    assignment: await readAssignment(),
    job: await readJob(),
    earnings: await server.readCollection('earnings'),
    auditEntries: await server.readCollection('auditEntries'),
    messageCount: server.pushGateway.sends.length + server.mailer.messages.length,
  };
}
