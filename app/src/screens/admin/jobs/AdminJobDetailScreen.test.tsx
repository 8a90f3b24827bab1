import { type Assignment, DAY_MS, getOverdueTime, type Job } from '@orada/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  buildAdmin,
  buildAssignment,
  buildInspector,
  buildJob,
} from '../../../../../dev/seed/builders';
import { renderApp } from '../../../../../tests/support/phone/renderApp';

const OFFLINE_FORM_WARNING = 'A form may be waiting offline';
const inspector = buildInspector();

async function openJob(job: Job, assignmentOverrides: Partial<Assignment> = {}) {
  const assignment = buildAssignment(job, inspector.id, {
    id: 'assignment-1',
    ...assignmentOverrides,
  });
  const app = await renderApp({ user: buildAdmin() });
  const { queryClient } = app.userServices.queryCache;
  queryClient.setQueryData(['jobs', 'detail', job.id], job);
  queryClient.setQueryData(
    ['assignments', 'ofJob', assignment.id, job.status, job.actionDueAt],
    assignment,
  );
  queryClient.setQueryData(['users', 'byId', [inspector.id]], { [inspector.id]: inspector });
  await act(async () => app.navigationRef.navigate('AdminJobDetail', { jobId: job.id }));
  return app;
}

function buildAssignedJob(windowEnd: number): Job {
  return buildJob({
    status: 'assigned',
    assignmentId: 'assignment-1',
    windowStart: windowEnd - DAY_MS,
    windowEnd,
    actionDueAt: getOverdueTime({ windowEnd }),
  });
}

async function pressButton(name: string) {
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

test.each(['Unassign', 'Cancel job'])(
  '%s warns of an offline form until the job is overdue',
  async (action) => {
    await openJob(buildAssignedJob(Date.now() - DAY_MS / 2));
    await pressButton('More actions');
    await pressButton(action);

    expect(screen.getByText(OFFLINE_FORM_WARNING)).toBeOnTheScreen();
  },
);

test('reassigning an overdue job has no warning of an offline form', async () => {
  await openJob(buildAssignedJob(Date.now() - 2 * DAY_MS));
  await pressButton('Reassign');

  expect(screen.getByText('Unassign the inspector?')).toBeOnTheScreen();
  expect(screen.queryByText(OFFLINE_FORM_WARNING)).toBeNull();
});

test('after a submission, the menu says why the job cannot be cancelled', async () => {
  await openJob(buildAssignedJob(Date.now() + DAY_MS), { status: 'returned', submissionCount: 1 });
  await pressButton('More actions');

  expect(screen.queryByRole('button', { name: 'Cancel job' })).toBeNull();
  expect(screen.getByText(/Decide in its review/)).toBeOnTheScreen();
});

test('a submitted job links to its review', async () => {
  const job = { ...buildAssignedJob(Date.now()), actionDueAt: null };
  const app = await openJob(job, { status: 'submitted', submissionCount: 1 });
  await pressButton('Review');

  expect(app.navigationRef.getCurrentRoute()).toMatchObject({
    name: 'SubmissionReview',
    params: { assignmentId: 'assignment-1' },
  });
});

test('a released job says who released it and why', async () => {
  await openJob(buildJob({ cancelledAssignmentId: 'assignment-1' }), {
    status: 'cancelled',
    cancelReason: 'released',
    releaseReason: 'pin_is_wrong',
  });

  expect(screen.getByText('Deniz Aydın released this job')).toBeOnTheScreen();
  expect(screen.getByText(/^Pin is wrong/)).toBeOnTheScreen();
});

test('a send that skips every match does not say that nobody matches', async () => {
  const app = await openJob(buildJob());
  app.adapters.backend.handleCalls('sendOffers', ({ jobIds: [jobId] }) => ({
    results: [{ jobId, outcome: 'sent', offerCount: 0, skippedCount: 3 }],
  }));
  await pressButton('Send offers');

  expect(await screen.findByText(/^No new offers: every matching inspector/)).toBeOnTheScreen();
});

test('offline, a job opens from the cached list', async () => {
  const job = buildJob();
  const app = await renderApp({ user: buildAdmin() });
  app.userServices.queryCache.queryClient.setQueryData(['jobs', 'list', 'open', ''], {
    pages: [{ items: [job], nextCursor: null }],
    pageParams: [null],
  });
  await act(async () => app.adapters.network.setOnline(false));

  await act(async () => app.navigationRef.navigate('AdminJobDetail', { jobId: job.id }));

  expect(screen.getByText(job.brief)).toBeOnTheScreen();
});
