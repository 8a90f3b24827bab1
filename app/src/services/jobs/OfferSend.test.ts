import { SEND_OFFERS_JOB_COUNT } from '@orada/domain';

import { OfferSend } from './OfferSend';

const JOB_IDS = Array.from({ length: SEND_OFFERS_JOB_COUNT + 1 }, (_, index) => `job-${index}`);

async function confirmJobs(_name: string, { jobIds }: { jobIds: string[] }) {
  return {
    results: jobIds.map((jobId) => ({ jobId, outcome: 'sent', offerCount: 1, skippedCount: 0 })),
  };
}

function createOfferSend() {
  const call = jest.fn(confirmJobs);
  return {
    call,
    offerSend: new OfferSend({ call }, 'send-1', JOB_IDS),
    getInputs: () => call.mock.calls.map(([, input]) => input),
  };
}

test('jobs are sent in bounded batches that share the send id', async () => {
  const { offerSend, getInputs } = createOfferSend();
  await offerSend.sendRemainingJobs();
  expect(getInputs()).toEqual([
    { sendId: 'send-1', jobIds: JOB_IDS.slice(0, -1) },
    { sendId: 'send-1', jobIds: JOB_IDS.slice(-1) },
  ]);
});

test('the jobs that a call did not finish are sent again', async () => {
  const { offerSend, call, getInputs } = createOfferSend();
  call.mockImplementationOnce((name) => confirmJobs(name, { jobIds: JOB_IDS.slice(0, 3) }));
  await offerSend.sendRemainingJobs();
  expect(getInputs()[1].jobIds).toEqual(JOB_IDS.slice(3));
});

test('a resumed send continues at the failed batch', async () => {
  const { offerSend, call, getInputs } = createOfferSend();
  call.mockImplementationOnce(confirmJobs).mockRejectedValueOnce(new Error('unreachable'));
  await expect(offerSend.sendRemainingJobs()).rejects.toThrow();

  await offerSend.sendRemainingJobs();

  expect(getInputs().slice(2)).toEqual([{ sendId: 'send-1', jobIds: JOB_IDS.slice(-1) }]);
});

test('an aborted send starts no further batch', async () => {
  const { offerSend, call } = createOfferSend();
  const controller = new AbortController();
  const completion = offerSend.sendRemainingJobs(controller.signal);
  controller.abort();
  await completion;
  expect(call).toHaveBeenCalledTimes(1);
});
