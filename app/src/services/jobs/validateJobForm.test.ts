import { getDayEnd, getDayStart, type Job } from '@orada/domain';

import { buildJob } from '../../../../dev/seed/builders';
import { i18n } from '../../i18n';
import { createFormatters } from '../../i18n/formatters';
import { type JobFormValues, toFormValues } from './jobFormValues';
import { validateJobForm } from './validateJobForm';

const NOW = getDayStart('2027-01-09');
const JOB = buildJob({
  windowStart: getDayStart('2027-01-11'),
  windowEnd: getDayEnd('2027-01-15'),
});
const VALUES = toFormValues(JOB, 'en');

function validateChanges(changes: Partial<JobFormValues>, job?: Job) {
  const formatters = createFormatters('en', { now: () => NOW });
  return validateJobForm(
    { ...VALUES, ...changes },
    { t: i18n.getFixedT('en'), formatters, now: NOW, job },
  );
}

test('valid values have no messages', () => {
  expect(validateChanges({})).toEqual({});
});

test.each([
  ['company', null, 'Choose the company.'],
  ['address', '  ', 'Enter the site’s address.'],
  ['coordinates', '40.98', 'Enter the latitude and then the longitude'],
  ['radius', '12.5', 'Enter a whole number from 50 to 5000.'],
  ['fee', '10.000.000', 'up to ₺9,999,999.'],
  ['window', { ...VALUES.window, startDate: '2027-01-07', endDate: '2027-01-08' }, 'already over'],
  [
    'window',
    { ...VALUES.window, endDate: '2027-01-11', hasTimes: true, endTime: '08:00' },
    'must end after it starts',
  ],
])('%s %j gets a message that says how to fix it', (name, value, message) => {
  expect(validateChanges({ [name]: value })).toEqual({ [name]: expect.stringContaining(message) });
});

test.each([
  ['radius', '100', 'can only be widened'],
  ['window', { ...VALUES.window, endDate: '2027-01-14' }, 'can only be extended'],
])('after acceptance, a smaller %s is invalid', (name, value, message) => {
  expect(validateChanges({ [name]: value }, { ...JOB, status: 'assigned' })).toEqual({
    [name]: expect.stringContaining(message),
  });
});
