import type { Collections } from '../../functions/src/core/collections';
import {
  completeStoreVisit,
  fillRemainingAnswers,
  JOB_TITLE,
  seedStoreVisit,
  SHELVES_LABEL,
  startStoreVisit,
  waitUntilReadyOffline,
} from '../support/visit/storeVisit';
import { FormPage } from './pages/FormPage';
import { MyJobsPage } from './pages/MyJobsPage';
import { SignInPage } from './pages/SignInPage';
import { SubmitCheckPage } from './pages/SubmitCheckPage';
import { expect, test, waitForSignInCode } from './support';

const EXPECTED_ANSWERS = {
  greeted: true,
  note: 'Raf boş',
  shelves: [expect.any(String), expect.any(String)],
};

async function fetchSubmissions(collections: Collections) {
  return (await collections.submissions.get()).docs.map((document) => document.data());
}

test('a form filled in offline survives a kill and is sent when the connection returns', async ({
  seeder,
  collections,
  openPhone,
}) => {
  const { inspector } = await seedStoreVisit(seeder);
  const phone = await openPhone(inspector);
  const form = new FormPage(phone);
  const submitCheck = new SubmitCheckPage(phone);
  await startStoreVisit(phone);
  await phone.setNetwork('offline');
  await fillRemainingAnswers(phone);

  await phone.restart();

  await new MyJobsPage(phone).openForm(JOB_TITLE);
  await expect(form.getThumbnails(SHELVES_LABEL)).toHaveCount(2);
  await form.finishForm();
  await submitCheck.submitForm();
  await expect(phone.getText('Form waiting to send')).toBeVisible();
  await phone.setNetwork('online');
  await submitCheck.waitUntilSent();
  await expect(phone.getText('2 of 2 photos sent')).toBeVisible();
  expect(await fetchSubmissions(collections)).toMatchObject([{ answers: EXPECTED_ANSWERS }]);
});

test('a form submitted offline is sent with its proof after a kill, away from the site', async ({
  seeder,
  collections,
  openPhone,
}) => {
  const { inspector } = await seedStoreVisit(seeder);
  const phone = await openPhone(inspector);
  const myJobs = new MyJobsPage(phone);
  await completeStoreVisit(phone);
  await phone.setNetwork('offline');
  await new SubmitCheckPage(phone).submitForm();

  await phone.restart();

  await expect(myJobs.getGroupHeading('queued')).toBeVisible();
  await phone.updateSettings({ position: 'too_far', network: 'online' });
  await expect(myJobs.getGroupHeading('submitted')).toBeVisible();
  expect(await fetchSubmissions(collections)).toMatchObject([{ distanceM: expect.closeTo(80) }]);
});

test('after a cold start on a stalled connection, a form can be filled in and queued', async ({
  seeder,
  openPhone,
}) => {
  const { inspector } = await seedStoreVisit(seeder);
  const phone = await openPhone(inspector);
  await new MyJobsPage(phone).open();
  await waitUntilReadyOffline(phone);
  await phone.setNetwork('stalled');

  await phone.restart();

  await waitUntilReadyOffline(phone);
  await completeStoreVisit(phone);
  await new SubmitCheckPage(phone).submitForm();
  await expect(phone.getText('You can leave the site')).toBeVisible();
});

test('answers from before a lost auth session are submitted with the later ones', async ({
  seeder,
  collections,
  openPhone,
}) => {
  const { inspector } = await seedStoreVisit(seeder);
  const phone = await openPhone(inspector);
  const signIn = new SignInPage(phone);
  const submitCheck = new SubmitCheckPage(phone);
  await startStoreVisit(phone);

  await phone.loseAuthSession();

  await phone.getButton('Sign in').click();
  await signIn.sendCodeButton.click();
  await signIn.codeField.fill(await waitForSignInCode(inspector.email));
  await new MyJobsPage(phone).openForm(JOB_TITLE);
  await fillRemainingAnswers(phone);
  await new FormPage(phone).finishForm();
  await submitCheck.submitForm();
  await submitCheck.waitUntilSent();
  expect(await fetchSubmissions(collections)).toMatchObject([{ answers: EXPECTED_ANSWERS }]);
});

test('a form is submitted while uploads fail, and its photos follow', async ({
  seeder,
  openPhone,
  setMediaStoreMode,
}) => {
  const { inspector } = await seedStoreVisit(seeder);
  const phone = await openPhone(inspector);
  const submitCheck = new SubmitCheckPage(phone);
  await setMediaStoreMode('fail');
  await completeStoreVisit(phone);

  await submitCheck.submitForm();

  await submitCheck.waitUntilSent();
  await expect(phone.getText('0 of 2 photos sent')).toBeVisible();
  await setMediaStoreMode('normal');
  await phone.setNetwork('offline');
  await phone.setNetwork('online');
  await expect(phone.getText('2 of 2 photos sent')).toBeVisible();
});
