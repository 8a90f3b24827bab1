import { buildInspector, buildJob } from '../../../dev/seed/builders';
import { isMatch } from './matching';

test.each([
  ['matches without a shared tag by default', {}, { expertise: [] }, true],
  [
    'needs a shared tag if the job requires expertise',
    { requiresExpertise: true },
    { expertise: ['lifts'] },
    false,
  ],
  ['matches with one shared tag', { requiresExpertise: true, tags: ['retail', 'fuel'] }, {}, true],
  ['needs the job type', { type: 'technical' }, { types: ['mystery'] }, false],
  ['does not match while suspended', {}, { status: 'suspended' }, false],
  ['does not match during account deletion', {}, { deletionStartedAt: 1 }, false],
])('an inspector within the radius %s', (_name, jobFields, inspectorFields, expected) => {
  expect(isMatch(buildJob(jobFields), buildInspector(inspectorFields))).toBe(expected);
});
