import { DAY_MS, HOUR_MS, MINUTE_MS } from '@orada/domain';

import { createWindow, planJob } from '../../dev/seed/demo/jobPlan';
import { ReviewPage } from '../e2e/pages/ReviewPage';
import { readPhoto, seedEarlierCopy, seedVisit } from '../support/reviews/seedVisit';
import { expect, test } from './support';

const TITLE = 'Lale Market, Moda';
const NOTE = 'The receipt is unreadable. Please photograph it again and check the amount.';
const LONG_NAME = 'Ayşegül Nurcihan Büyükkaramanlıoğlu Küçükçekmeceli Yıldırımer';

let inspector;
let phone;
let reviewPage;
let openReviewTab;

test.beforeEach(async ({ seeder, openPhone }) => {
  inspector = await seeder.addInspector();
  openReviewTab = async () => {
    phone = await openPhone(await seeder.addAdmin());
    reviewPage = new ReviewPage(phone);
    await reviewPage.open();
  };
});

function scrollToTopOf(locator) {
  return locator.evaluate((element) => element.scrollIntoView());
}

test('deciding a submission', async ({ seeder, capture, t }) => {
  await seedVisit(seeder, inspector, {
    photoOverrides: { storefrontPhoto: { takenAt: Date.now() - 9 * DAY_MS } },
  });
  await seedVisit(seeder, await seeder.addInspector({ fullName: 'Çağla Işık' }), {
    plan: planJob('coffeeShop', 'karakoy', createWindow(-3)),
  });
  await seedVisit(seeder, await seeder.addInspector({ fullName: LONG_NAME }), {
    plan: planJob('shoppingCentre', 'bakirkoy', createWindow(-1, 1)),
    job: { feeMinor: 125_000_000 },
    submission: { submittedAt: Date.now() - HOUR_MS, attemptNumber: 2 },
  });
  await openReviewTab();
  await expect(phone.getText('Çağla Işık')).toBeVisible();
  await capture('review-queue');

  await reviewPage.openSubmission(TITLE);
  await expect(phone.getText(/^Deniz Aydın · /)).toBeVisible();
  await capture('review-submission');
  await phone.getButton(t('review.evidence.details')).click();
  await capture('review-evidence');
  await phone.getButton(t('common.close')).click();

  await scrollToTopOf(phone.getText('Arrival'));
  await phone.page.getByRole('button', { name: t('review.photoBadges.old_photo') }).click();
  await capture('review-photo');
  await phone.getButton(t('common.close')).click();
  await reviewPage.getFlag('Shop front').click();
  await capture('review-flagged');

  await reviewPage.draftDecision('return', NOTE);
  await capture('review-return');
  await phone.getButton(t('common.cancel')).click();
  await phone.getButton(t('common.discardChanges.confirm')).click();
  await reviewPage.draftDecision('reject', '');
  await reviewPage.getConfirmButton('reject').click();
  await expect(phone.getText(t('common.reasonRequired'))).toBeVisible();
  await capture('review-reject');
  await phone.getButton(t('common.cancel')).click();

  await phone.setNetwork('stalled');
  await reviewPage.getDecisionButton('approve').click();
  await capture('review-approving');

  await phone.setNetwork('online');
  await expect(reviewPage.title).toHaveText(/Bakırköy/);
  await capture('review-next');
});

test('a submission with every warning and a missing photo', async ({
  seeder,
  collections,
  capture,
  t,
}) => {
  const submittedAt = Date.now() - 4 * HOUR_MS;
  const { id } = await seedVisit(seeder, await seeder.addInspector({ fullName: LONG_NAME }), {
    job: { feeMinor: 125_000_000 },
    submission: {
      submittedAt,
      receivedAt: submittedAt + 3 * HOUR_MS,
      clockOffsetMs: 14 * MINUTE_MS,
      isSiteOutdated: true,
    },
    photoOverrides: { shelfPhotos: { source: 'library', takenAt: Date.now() - 9 * DAY_MS } },
  });
  await seedEarlierCopy(seeder, await readPhoto(seeder, id, 'receiptPhoto'));
  await collections.photos.doc((await readPhoto(seeder, id, 'storefrontPhoto')).id).delete();
  await openReviewTab();
  await reviewPage.openSubmission(TITLE);
  await expect(phone.getText(/^Ayşegül .* · /)).toBeVisible();
  await capture('review-photos-pending');
  await scrollToTopOf(phone.getText(t('review.evidence.distance')));
  await capture('review-warnings');
});

