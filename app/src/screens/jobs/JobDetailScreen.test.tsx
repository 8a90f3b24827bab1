import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderVisit, type TestVisit } from '../../../../tests/support/visit/renderVisit';

const CANCELLED = { status: 'cancelled', cancelReason: 'job_cancelled' } as const;

async function openJobDetail(options?: Parameters<typeof renderVisit>[0]) {
  const visit = await renderVisit(options);
  await visit.openScreen('JobDetail');
  return visit;
}

async function chooseReleaseReason(visit: TestVisit) {
  await visit.pressButton('Release this job');
  fireEvent.press(screen.getByRole('radio', { name: 'Site closed' }));
}

function getWorkById(visit: TestVisit) {
  return visit.app.userServices.fieldwork.store.getState().workById;
}

it('shows the address and the coordinates beside the map', async () => {
  await openJobDetail();

  expect(screen.getByText('Moda Cd. 42, Kadıköy')).toBeOnTheScreen();
  expect(screen.getByText('40.98412, 29.02631')).toBeOnTheScreen();
});

describe('releasing a job', () => {
  it('requires a reason', async () => {
    const visit = await openJobDetail();

    await visit.pressButton('Release this job');

    expect(screen.getByRole('button', { name: 'Release' })).toBeDisabled();
  });

  it('is disabled offline, with the reason', async () => {
    const visit = await openJobDetail();
    act(() => visit.app.adapters.network.setOnline(false));

    await chooseReleaseReason(visit);

    expect(screen.getByRole('button', { name: 'Release' })).toBeDisabled();
    expect(screen.getByText('You need a connection for this.')).toBeOnTheScreen();
  });

  it('deletes the draft', async () => {
    const visit = await openJobDetail();
    visit.app.adapters.backend.handleCalls('releaseAssignment', () => null);
    await chooseReleaseReason(visit);

    await visit.pressButton('Release');

    expect(getWorkById(visit)).toEqual({});
  });

  it('keeps the draft when the request fails', async () => {
    const visit = await openJobDetail();
    await chooseReleaseReason(visit);

    await visit.pressButton('Release');

    expect(await screen.findByText(/Orada could not be reached/)).toBeOnTheScreen();
    expect(getWorkById(visit)[visit.assignment.id]?.answers).toEqual({ greeted: true });
  });

  it('is not offered while the form is queued', async () => {
    const visit = await renderVisit();
    await visit.submitForm();

    await visit.openScreen('JobDetail');

    expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
    expect(screen.queryByText('Release this job')).not.toBeOnTheScreen();
  });
});

describe('a cancelled job', () => {
  it('keeps its draft readable', async () => {
    const visit = await openJobDetail({ assignment: CANCELLED });

    await visit.pressButton('View answers');

    expect(screen.getByText('Were you greeted?')).toBeOnTheScreen();
    expect(screen.getByText('Yes')).toBeOnTheScreen();
  });

  it('deletes its draft after a confirmation', async () => {
    const visit = await openJobDetail({ assignment: CANCELLED });
    await visit.pressButton('Delete my draft');

    await visit.pressButton('Delete');

    expect(getWorkById(visit)).toEqual({});
  });
});
