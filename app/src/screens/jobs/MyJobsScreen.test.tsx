import { HOUR_MS } from '@orada/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { signOut } from 'firebase/auth';

import { renderVisit } from '../../../../tests/support/visit/renderVisit';

async function openMyJobs(options?: Parameters<typeof renderVisit>[0]) {
  const visit = await renderVisit(options);
  await visit.openMyJobs();
  return visit;
}

it('opens the form of a workable job in one tap', async () => {
  const visit = await openMyJobs({ answers: null });

  await visit.pressButton('Start form, Lale Market, Moda');

  expect(visit.app.navigationRef.getCurrentRoute()?.name).toBe('FormFill');
});

it('opens Job detail from the rest of the card', async () => {
  const visit = await openMyJobs();

  await visit.pressButton(/^Lale Market, Moda/);

  expect(visit.app.navigationRef.getCurrentRoute()?.name).toBe('JobDetail');
});

it('shows a job as ready offline, without a form button, before its window', async () => {
  await openMyJobs({ answers: null, job: { windowStart: Date.now() + HOUR_MS } });

  expect(screen.getByText('Ready offline')).toBeOnTheScreen();
  expect(screen.queryByText('Start form')).not.toBeOnTheScreen();
});

it('shows the progress of a started form', async () => {
  await openMyJobs();

  expect(screen.getByLabelText('1 of 1')).toBeOnTheScreen();
});

it('says that a complete form still has to be submitted', async () => {
  await openMyJobs();

  expect(screen.getByText(/^Filled in, but not submitted/)).toBeOnTheScreen();
});

it('asks for a sign-in when a lost auth session holds back a form', async () => {
  const visit = await renderVisit();
  await visit.submitForm();
  await visit.pressButton('Back to My jobs');

  await act(() => signOut(visit.app.adapters.firebase.auth));

  expect(await screen.findByText(/^Sign in before .+ to send this form/)).toBeOnTheScreen();
});

it('shows the distance to the site', async () => {
  const visit = await openMyJobs();

  await visit.emitFix(850);

  expect(await screen.findByText(/^Due .+ · 850 m$/)).toBeOnTheScreen();
});

it('shows the note of a returned form', async () => {
  await openMyJobs({ assignment: { status: 'returned', reviewNote: 'The label is unreadable.' } });

  expect(screen.getByText('The label is unreadable.')).toBeOnTheScreen();
});

it('says what to do after the window has closed', async () => {
  await openMyJobs({ job: { windowEnd: Date.now() - HOUR_MS } });

  expect(screen.getByText(/Ask the agency to extend it/)).toBeOnTheScreen();
});

it('shows a queued form as waiting and not as submitted', async () => {
  const visit = await renderVisit();
  await visit.submitForm();

  await visit.pressButton('Back to My jobs');

  expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
  expect(screen.queryByText(/Submitted/)).not.toBeOnTheScreen();
});

it('shows why a job was cancelled', async () => {
  const visit = await openMyJobs();

  await visit.updateAssignment({
    status: 'cancelled',
    cancelReason: 'unassigned',
    cancelNote: 'The store is closed.',
  });

  expect(screen.getByText('The agency took this job back')).toBeOnTheScreen();
  expect(screen.getByText('The store is closed.')).toBeOnTheScreen();
});

describe('under an open form', () => {
  async function answerQuestion() {
    const visit = await openMyJobs({ answers: {} });
    await visit.pressButton(/^Continue form/);
    fireEvent.press(screen.getByRole('radio', { name: 'Yes' }));
    await visit.app.advanceTime(0);
    return visit;
  }

  it('does not render for an answer', async () => {
    await answerQuestion();

    expect(screen.getByTestId('job-card', { includeHiddenElements: true })).toHaveTextContent(
      /0 of 1/,
    );
  });

  it('shows the new progress when the form closes', async () => {
    const visit = await answerQuestion();

    await visit.pressButton('Close');

    expect(screen.getByTestId('job-card')).toHaveTextContent(/1 of 1/);
  });
});
