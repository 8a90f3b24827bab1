import { calculateDestination, DAY_MS, HOUR_MS } from '@orada/domain';

import { MODA } from '../../dev/seed/builders';
import { storeVisitForm } from '../../dev/seed/demo/forms/storeVisitForm';
import { createWindow } from '../../dev/seed/demo/jobPlan';
import { SITES } from '../../dev/seed/demo/sites';
import { seedOffer } from '../support/offers/seedOffer';
import { AdminJobsPage } from './pages/AdminJobsPage';
import { FormPage } from './pages/FormPage';
import { MyJobsPage } from './pages/MyJobsPage';
import { OffersPage } from './pages/OffersPage';
import { expect, test } from './support';

/** Adds what Job create needs, and returns the names by which it is chosen there. */
async function addCompanyAndTemplate(seeder) {
  const [company, template] = [await seeder.addCompany(), await seeder.addTemplate()];
  return { companyName: company.name, templateName: template.name };
}

test('a technical inspector is offered only the technical job', async ({ seeder, openPhone }) => {
  const inspector = await seeder.addInspector({
    types: ['technical'],
    radiusKm: 20,
    homeLat: MODA.lat,
    homeLng: MODA.lng,
  });
  const names = await addCompanyAndTemplate(seeder);
  const offersPage = new OffersPage(await openPhone(inspector, { position: 'denied' }));
  const jobsPage = new AdminJobsPage(await openPhone(await seeder.addAdmin()));

  await jobsPage.createAndSendJob({
    ...names,
    title: 'Store visit',
    type: 'mystery',
    coordinates: calculateDestination(MODA, 5_000, 90),
  });
  await jobsPage.expectSentOfferCount(0);
  await jobsPage.goBack();
  await jobsPage.createAndSendJob({
    ...names,
    title: 'Lift check',
    type: 'technical',
    coordinates: calculateDestination(MODA, 10_000, 90),
  });
  await jobsPage.expectSentOfferCount(1);

  await expect(offersPage.cards).toHaveText([/Technical inspection.*10\skm/]);
});

test('the first accept wins and the second inspector loses the offer', async ({
  seeder,
  openPhone,
}) => {
  const names = await addCompanyAndTemplate(seeder);
  const winnerPhone = await openPhone(await seeder.addInspector());
  const loserOffers = new OffersPage(await openPhone(await seeder.addInspector()));
  const jobsPage = new AdminJobsPage(await openPhone(await seeder.addAdmin()));
  const { address } = SITES.moda;
  await jobsPage.createAndSendJob({ ...names, title: 'Moda branch', address, coordinates: MODA });
  await loserOffers.openOffer(address);

  await new OffersPage(winnerPhone).acceptOffer(address);

  const myJobsPage = new MyJobsPage(winnerPhone);
  await expect(myJobsPage.getGroupHeading('assigned')).toBeVisible();
  await expect(myJobsPage.getCard('Moda branch')).toBeVisible();
  await expect(loserOffers.unavailableMessage).toBeVisible();
  await loserOffers.goBack();
  await expect(loserOffers.lostOffers).toContainText(['This job is no longer available']);
  await expect(loserOffers.cards).toHaveCount(0);
});

test.describe('with one offer', () => {
  let inspector, job, phone, offersPage, readOffers;

  test.beforeEach(async ({ seeder, collections, openPhone }) => {
    inspector = await seeder.addInspector();
    job = await seedOffer(seeder, inspector.id, { job: createWindow(-1, 2) });
    phone = await openPhone(inspector);
    offersPage = new OffersPage(phone);
    readOffers = async () => (await collections.offers.get()).docs.map((offer) => offer.data());
    await expect(offersPage.cards).toHaveCount(1);
  });

  test('a decline without a reason removes the offer', async ({ t }) => {
    await offersPage.declineOffer(job.address);
    await phone.getButton(t('common.close')).click();

    await expect(offersPage.emptyMessage).toHaveText(
      'No offers right now; keep your location current.',
    );
    expect(await readOffers()).toMatchObject([{ status: 'declined', declineReason: null }]);
  });

  test('a reason can be given after the decline', async () => {
    await offersPage.declineOffer(job.address);
    await offersPage.getReasonButton('fee_too_low').click();

    await expect(offersPage.declinePrompt).toBeHidden();
    expect(await readOffers()).toMatchObject([{ declineReason: 'fee_too_low' }]);
  });

  test('the form of an accepted job opens offline after a restart', async () => {
    const myJobsPage = new MyJobsPage(phone);
    await offersPage.acceptOffer(job.address);
    await phone.setNetwork('offline');
    await expect(myJobsPage.getCard(job.title)).toBeVisible();
    await phone.restart();

    await myJobsPage.open();
    await myJobsPage.openForm(job.title);
    const { label } = storeVisitForm.template.sections[0].questions[0];
    await expect(new FormPage(phone).getQuestion(label)).toBeVisible();
  });

  test('a winner whose response is lost is told that the job is theirs', async ({ t }) => {
    await phone.page.route('**/acceptOffer', async (route) =>
      route.fulfill({ response: await route.fetch(), status: 503, body: '' }),
    );
    await offersPage.openOffer(job.address);
    await offersPage.acceptButton.click();

    await phone.getButton(t('offers.openMyJobs')).click();
    await expect(new MyJobsPage(phone).getCard(job.title)).toBeVisible();
  });

  test('a new nearest offer appears at the top without a refresh', async ({ seeder }) => {
    const { homeLat: lat, homeLng: lng } = inspector;
    await phone.setPosition('denied');
    for (const site of ['goztepe', 'suadiye', 'maltepe', 'kartal', 'pendik']) {
      await seedOffer(seeder, inspector.id, { site });
    }
    await phone.restart();
    await expect(offersPage.getFilter('all')).toContainText('6');
    await expect(offersPage.getCard(SITES.goztepe.address)).toBeVisible();

    await seedOffer(seeder, inspector.id, { job: { address: 'Yasa Cd. 3', lat, lng } });
    await expect(offersPage.getCard('Yasa Cd. 3')).toBeInViewport({ ratio: 1 });
  });

  test('a device clock that is two days ahead does not hide the offer', async () => {
    await phone.page.clock.setSystemTime(Date.now() + 2 * DAY_MS);
    await phone.restart();
    await expect(offersPage.cards).toContainText(['21 h left']);
  });

  test('a device clock that is behind does not revive an expired offer', async ({ seeder }) => {
    const expiredOffer = { expiresAt: Date.now() - HOUR_MS };
    await seedOffer(seeder, inspector.id, { site: 'goztepe', offer: expiredOffer });
    await seedOffer(seeder, inspector.id, { site: 'suadiye' });
    await phone.page.clock.setSystemTime(Date.now() - DAY_MS);
    await phone.restart();
    await expect(offersPage.cards).toHaveText([/21\sh left/, /21\sh left/]);
  });
});

test('updating the location from the empty list brings the open jobs there', async ({
  seeder,
  openPhone,
}) => {
  const job = await seedOffer(seeder, 'another-inspector', { site: 'alsancak' });
  const phone = await openPhone(await seeder.addInspector(), { position: SITES.alsancak });
  const offersPage = new OffersPage(phone);
  await expect(offersPage.emptyMessage).toBeVisible();

  await offersPage.updateLocationButton.click();
  await expect(offersPage.getCard(job.address)).toBeVisible();
});
