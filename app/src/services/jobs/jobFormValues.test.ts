import { getDayEnd, getDayStart, jobInputSchema, LANGUAGES } from '@orada/domain';

import { buildJob } from '../../../../dev/seed/builders';
import { createDuplicateValues, createNextWindow, toFormValues, toJobInput } from './jobFormValues';

test.each(LANGUAGES)('an unedited form in %s gives back the stored values exactly', (language) => {
  const job = buildJob({
    lat: 40.9841234,
    feeMinor: 1_250_50,
    windowEnd: Date.UTC(2099, 0, 1, 9, 30, 41),
  });
  expect(toJobInput(toFormValues(job, language), job)).toEqual(jobInputSchema.parse(job));
});

test('a window of whole days opens without times', () => {
  const job = buildJob({
    windowStart: getDayStart('2027-01-11'),
    windowEnd: getDayEnd('2027-01-15'),
  });
  expect(toFormValues(job, 'en').window).toMatchObject({
    startDate: '2027-01-11',
    endDate: '2027-01-15',
    hasTimes: false,
  });
});

describe('createDuplicateValues', () => {
  const job = buildJob();
  const entry = { id: job.templateId, latestVersion: 3, form: job.form };

  function duplicateJob(now: number) {
    return toJobInput(createDuplicateValues(job, { language: 'en', now, entry }));
  }

  test('a duplicate uses the latest version of the template', () => {
    expect(duplicateJob(job.windowStart).templateVersion).toBe(3);
  });

  test('a duplicate of a past job gets future dates', () => {
    expect(duplicateJob(job.windowEnd).windowStart).toBeGreaterThan(job.windowEnd);
  });
});

test.each([
  ['follows a current one', '2027-01-12', '2027-01-16', '2027-01-20'],
  ['of a past one starts the day after tomorrow', '2027-02-01', '2027-02-03', '2027-02-07'],
])('the next window %s', (_description, today, startDate, endDate) => {
  const jobWindow = { windowStart: getDayStart('2027-01-11'), windowEnd: getDayEnd('2027-01-15') };
  expect(createNextWindow(jobWindow, getDayStart(today))).toMatchObject({ startDate, endDate });
});
