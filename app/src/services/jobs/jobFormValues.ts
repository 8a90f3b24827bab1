import {
  companySchema,
  dateSchema,
  DAY_MS,
  DEFAULT_SITE_RADIUS_M,
  fromTurkiyeDateTime,
  getDayEnd,
  getDayStart,
  type Job,
  type JobInput,
  jobInputSchema,
  jobSchema,
  type JobSettings,
  jobSettingsSchema,
  type Language,
  MINUTE_MS,
  parseCoordinates,
  parseMoney,
  type TemplateEntry,
  toTurkiyeDate,
  toTurkiyeTime,
} from '@orada/domain';
import { z } from 'zod/v3';

const DEFAULT_TIMES = { startTime: '09:00', endTime: '18:00' };
const DEFAULT_START_DELAY_MS = 2 * DAY_MS;
const DEFAULT_END_DELAY_MS = 8 * DAY_MS;

type JobWindow = Pick<Job, 'windowStart' | 'windowEnd'>;

const templateSelectionSchema = jobSchema.pick({
  templateId: true,
  templateVersion: true,
  form: true,
});
type TemplateSelection = z.infer<typeof templateSelectionSchema>;

/** Dates and times of day in Türkiye. The times count only if `hasTimes`. */
const windowValueSchema = z.object({
  startDate: dateSchema,
  endDate: dateSchema,
  hasTimes: z.boolean(),
  startTime: z.string(),
  endTime: z.string(),
});
export type WindowValue = z.infer<typeof windowValueSchema>;

/** The shape of the form and its stored draft. Typed fields hold their text as typed. */
export const jobFormValuesSchema = z.object({
  company: companySchema.pick({ id: true, name: true }).nullable(),
  type: jobSchema.shape.type,
  title: z.string(),
  template: templateSelectionSchema.nullable(),
  brief: z.string(),
  address: z.string(),
  coordinates: z.string(),
  radius: z.string(),
  window: windowValueSchema,
  fee: z.string(),
  expertise: jobSchema.pick({ tags: true, requiresExpertise: true }),
});
export type JobFormValues = z.infer<typeof jobFormValuesSchema>;

/** Identifies the job of a `createJob` request whose outcome may be unknown. */
export const jobRequestSchema = jobFormValuesSchema
  .pick({ title: true, coordinates: true })
  .extend({ jobId: jobSchema.shape.id });
export type JobRequest = z.infer<typeof jobRequestSchema>;

export type JobFieldName = keyof JobFormValues;

/** The window starts the day after tomorrow, so that offers get their full 24 h. */
export function createEmptyValues(now: number): JobFormValues {
  return {
    company: null,
    type: 'mystery',
    title: '',
    template: null,
    brief: '',
    address: '',
    coordinates: '',
    radius: String(DEFAULT_SITE_RADIUS_M),
    window: {
      startDate: toTurkiyeDate(now + DEFAULT_START_DELAY_MS),
      endDate: toTurkiyeDate(now + DEFAULT_END_DELAY_MS),
      hasTimes: false,
      ...DEFAULT_TIMES,
    },
    fee: '',
    expertise: { tags: [], requiresExpertise: false },
  };
}

export function selectLatestVersion(entry: TemplateEntry): TemplateSelection {
  return { templateId: entry.id, templateVersion: entry.latestVersion, form: entry.form };
}

function toWindowValue({ windowStart, windowEnd }: JobWindow): WindowValue {
  const startDate = toTurkiyeDate(windowStart);
  const endDate = toTurkiyeDate(windowEnd);
  const hasTimes = windowStart !== getDayStart(startDate) || windowEnd !== getDayEnd(endDate);
  const times = { startTime: toTurkiyeTime(windowStart), endTime: toTurkiyeTime(windowEnd) };
  return { startDate, endDate, hasTimes, ...(hasTimes ? times : DEFAULT_TIMES) };
}

export function toFormValues(job: Job, language: Language): JobFormValues {
  const feeText = (job.feeMinor / 100).toFixed(job.feeMinor % 100 === 0 ? 0 : 2);
  return {
    company: { id: job.companyId, name: job.companyName },
    type: job.type,
    title: job.title,
    template: { templateId: job.templateId, templateVersion: job.templateVersion, form: job.form },
    brief: job.brief,
    address: job.address,
    // Unrounded, so that saving another field does not move the pin.
    coordinates: `${job.lat}, ${job.lng}`,
    radius: String(job.radiusM),
    window: toWindowValue(job),
    fee: language === 'tr' ? feeText.replace('.', ',') : feeText,
    expertise: { tags: job.tags, requiresExpertise: job.requiresExpertise },
  };
}

/** A duplicate takes the latest version of the template, and new dates if the old ones are over. */
export function createDuplicateValues(
  job: Job,
  { language, now, entry }: { language: Language; now: number; entry: TemplateEntry | null },
): JobFormValues {
  const values = toFormValues(job, language);
  return {
    ...values,
    template: entry ? selectLatestVersion(entry) : null,
    window: job.windowEnd > now ? values.window : createEmptyValues(now).window,
  };
}

/** Returns a window of the same length and times that follows `jobWindow` and is in the future. */
export function createNextWindow(jobWindow: JobWindow, now: number): WindowValue {
  const value = toWindowValue(jobWindow);
  const lastDayStart = getDayStart(value.endDate);
  const nextStart = Math.max(lastDayStart + DAY_MS, now + DEFAULT_START_DELAY_MS);
  return {
    ...value,
    startDate: toTurkiyeDate(nextStart),
    endDate: toTurkiyeDate(nextStart + lastDayStart - getDayStart(value.startDate)),
  };
}

/** The form shows whole minutes. An instant of `storedWindow` is kept if its minute is unchanged. */
export function toJobWindow(value: WindowValue, storedWindow?: JobWindow): JobWindow {
  if (!value.hasTimes) {
    return { windowStart: getDayStart(value.startDate), windowEnd: getDayEnd(value.endDate) };
  }
  function getInstant(date: string, time: string, storedInstant = 0): number {
    const instant = fromTurkiyeDateTime(date, time);
    return storedInstant - (storedInstant % MINUTE_MS) === instant ? storedInstant : instant;
  }
  return {
    windowStart: getInstant(value.startDate, value.startTime, storedWindow?.windowStart),
    windowEnd: getInstant(value.endDate, value.endTime, storedWindow?.windowEnd),
  };
}

/** Throws unless the fields that the jobs of an import share are valid. */
export function toJobSettings(values: JobFormValues, storedWindow?: JobWindow): JobSettings {
  const fee = parseMoney(values.fee);
  return jobSettingsSchema.parse({
    companyId: values.company?.id,
    type: values.type,
    brief: values.brief,
    radiusM: Number(values.radius),
    feeMinor: fee.ok ? fee.value : null,
    ...values.template,
    ...values.expertise,
    ...toJobWindow(values.window, storedWindow),
  });
}

/** Throws unless every field is valid. */
export function toJobInput(values: JobFormValues, storedWindow?: JobWindow): JobInput {
  const coordinates = parseCoordinates(values.coordinates);
  return jobInputSchema.parse({
    ...toJobSettings(values, storedWindow),
    ...(coordinates.ok && coordinates.value),
    title: values.title,
    address: values.address,
  });
}
