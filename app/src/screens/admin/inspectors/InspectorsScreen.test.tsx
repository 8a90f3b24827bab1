import { type Inspector, MAX_APPROVAL_COUNT } from '@orada/domain';
import { screen } from '@testing-library/react-native';

import { buildAdmin, buildInspector } from '../../../../../dev/seed/builders';
import {
  fillField,
  flushUpdates,
  pressControl,
} from '../../../../../tests/support/accounts/screenActions';
import type { TestApp } from '../../../../../tests/support/phone/launchApp';
import { renderApp } from '../../../../../tests/support/phone/renderApp';

const FIRST_APPLICANT = buildInspector({ status: 'pending', fullName: 'Çağla Işık' });
const SECOND_APPLICANT = buildInspector({ status: 'pending', fullName: 'Umut Şahin' });

function setQueue({ userServices }: TestApp, applicants: Inspector[]) {
  const { queryClient } = userServices.queryCache;
  queryClient.setQueryData(['users', 'list', { status: 'pending', searchText: '' }], {
    pages: [{ items: applicants, nextCursor: null }],
    pageParams: [null],
  });
  for (const applicant of applicants) {
    queryClient.setQueryData(['users', 'detail', applicant.id], applicant);
  }
}

async function renderQueue(applicants = [FIRST_APPLICANT, SECOND_APPLICANT]) {
  const app = await renderApp({ user: buildAdmin() });
  setQueue(app, applicants);
  await pressControl('Inspectors', 'tab');
  return app;
}

it('selects no more applications than one call can approve', async () => {
  await renderQueue(
    Array.from({ length: MAX_APPROVAL_COUNT + 1 }, () => buildInspector({ status: 'pending' })),
  );
  await pressControl('Select all', 'checkbox');
  expect(screen.getByRole('button', { name: `Approve ${MAX_APPROVAL_COUNT}` })).toBeEnabled();
});

it('drops a selected application that has left the queue', async () => {
  const app = await renderQueue();
  await pressControl('Select all', 'checkbox');
  setQueue(app, [SECOND_APPLICANT]);
  await flushUpdates();
  expect(screen.getByRole('button', { name: 'Approve 1' })).toBeOnTheScreen();
});

it('reports the applications that the server skipped', async () => {
  const { adapters } = await renderQueue();
  adapters.backend.handleCalls('approveApplication', () => ({ approvedCount: 1, skippedCount: 1 }));
  await pressControl('Select all', 'checkbox');
  await pressControl('Approve 2');
  expect(await screen.findByText(/Application approved. 1 skipped/)).toBeOnTheScreen();
});

it('keeps the selection when an approval fails', async () => {
  const { adapters } = await renderQueue();
  adapters.backend.failCalls('approveApplication');
  await pressControl('Select Umut Şahin', 'checkbox');
  await pressControl('Approve 1');
  await screen.findByText(/could not be reached/);
  expect(screen.getByRole('checkbox', { name: 'Select Umut Şahin' })).toBeChecked();
});

it('explains a rejection that another decision preceded', async () => {
  const { adapters } = await renderQueue();
  adapters.backend.refuseCalls('rejectApplication', 'account_status_changed');
  await pressControl(/Çağla Işık/);
  await pressControl('Reject');
  await fillField('Reason', 'The phone number is wrong.');
  await pressControl('Reject application');
  expect(await screen.findByText(/status of this account has just changed/)).toBeOnTheScreen();
});
