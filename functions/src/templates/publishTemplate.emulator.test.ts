import { type Admin, type Question, toTurkiyeDate } from '@orada/domain';

import { buildQuestion } from '../../../dev/seed/builders';
import { seedJobInput } from '../../../tests/support/jobs/seedJobInput';
import { acceptOffer, sendJob } from '../../../tests/support/offers/serverActions';
import { expectRefusal, server } from '../../../tests/support/server';
import { buildForm } from '../../../tests/support/server/fieldworkCalls';

const TEMPLATE_ID = 'audit';
const GREETED = buildQuestion({ id: 'greeted', type: 'yes_no' });
const NOTE = buildQuestion({ id: 'note', type: 'text' });
const SCORE = buildQuestion({ id: 'score', type: 'rating' });

let admin: Admin;

beforeEach(async () => {
  admin = await server.seeder.addAdmin();
});

function buildInput(baseVersion: number, questions: Question[]) {
  const content = { name: 'Audit', sections: [{ title: 'Service', questions }] };
  return { templateId: TEMPLATE_ID, baseVersion, content };
}

function publishTemplate(baseVersion: number, ...questions: Question[]) {
  return server.call(admin, 'publishTemplate', buildInput(baseVersion, questions));
}

test('a new template becomes version 1', async () => {
  await publishTemplate(0, GREETED);
  expect(await server.readDocument('templateVersions', 'audit_1')).toMatchObject({
    version: 1,
    sections: [{ questions: [GREETED] }],
  });
});

test('the entry describes the latest version', async () => {
  await publishTemplate(0, GREETED);
  await publishTemplate(1, GREETED, NOTE);
  expect(await server.readCollection('templates')).toMatchObject([
    { id: TEMPLATE_ID, latestVersion: 2, form: { questionCount: 2 } },
  ]);
});

test('a new version leaves the earlier one unchanged', async () => {
  const firstVersion = await publishTemplate(0, GREETED);
  await publishTemplate(1, NOTE);
  expect(await server.readDocument('templateVersions', 'audit_1')).toEqual(firstVersion);
});

test('texts are trimmed', async () => {
  const { sections } = await publishTemplate(0, { ...NOTE, label: ' note\n' });
  expect(sections[0].questions).toEqual([NOTE]);
});

test('fields that a question does not use are dropped', async () => {
  const question = { ...NOTE, options: ['Unused'], maxPhotos: 4, visibleIf: null };
  const { sections } = await publishTemplate(0, question);
  expect(sections[0].questions).toEqual([NOTE]);
});

test('a replay is audited once', async () => {
  await publishTemplate(0, GREETED);
  await publishTemplate(0, GREETED);
  expect(await server.readCollection('auditEntries')).toMatchObject([
    { action: 'template_published', details: { version: 1 } },
  ]);
});

test('a replay after a later version resolves to its own version', async () => {
  const firstVersion = await publishTemplate(0, GREETED);
  await publishTemplate(1, NOTE);
  expect(await publishTemplate(0, GREETED)).toEqual(firstVersion);
});

test('content without changes adds no version', async () => {
  await publishTemplate(0, GREETED);
  expect(await publishTemplate(1, GREETED)).toMatchObject({ version: 1 });
});

test('edits to an outdated version are refused with the latest version', async () => {
  await publishTemplate(0, GREETED);
  await publishTemplate(1, NOTE);
  await expect(publishTemplate(1, SCORE)).rejects.toMatchObject({
    details: { reason: 'template_outdated', parameters: { version: 2 } },
  });
});

test('of two simultaneous edits, one is refused', async () => {
  await publishTemplate(0, GREETED);
  const results = await Promise.allSettled([publishTemplate(1, NOTE), publishTemplate(1, SCORE)]);
  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { details: { reason: 'template_outdated' } } },
  ]);
});

test('a refusal names the question, the cause and the limit', async () => {
  const question = buildQuestion({ id: 'roof', type: 'photo', label: 'The roof', maxPhotos: 21 });
  await expect(publishTemplate(0, question)).rejects.toMatchObject({
    details: {
      reason: 'template_invalid',
      parameters: { subject: 'The roof', cause: 'too_many_photos', limit: 20 },
    },
  });
});

test('an inspector cannot publish', async () => {
  const inspector = await server.seeder.addInspector();
  const call = server.call(inspector, 'publishTemplate', buildInput(0, [GREETED]));
  await expectRefusal(call, 'not_permitted');
});

describe('after a new version is published during a fill', () => {
  let inspector;
  let assignment;

  function submitAnswers(answers) {
    return server.call(inspector, 'submitForm', buildForm(assignment, { answers }));
  }

  beforeEach(async () => {
    inspector = await server.seeder.addInspector();
    await publishTemplate(0, GREETED);
    const job = { ...(await seedJobInput(server.seeder)), templateId: TEMPLATE_ID };
    await server.call(admin, 'createJob', { jobId: 'job', job });
    await sendJob({ id: 'job' });
    const [offer] = await server.readCollection('offers');
    ({ assignment } = await acceptOffer(offer));
    await publishTemplate(1, NOTE);
  });

  test("answers to the job's version are accepted", async () => {
    await submitAnswers({ greeted: true });
    expect(await server.readCollection('submissions')).toMatchObject([
      { answers: { greeted: true } },
    ]);
  });

  test('answers to the new version are refused', async () => {
    await expectRefusal(submitAnswers({ note: 'Tidy' }), 'answers_invalid');
  });

  test("the approved visit is reported with the questions of the job's version", async () => {
    await submitAnswers({ greeted: true });
    const [{ id: submissionId }] = await server.readCollection('submissions');
    await server.call(admin, 'approveSubmission', { assignmentId: assignment.id, submissionId });

    const { companyId, templateId } = assignment.job;
    const today = toTurkiyeDate(server.clock.now());
    const filter = { companyId, templateId, templateVersion: 1, fromDate: today, toDate: today };
    const report = await server.call(admin, 'exportClientReport', { ...filter, language: 'en' });

    expect(report).toMatchObject({ rowCount: 1, content: expect.stringContaining(GREETED.label) });
  });
});