test('a second attempt', async ({ seeder, collections, capture, t }) => {
  const { id, latestSubmissionId } = await seedVisit(seeder, inspector, {
    assignment: { reviewNote: NOTE },
    submission: { attemptNumber: 2 },
  });
  const submission = (await collections.submissions.doc(latestSubmissionId).get()).data();
  const answers = { ...submission.answers, amountSpent: 24.59 };
  await collections.submissions
    .doc('first')
    .set({ ...submission, id: 'first', attemptNumber: 1, answers });
  await collections.auditEntries.doc('return').set({
    id: 'return',
    action: 'submission_returned',
    actorId: 'admin',
    subjectId: id,
    inspectorId: inspector.id,
    reason: NOTE,
    details: { submissionId: 'first' },
    createdAt: submission.submittedAt,
  });
  await openReviewTab();
  await reviewPage.openSubmission(TITLE);
  await capture('review-second-attempt');
  await reviewPage.selectAttempt(1);
  await capture('review-earlier-attempt');

  await reviewPage.selectAttempt(2);
  await reviewPage.draftDecision('reject', 'The receipt is from another shop.');
  await collections.assignments.doc(id).update({ status: 'approved' });
  await expect(phone.getText(t('refusals.already_approved'))).toBeVisible();
  await capture('review-conflict');
});

test('the reviewed history', async ({ seeder, collections, capture, t }) => {
  const { id } = await seedVisit(seeder, inspector, {
    status: 'returned',
    assignment: { reviewNote: NOTE, flaggedQuestionIds: ['storefrontPhoto'] },
  });
  await openReviewTab();
  await expect(phone.getText(t('review.empty.submitted.title'))).toBeVisible();
  await capture('review-empty');
  await reviewPage.selectFilter('returned');
  await reviewPage.openSubmission(TITLE);
  await capture('review-returned');

  const cancelNote = 'The photos show the shop next door.';
  await collections.assignments
    .doc(id)
    .update({ status: 'cancelled', cancelReason: 'rejected', cancelNote });
  await expect(phone.getText(cancelNote)).toBeVisible();
  await capture('review-rejected');

  await collections.submissions.firestore.recursiveDelete(collections.submissions);
  await collections.assignments.doc(id).update({ latestSubmissionId: null });
  await expect(phone.getText(t('review.unavailable.title'))).toBeVisible();
  await capture('review-erased');

  await reviewPage.goBack();
  await reviewPage.selectFilter('rejected');
  await expect(reviewPage.cards).toContainText(inspector.fullName);
  await capture('review-history');
});

test('returning the form of a suspended inspector', async ({ seeder, capture, t }) => {
  await seedVisit(seeder, await seeder.addInspector({ status: 'suspended' }));
  await openReviewTab();
  await reviewPage.openSubmission(TITLE);
  await reviewPage.getDecisionButton('return').click();
  await expect(phone.getText(t('refusals.return_while_suspended'))).toBeVisible();
  await capture('review-return-suspended');
});

test('a queue and a submission that cannot be loaded', async ({
  seeder,
  collections,
  capture,
  t,
}) => {
  const { latestSubmissionId } = await seeder.addAssignment(inspector.id, { status: 'returned' });
  const { id } = await seeder.addAssignment(inspector.id, { status: 'submitted' });
  // The app refuses to parse these documents, which fails the queries while the phone is online.
  await collections.assignments.doc(id).update({ sites: [] });
  await collections.submissions.doc(latestSubmissionId).update({ answers: null });
  await openReviewTab();
  await expect(phone.getText(t('connection.loadFailedTitle'))).toBeVisible();
  await capture('review-queue-error');

  await phone.setNetwork('stalled');
  await reviewPage.selectFilter('returned');
  await capture('review-queue-loading');

  await phone.setNetwork('online');
  await reviewPage.cards.click();
  await expect(phone.getText(t('connection.loadFailedTitle'))).toBeVisible();
  await capture('review-error');
});

test('without a connection', async ({ seeder, capture, t }) => {
  await seedVisit(seeder, inspector);
  await seeder.addAssignment(inspector.id, { status: 'submitted', job: { title: 'Pendik' } });
  await openReviewTab();
  await reviewPage.openSubmission(TITLE);
  await phone.setNetwork('offline');
  await expect(reviewPage.getDecisionButton('approve')).toBeDisabled();
  await capture('review-offline-submission');
  await reviewPage.goBack();
  await capture('review-offline-queue');

  await reviewPage.cards.filter({ hasText: 'Pendik' }).click();
  await expect(phone.getText(t('connection.offlineTitle'))).toBeVisible();
  await capture('review-offline-uncached');
  await phone.setNetwork('stalled');
  await expect(phone.page.getByRole('progressbar', { name: t('common.loading') })).toBeVisible();
  await capture('review-loading');
});
