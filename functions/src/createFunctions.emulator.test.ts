import {
  CALLABLE_CONTRACTS,
  FUNCTIONS_REGION,
  INSPECTOR_STATUSES,
  LIMITS,
  SECOND_MS,
} from '@orada/domain';

import { calculateTransferTimeoutMs } from '../../app/src/services/fieldwork/queues/timing';
import { buildAdmin, buildInspector } from '../../dev/seed/builders';
import { server } from '../../tests/support/server';

const USERS = [
  ...INSPECTOR_STATUSES.map((status) => buildInspector({ id: status, status })),
  buildInspector({ id: 'deleting', deletionStartedAt: 1 }),
  buildAdmin({ id: 'admin' }),
];

const CALLERS = {
  signedOut: null,
  unregistered: { id: 'unregistered' },
  ...Object.fromEntries(USERS.map((user) => [user.id, user])),
};

const EVERYONE = Object.keys(CALLERS);

const PERMITTED_CALLERS = {
  acceptOffer: ['approved'],
  amendJob: ['admin'],
  approveApplication: ['admin'],
  approveSubmission: ['admin'],
  cancelJob: ['admin'],
  changeIban: INSPECTOR_STATUSES,
  countMatchingInspectors: ['admin'],
  createJob: ['admin'],
  declineOffer: ['approved'],
  deleteAccount: [...INSPECTOR_STATUSES, 'deleting', 'unregistered'],
  downloadPayoutExport: ['admin'],
  exportClientReport: ['admin'],
  exportEarnings: ['admin'],
  getDeletionStatus: EVERYONE,
  getDeletionSummary: INSPECTOR_STATUSES,
  getPhotoUrls: ['approved', 'admin'],
  getServerTime: ['approved'],
  importJobs: ['admin'],
  markEarningsPaid: ['admin'],
  previewJobImport: ['admin'],
  publishTemplate: ['admin'],
  registerDevice: INSPECTOR_STATUSES,
  reinstateInspector: ['admin'],
  rejectApplication: ['admin'],
  rejectSubmission: ['admin'],
  releaseAssignment: ['approved'],
  requestSignInCode: EVERYONE,
  returnSubmission: ['admin'],
  saveCompany: ['admin'],
  sendOffers: ['admin'],
  setDeclineReason: ['approved'],
  startAssignment: ['approved'],
  submitApplication: ['unregistered', 'pending', 'rejected'],
  submitForm: ['approved', 'suspended'],
  suspendInspector: ['admin'],
  unassignJob: ['admin'],
  undoEarningPayments: ['admin'],
  undoPayoutExport: ['admin'],
  updateJob: ['admin'],
  updateProfile: ['approved'],
  uploadPhoto: ['approved', 'suspended'],
  verifySignInCode: EVERYONE,
};

/** Sends an invalid input, which only a permitted caller is told about. */
async function isPermitted(caller, name) {
  const error = await server.call(caller, name, 'not an object').catch((error) => error);
  expect(['invalid-argument', 'permission-denied', 'unauthenticated']).toContain(error.code);
  return error.code === 'invalid-argument';
}

beforeEach(() => Promise.all(USERS.map((user) => server.collections.users.doc(user.id).set(user))));

test('the table lists every callable', () => {
  const callableNames = Object.keys(server.functions).filter(
    (name) => server.functions[name].__endpoint.callableTrigger,
  );
  expect(Object.keys(PERMITTED_CALLERS)).toEqual(callableNames.sort());
});

test('every contract has a function', () => {
  expect(Object.keys(server.functions)).toEqual(
    expect.arrayContaining(Object.keys(CALLABLE_CONTRACTS)),
  );
});

test('every function has the region and an instance limit', () => {
  for (const { __endpoint } of Object.values(server.functions)) {
    expect(__endpoint).toMatchObject({ region: [FUNCTIONS_REGION], maxInstances: 10 });
  }
});

test.each([
  ['uploadPhoto', Buffer.alloc(LIMITS.photoBytes).toString('base64').length],
  ['submitForm', LIMITS.answersBytes],
])('%s does not time out before the app does on a request of %i bytes', (name, byteCount) => {
  const timeoutMs = server.functions[name].__endpoint.timeoutSeconds * SECOND_MS;
  expect(timeoutMs).toBeGreaterThanOrEqual(calculateTransferTimeoutMs(byteCount));
});

test.each(Object.entries(PERMITTED_CALLERS))('%s permits exactly %j', async (name, expected) => {
  const permittedKinds = [];
  for (const [kind, caller] of Object.entries(CALLERS)) {
    if (await isPermitted(caller, name)) permittedKinds.push(kind);
  }
  expect(permittedKinds.sort()).toEqual([...expected].sort());
});

test.each([
  ['the claim and no user document', { id: 'revoked', role: 'admin' }],
  ['the claim and the role of an inspector', { id: 'approved', role: 'admin' }],
  ['the role and no claim', { id: 'admin' }],
])('a caller with %s is no administrator', async (_description, caller) => {
  expect(await isPermitted(caller, 'markEarningsPaid')).toBe(false);
});
