import { MINUTE_MS } from '@orada/domain';

import {
  acceptOffer,
  addOfferedJob,
  declineOffer,
  readJob,
  readOffer,
} from '../../../tests/support/offers/serverActions';
import { expectRefusal, server } from '../../../tests/support/server';

function setDeclineReason(offer, inspectorId = offer.inspectorId) {
  return server.call({ id: inspectorId }, 'setDeclineReason', {
    offerId: offer.id,
    reason: 'too_far',
  });
}

describe('declineOffer', () => {
  test('declines without a reason', async () => {
    const { offers } = await addOfferedJob();
    await declineOffer(offers[0]);
    expect(await readOffer(offers[0])).toMatchObject({
      status: 'declined',
      closedAt: server.clock.now(),
      declineReason: null,
    });
  });

  test('a repeat changes nothing', async () => {
    const { offers } = await addOfferedJob();
    await declineOffer(offers[0]);
    const declinedOffer = await readOffer(offers[0]);
    server.clock.advanceTime(MINUTE_MS);
    await declineOffer(offers[0]);
    expect(await readOffer(offers[0])).toEqual(declinedOffer);
  });

  test('the job needs no action while another offer is active', async () => {
    const { job, offers } = await addOfferedJob(2);
    await declineOffer(offers[0]);
    expect(await readJob(job)).toMatchObject({ actionDueAt: job.offersExpireAt });
  });

  test('the job needs action now when its last offers are declined simultaneously', async () => {
    const { job, offers } = await addOfferedJob(2);
    await Promise.all(offers.map(declineOffer));
    expect(await readJob(job)).toMatchObject({ actionDueAt: server.clock.now() });
  });

  test('a withdrawn offer is unavailable', async () => {
    const { offers } = await addOfferedJob(2);
    await acceptOffer(offers[0]);
    await expectRefusal(declineOffer(offers[1]), 'unavailable');
  });
});

describe('setDeclineReason', () => {
  test('stores the reason of a declined offer', async () => {
    const { offers } = await addOfferedJob();
    await declineOffer(offers[0]);
    await setDeclineReason(offers[0]);
    expect(await readOffer(offers[0])).toMatchObject({ declineReason: 'too_far' });
  });

  test('refuses an offer that is not declined', async () => {
    const { offers } = await addOfferedJob();
    await expectRefusal(setDeclineReason(offers[0]), 'offer_not_declined');
  });

  test("another inspector's offer is not found", async () => {
    const { offers } = await addOfferedJob(2);
    await declineOffer(offers[0]);
    await expectRefusal(setDeclineReason(offers[0], offers[1].inspectorId), 'not_found');
  });
});
