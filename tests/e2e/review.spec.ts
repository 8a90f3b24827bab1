import { HOUR_MS } from '@orada/domain';

import { readPhoto, seedEarlierCopy, seedVisit } from '../support/reviews/seedVisit';
import { EarningsPage } from './pages/EarningsPage';
import { FormPage } from './pages/FormPage';
import { MyJobsPage } from './pages/MyJobsPage';
import { ReviewPage } from './pages/ReviewPage';
import { SubmitCheckPage } from './pages/SubmitCheckPage';
import { expect, test } from './support';

const TITLE = 'Lale Market, Moda';
const QUESTION = 'Were you greeted?';
const NOTE = 'The manager says nobody was at the door.';

let inspector;
let addSubmission;
let openReviewTab;

test.beforeEach(async ({ seeder, openPhone }) => {
  inspector = await seeder.addInspector();
  addSubmission = (title, { ageMs = HOUR_MS, ...options } = {}) =>
    seeder.addAssignment(inspector.id, {
      status: 'submitted',
      job: { title },
      submission: { submittedAt: Date.now() - ageMs },
      ...options,
    });
  openReviewTab = async () => {
    const phone = await openPhone(await seeder.addAdmin());
    const reviewPage = new ReviewPage(phone);
    await reviewPage.open();
    return { phone, reviewPage };
  };
});

async function openSubmission(title = TITLE) {
  const admin = await openReviewTab();
  await admin.reviewPage.openSubmission(title);
  return admin;
}

test('a new submission joins the queue and its count without a restart', async () => {
  await addSubmission('Pendik');
  const { phone, reviewPage } = await openReviewTab();
  await expect(reviewPage.cards).toHaveCount(1);
  await addSubmission('Moda', { ageMs: 0 });
  await expect(reviewPage.cards).toHaveText([/Pendik/, /Moda/]);
  await expect(phone.getTab('review')).toHaveAccessibleName('Review, 2 waiting');
});

test('Approve moves on to the next submission, and after the last to the empty queue', async () => {
  await addSubmission('Moda');
  await addSubmission('Pendik', { ageMs: 2 * HOUR_MS });
  const { phone, reviewPage } = await openSubmission('Pendik');
  await reviewPage.approveSubmission();
  await expect(reviewPage.title).toHaveText('Moda');
  await reviewPage.approveSubmission();
  await expect(phone.getText('Nothing to review')).toBeVisible();
});

test('Approve is enabled when the last photo arrives', async ({ seeder, collections }) => {
  const { id } = await seedVisit(seeder, inspector);
  const photo = await readPhoto(seeder, id, 'receiptPhoto');
  await collections.photos.doc(photo.id).delete();
  const { phone, reviewPage } = await openSubmission();
  await expect(phone.getText(/^3 of 4 photos have arrived/)).toBeVisible();
  await expect(reviewPage.getDecisionButton('approve')).toBeDisabled();

  await collections.photos.doc(photo.id).set(photo);
  await expect(reviewPage.getDecisionButton('approve')).toBeEnabled();
});

test('the reviewer is warned of a photo that another job already has', async ({ seeder }) => {
  const { id } = await seedVisit(seeder, inspector);
  await seedEarlierCopy(seeder, await readPhoto(seeder, id, 'storefrontPhoto'));
  const { phone } = await openSubmission();
  await expect(phone.getText('1 photo was already used for another job.')).toBeVisible();
  await expect(phone.getButton('Photo 1, Used for another job')).toBeVisible();
});

test('the second of two administrators sees the outcome', async () => {
  await addSubmission(TITLE);
  const first = await openSubmission();
  const second = await openSubmission();
  await second.reviewPage.draftDecision('return', NOTE);
  await first.reviewPage.approveSubmission();
  await expect(second.phone.getText('This form has already been approved.')).toBeVisible();
  await expect(second.reviewPage.getConfirmButton('return')).toBeDisabled();
});

test('a returned assignment can be rejected', async () => {
  await addSubmission(TITLE, { status: 'returned' });
  const { phone, reviewPage } = await openReviewTab();
  await reviewPage.selectFilter('returned');
  await reviewPage.openSubmission(TITLE);
  await reviewPage.rejectSubmission('No correction arrived.');
  await reviewPage.selectFilter('rejected');
  await reviewPage.openSubmission(TITLE);
  await expect(phone.getText('No correction arrived.')).toBeVisible();
});

test('after a return, the inspector sees the note, edits and resubmits on site', async ({
  openPhone,
}) => {
  await addSubmission(TITLE);
  const phone = await openPhone(inspector, { position: 'too_far' });
  const myJobsPage = new MyJobsPage(phone);
  const formPage = new FormPage(phone);
  const submitCheckPage = new SubmitCheckPage(phone);
  await myJobsPage.open();
  const admin = await openSubmission();
  await admin.reviewPage.returnSubmission(NOTE, [QUESTION]);

  await expect(myJobsPage.getCard(TITLE)).toContainText(NOTE);
  await myJobsPage.openForm(TITLE);
  await formPage.answerYesNo(QUESTION, false);
  await formPage.finishForm();
  await expect(submitCheckPage.getHeadline('too_far')).toBeVisible();
  await expect(submitCheckPage.submitButton).toBeDisabled();
  await phone.setPosition('on_site');
  await submitCheckPage.submitForm();
  await submitCheckPage.waitUntilSent();

  await admin.reviewPage.openSubmission(TITLE);
  await expect(admin.phone.getText('No')).toBeVisible();
  await admin.reviewPage.selectAttempt(1);
  await expect(admin.phone.getText('Yes')).toBeVisible();
  await expect(admin.phone.getText(NOTE)).toBeVisible();
});

test('a question flagged among the answers is part of the return', async ({ collections }) => {
  const { id } = await addSubmission(TITLE);
  const { reviewPage } = await openSubmission();
  await reviewPage.getFlag(QUESTION).click();
  await reviewPage.returnSubmission(NOTE);
  const assignment = (await collections.assignments.doc(id).get()).data();
  expect(assignment.flaggedQuestionIds).toEqual(['greeted']);
});

test('offline edits of a returned form remain after reconnecting', async ({
  openPhone,
  collections,
}) => {
  const { id } = await addSubmission(TITLE, { status: 'returned' });
  const phone = await openPhone(inspector);
  const myJobsPage = new MyJobsPage(phone);
  const formPage = new FormPage(phone);
  const selectedAnswer = formPage.getQuestion(QUESTION).getByRole('radio', { checked: true });
  await myJobsPage.open();
  await myJobsPage.openForm(TITLE);
  await expect(selectedAnswer).toHaveText('Yes');
  await phone.setNetwork('offline');
  await formPage.answerYesNo(QUESTION, false);

  // The new note shows when the phone has received the server's state again.
  await collections.assignments.doc(id).update({ reviewNote: NOTE, updatedAt: Date.now() });
  await phone.setNetwork('online');
  await expect(phone.getText(NOTE)).toBeVisible();
  await expect(selectedAnswer).toHaveText('No');
});

test('the inspector’s earnings follow an approval without a restart', async ({ openPhone }) => {
  await addSubmission(TITLE);
  const earningsPage = new EarningsPage(await openPhone(inspector));
  await earningsPage.open();
  await expect(earningsPage.getTotal('pending')).toContainText('₺650');

  await (await openSubmission()).reviewPage.approveSubmission();

  await expect(earningsPage.getTotal('approved')).toContainText('₺650');
  await expect(earningsPage.getTotal('pending')).toContainText('₺0');
});
