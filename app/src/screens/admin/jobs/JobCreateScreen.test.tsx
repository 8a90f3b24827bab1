import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildAdmin, buildJob } from '../../../../../dev/seed/builders';
import type { TestApp } from '../../../../../tests/support/phone/launchApp';
import { renderApp } from '../../../../../tests/support/phone/renderApp';

/** Opens the form as a duplicate, so that every field starts valid. */
async function openFilledForm(runningApp?: TestApp) {
  const job = buildJob({ id: 'job-1' });
  const app = runningApp ?? (await renderApp({ user: buildAdmin() }));
  const { queryClient } = app.userServices.queryCache;
  queryClient.setQueryData(['jobs', 'snapshot', job.id], job);
  queryClient.setQueryData(['templates', 'entry', job.templateId], {
    id: job.templateId,
    latestVersion: 1,
    form: job.form,
  });
  await act(async () => app.navigationRef.navigate('JobCreate', { sourceJobId: job.id }));
  await screen.findByLabelText('Title');
  return app;
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

async function goToLastStep() {
  pressButton('Next: Site');
  await screen.findByText('Where is the site?');
  pressButton('Next: Dates and fee');
  await screen.findByLabelText('Fee');
}

async function openLastStep(runningApp?: TestApp) {
  const app = await openFilledForm(runningApp);
  await goToLastStep();
  return app;
}

async function sendWithoutResponse() {
  pressButton('Send offers');
  await screen.findByText(/Orada could not be reached/);
}

test('an invalid field keeps the form on its step', async () => {
  await openFilledForm();
  fireEvent.changeText(screen.getByLabelText('Title'), '');
  pressButton('Next: Site');

  expect(await screen.findByText('Enter a title, such as the branch’s name.')).toBeOnTheScreen();
});

test('a back action returns to the previous step with its input', async () => {
  const app = await openFilledForm();
  fireEvent.changeText(screen.getByLabelText('Title'), 'Pendik');
  pressButton('Next: Site');
  await screen.findByText('Where is the site?');

  await act(async () => app.navigationRef.goBack());

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Pendik');
});

test('leaving asks before discarding the input of a later step', async () => {
  const app = await openFilledForm();
  pressButton('Next: Site');
  fireEvent.changeText(await screen.findByLabelText('Address'), 'Bağdat Cd. 1');
  await act(async () => app.navigationRef.goBack());

  await act(async () => app.navigationRef.goBack());

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

describe('the draft of a new job', () => {
  async function openEmptyForm(app: TestApp) {
    await act(async () => app.navigationRef.navigate('JobCreate'));
    return screen.findByLabelText('Title');
  }

  async function typeTitle(app: TestApp) {
    const titleField = await openEmptyForm(app);
    await act(async () => fireEvent.changeText(titleField, 'Pendik'));
  }

  test('survives a kill', async () => {
    const app = await renderApp({ user: buildAdmin() });
    await typeTitle(app);

    expect(await openEmptyForm(await app.restart())).toHaveDisplayValue('Pendik');
  });

  test('is gone once it is discarded', async () => {
    const app = await renderApp({ user: buildAdmin() });
    await typeTitle(app);
    await act(async () => app.navigationRef.goBack());
    await act(async () => pressButton('Discard'));

    expect(await openEmptyForm(await app.restart())).toHaveDisplayValue('');
  });

  test('is gone once the job is created', async () => {
    const app = await openLastStep();
    app.adapters.backend.handleCalls('createJob', () => ({ isReplay: false }));
    app.adapters.backend.stallCalls('sendOffers');
    await act(async () => fireEvent.changeText(screen.getByLabelText('Fee'), '900'));
    pressButton('Send offers');
    await waitFor(() => expect(app.navigationRef.getCurrentRoute()?.name).toBe('AdminJobDetail'));

    expect((await app.adapters.storage.getAllKeys()).join()).not.toContain('jobDrafts');
  });

  test('survives a failed read', async () => {
    const app = await renderApp({ user: buildAdmin() });
    await typeTitle(app);
    const nextApp = await app.restart();
    const getItem = jest.spyOn(nextApp.adapters.storage, 'getItem');
    getItem.mockRejectedValue(new Error('database is locked'));
    await act(async () => nextApp.navigationRef.navigate('JobCreate'));
    await screen.findByText('Your data could not be opened', {}, { timeout: 5_000 });

    getItem.mockRestore();
    pressButton('Retry');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Pendik');
  });

  test('keeps the id of a request whose response was lost', async () => {
    const app = await openLastStep();
    const { backend } = app.adapters;
    await act(async () => fireEvent.changeText(screen.getByLabelText('Fee'), '900'));
    await sendWithoutResponse();

    await openLastStep(await app.restart());
    await sendWithoutResponse();

    const [firstInput, secondInput] = backend.getInputs('createJob');
    expect(secondInput.jobId).toBe(firstInput.jobId);
  });

  test('takes a new id when another job is typed over it', async () => {
    const app = await openLastStep();
    await act(async () => fireEvent.changeText(screen.getByLabelText('Fee'), '900'));
    await sendWithoutResponse();

    await openFilledForm(await app.restart());
    await act(async () => fireEvent.changeText(screen.getByLabelText('Title'), 'Pendik'));
    await goToLastStep();
    await sendWithoutResponse();

    const [firstInput, secondInput] = app.adapters.backend.getInputs('createJob');
    expect(secondInput.jobId).not.toBe(firstInput.jobId);
  });

  test('warns when it cannot be saved', async () => {
    const app = await renderApp({ user: buildAdmin() });
    app.adapters.storage.capacityBytes = 0;
    await typeTitle(app);

    expect(await screen.findByText(/^This phone could not save/)).toBeOnTheScreen();
  });
});

test('a retry after a lost response saves later edits to the same job', async () => {
  const { backend } = (await openLastStep()).adapters;
  await sendWithoutResponse();
  backend.handleCalls('createJob', () => ({ isReplay: true }));
  backend.stallCalls('updateJob');

  fireEvent.changeText(screen.getByLabelText('Fee'), '1.250');
  pressButton('Send offers');

  const [{ jobId }] = backend.getInputs('createJob');
  await waitFor(() =>
    expect(backend.getInputs('updateJob')).toMatchObject([{ jobId, job: { feeMinor: 125_000 } }]),
  );
});

test('a job can be saved without sending offers', async () => {
  const app = await openLastStep();
  app.adapters.backend.handleCalls('createJob', () => ({ isReplay: false }));
  fireEvent.press(screen.getByRole('switch', { name: 'Send offers right away' }));
  pressButton('Save job');

  await waitFor(() => expect(app.navigationRef.getCurrentRoute()?.name).toBe('AdminJobDetail'));
  expect(app.adapters.backend.getInputs('sendOffers')).toEqual([]);
});

test('offline, sending is disabled with the reason', async () => {
  const app = await openLastStep();
  await act(async () => app.adapters.network.setOnline(false));

  expect(screen.getByRole('button', { name: 'Send offers' })).toBeDisabled();
  expect(screen.getByText('You need a connection for this.')).toBeOnTheScreen();
});
