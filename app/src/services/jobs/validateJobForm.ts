import {
  type Job,
  jobInputSchema,
  MAX_FEE_MINOR,
  MAX_SITE_RADIUS_M,
  MIN_SITE_RADIUS_M,
  parseCoordinates,
  parseMoney,
  validateJobAmendment,
  validateJobSettings,
} from '@orada/domain';
import type { TFunction } from 'i18next';

import type { Formatters } from '../../i18n/formatters';
import { type JobFieldName, type JobFormValues, toJobWindow } from './jobFormValues';

const FAILURE_FIELDS = {
  window_reversed: 'window',
  window_in_past: 'window',
  window_shortened: 'window',
  radius_narrowed: 'radius',
  tags_required: 'expertise',
} as const;

interface ValidationContext {
  t: TFunction;
  formatters: Formatters;
  now: number;
  /** The job that is being edited. */
  job?: Job;
}

/** Applies the server's rules to the typed values and returns a message for each invalid field. */
export function validateJobForm(
  values: JobFormValues,
  { t, formatters, now, job }: ValidationContext,
): Partial<Record<JobFieldName, string>> {
  const { shape } = jobInputSchema;
  const messages: Partial<Record<JobFieldName, string>> = {};

  for (const name of ['company', 'template'] as const) {
    if (!values[name]) messages[name] = t(`jobForm.${name}.required`);
  }
  // Each field's `maxLength` prevents the schemas' other failure.
  for (const name of ['title', 'brief', 'address'] as const) {
    if (!shape[name].safeParse(values[name]).success) {
      messages[name] = t(`jobForm.${name}.required`);
    }
  }

  const coordinates = parseCoordinates(values.coordinates);
  if (!coordinates.ok) messages.coordinates = t(`jobForm.coordinates.errors.${coordinates.reason}`);

  const fee = parseMoney(values.fee);
  if (!fee.ok || !shape.feeMinor.safeParse(fee.value).success) {
    const reason = fee.ok ? 'out_of_range' : fee.reason;
    messages.fee = t(`jobForm.fee.errors.${reason}`, {
      max: formatters.formatMoney(MAX_FEE_MINOR),
    });
  }

  const radiusM = Number(values.radius);
  if (!shape.radiusM.safeParse(radiusM).success) {
    messages.radius = t('jobForm.radius.outOfRange', {
      min: MIN_SITE_RADIUS_M,
      max: MAX_SITE_RADIUS_M,
    });
  }

  const jobWindow = toJobWindow(values.window, job);
  const failures =
    job?.status === 'assigned'
      ? validateJobAmendment(job, { ...jobWindow, radiusM })
      : validateJobSettings({ ...jobWindow, ...values.expertise }, now);
  for (const failure of failures) messages[FAILURE_FIELDS[failure]] ??= t(`refusals.${failure}`);
  return messages;
}
