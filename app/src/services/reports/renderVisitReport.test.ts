import {
  buildAssignment,
  buildJob,
  buildQuestion,
  buildSubmission,
  buildTemplate,
} from '../../../../dev/seed/builders';
import { VISIT_TEMPLATE } from '../../../../tests/support/fieldwork/visitTemplate';
import { renderVisitReport } from './renderVisitReport';

function renderReport({ template = VISIT_TEMPLATE, job = {}, photos = [], ...overrides } = {}) {
  const assignment = buildAssignment(buildJob({ template, ...job }), 'inspector-id');
  const submission = buildSubmission(assignment, overrides);
  return renderVisitReport({ assignment, submission, template, photos }, 'tr', Date);
}

test('escapes every text that a user wrote', () => {
  const text = '</title><i>&';
  const questions = [
    buildQuestion({ id: 'short', type: 'text', label: text }),
    buildQuestion({ id: 'long', type: 'text', label: text }),
    buildQuestion({ id: 'photo', type: 'photo', label: text }),
  ];
  const html = renderReport({
    template: buildTemplate({ name: text, sections: [{ title: text, questions }] }),
    job: { title: text, address: text, companyName: text },
    answers: { short: text, long: text.repeat(10) },
    photos: [{ questionId: 'photo', source: 'camera', takenAt: 0, dataUri: 'data:' }],
  });
  expect(html).not.toContain('<i>');
  expect(html).toContain('&lt;/title&gt;&lt;i&gt;&amp;');
});

test('shows neither the inspector nor the fee', () => {
  expect(renderReport()).not.toMatch(/inspector-id|₺/);
});

test('shows times in Türkiye time, with the year', () => {
  expect(renderReport({ submittedAt: Date.parse('2026-03-09T21:30Z') })).toContain(
    '10 Mart 2026, 00:30',
  );
});

test('shows a conditional question whose condition holds', () => {
  expect(renderReport({ answers: { greeted: false } })).toContain('<p>complaint</p>');
});

test('leaves out a hidden question', () => {
  expect(renderReport({ answers: { greeted: true } })).not.toContain('complaint');
});

test('puts a photo under its own question', () => {
  const photos = [{ questionId: 'entrance', source: 'camera', takenAt: 0, dataUri: 'data:door' }];
  expect(renderReport({ photos })).toMatch(/entrance.*src="data:door".*checkout/s);
});
