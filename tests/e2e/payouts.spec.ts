import { getDayStart, PAYOUT_BATCH_SIZE, toTurkiyeDate } from '@orada/domain';

import { createFormatters } from '../../app/src/i18n/formatters';
import { EarningsPage } from './pages/EarningsPage';
import { PayoutsPage } from './pages/PayoutsPage';
import { expect, test } from './support';

let phone;
let payoutsPage;
let inspector;
let assignment;

function addApprovedJob(seeder, title, feeMinor) {
  return seeder.addAssignment(inspector.id, { status: 'approved', job: { title, feeMinor } });
}

async function listPaidTitles(collections) {
  const { docs } = await collections.earnings.where('status', '==', 'paid').get();
  return docs.map((document) => document.data().jobTitle).sort();
}

test.beforeEach(async ({ seeder, openPhone }) => {
  inspector = await seeder.addInspector({ fullName: 'Işıl Çağrı' });
  assignment = await addApprovedJob(seeder, 'Moda', 60_000);
  await addApprovedJob(seeder, 'Pendik', 65_050);
  phone = await openPhone(await seeder.addAdmin());
  payoutsPage = new PayoutsPage(phone);
});

test.describe('with two approved jobs', () => {
  test.beforeEach(() => payoutsPage.open());

  test('an export shares a file with one row per inspector', async () => {
    await payoutsPage.getRow('Işıl Çağrı').click();
    const { content } = await payoutsPage.exportSelection();
    expect(content).toContain('Işıl Çağrı;TR330006100519786457841326;1250,50;ORADA-');
  });

  test('one job of an inspector can be paid alone', async ({ collections }) => {
    await payoutsPage.showJobs('Işıl Çağrı');
    await payoutsPage.getRow('Pendik').click();
    await payoutsPage.markSelectionPaid();
    expect(await listPaidTitles(collections)).toEqual(['Pendik']);
  });

  test('an earning approved between the export and Mark paid stays unpaid', async ({
    seeder,
    collections,
  }) => {
    await payoutsPage.selectAll();
    await payoutsPage.exportSelection();
    await addApprovedJob(seeder, 'Maltepe', 90_000);
    await payoutsPage.selectAll();
    await payoutsPage.markSelectionPaid();
    expect(await listPaidTitles(collections)).toEqual(['Moda', 'Pendik']);
  });

  test('the inspector sees a payment and its date without a restart', async ({
    openPhone,
    collections,
  }) => {
    const earningsPage = new EarningsPage(await openPhone(inspector));
    await earningsPage.open();
    await expect(earningsPage.getTotal('approved')).toHaveText('₺1,250.50');
    const startDate = toTurkiyeDate(Date.now());

    await payoutsPage.selectAll();
    await payoutsPage.markSelectionPaid();

    // Midnight can pass during the test, so today is either of two dates.
    const { paidAt } = (await collections.earnings.doc(assignment.id).get()).data();
    expect([startDate, toTurkiyeDate(Date.now())]).toContain(paidAt);
    const paidTime = getDayStart(paidAt);
    const dateText = createFormatters('en', { now: () => paidTime }).formatShortDate(paidTime);
    await expect(earningsPage.getRow('Moda')).toContainText(`Paid ${dateText}`);
    await expect(earningsPage.getTotal('paid')).toHaveText('₺1,250.50');
    await expect(earningsPage.getTotal('approved')).toHaveText('₺0');
  });

  test('an undone export returns its earnings to the list to pay', async () => {
    await payoutsPage.selectAll();
    await payoutsPage.exportSelection();
    await payoutsPage.undoWithReason('undoExport', 'The bank refused the file.');
    await expect(phone.page.getByRole('radio', { name: 'To pay 2' })).toBeChecked();
  });

  test('an undone payment is listed to pay again', async () => {
    await payoutsPage.selectAll();
    await payoutsPage.markSelectionPaid();
    await payoutsPage.selectFilter('paid');
    await payoutsPage.getRow('Pendik').click();
    await payoutsPage.undoWithReason('undoPayment', 'The bank returned it.');
    await payoutsPage.selectFilter('unexported');
    await expect(payoutsPage.getRow('Işıl Çağrı')).toContainText('₺650.50');
  });
});

test.describe('with a second inspector, whose IBAN has changed', () => {
  test.beforeEach(async ({ seeder }) => {
    // The id sorts after any UUID, and the name before that of the first inspector.
    await seeder.addInspector({ id: 'z', fullName: 'Çağla Şahin', ibanChangedAt: Date.now() });
    await seeder.addAssignment('z', { status: 'approved', job: { title: 'Maltepe' } });
    await payoutsPage.open();
  });

  test('the inspectors are listed by name', async () => {
    await expect(payoutsPage.rows).toHaveText([/^Çağla Şahin/, /^Işıl Çağrı/]);
  });

  test('Select all covers only the inspector who was searched for', async ({ collections }) => {
    await payoutsPage.findInspector('Işıl Çağrı');
    await payoutsPage.selectAll();
    await payoutsPage.markSelectionPaid();
    expect(await listPaidTitles(collections)).toEqual(['Moda', 'Pendik']);
  });

  test('the changed IBAN can be left out of a payment', async ({ collections, t }) => {
    await payoutsPage.selectAll();
    await payoutsPage.openSheet('markPaid');
    await phone.getButton(t('payouts.ibanCheck.deselect')).click();
    await payoutsPage.confirmPayment();
    await expect(phone.getText(t('payouts.markPaid.done'))).toBeVisible();
    expect(await listPaidTitles(collections)).toEqual(['Moda', 'Pendik']);
  });
});

test.describe('with more earnings than one batch', () => {
  test.beforeEach(async ({ collections: { earnings } }) => {
    const earning = (await earnings.doc(assignment.id).get()).data();
    const batch = earnings.firestore.batch();
    for (let index = 0; index < PAYOUT_BATCH_SIZE; index++) {
      batch.set(earnings.doc(`copy-${index}`), { ...earning, id: `copy-${index}` });
    }
    await batch.commit();
    await payoutsPage.open();
  });

  test('the total of an inspector includes the earnings beyond the first page', async () => {
    await expect(payoutsPage.getRow('Işıl Çağrı')).toContainText('₺91,250.50');
  });

  test('a payment shows its progress after each batch', async () => {
    await phone.page.route('**/markEarningsPaid', async (route) => {
      const isFirstBatch = route.request().postDataJSON().data.batchId.endsWith('_0');
      if (isFirstBatch) await route.continue();
    });
    await payoutsPage.selectAll();
    await payoutsPage.openSheet('markPaid');
    await payoutsPage.confirmPayment();
    await expect(phone.getText('150 of 152')).toBeVisible();
  });

  test('a payment whose response is lost can be repeated to the end', async ({ collections }) => {
    phone.console.allowMessages(/markEarningsPaid/);
    await phone.page.route(
      '**/markEarningsPaid',
      async (route) => {
        await route.fetch();
        await route.abort();
      },
      { times: 1 },
    );
    await payoutsPage.selectAll();
    await payoutsPage.openSheet('markPaid');
    await payoutsPage.confirmPayment();
    await expect(phone.getText(phone.t('errors.unreachable'))).toBeVisible();

    await payoutsPage.confirmPayment();

    await expect(phone.getText(phone.t('payouts.markPaid.done'))).toBeVisible();
    expect(await listPaidTitles(collections)).toHaveLength(PAYOUT_BATCH_SIZE + 2);
  });
});
