import { DAY_MS, fromTurkiyeDateTime, HOUR_MS, type Job, toTurkiyeDate } from '@orada/domain';

import { type ClientName, CLIENTS } from './clients';
import { type SiteName, SITES } from './sites';

type VisitWindow = Pick<Job, 'windowStart' | 'windowEnd'>;

/** Returns the window from 09:00 on one day to 18:00 on another. Today has the offset 0. */
export function createWindow(firstDayOffset: number, lastDayOffset = firstDayOffset): VisitWindow {
  const getDate = (dayOffset: number) => toTurkiyeDate(Date.now() + dayOffset * DAY_MS);
  return {
    windowStart: fromTurkiyeDateTime(getDate(firstDayOffset), '09:00'),
    windowEnd: fromTurkiyeDateTime(getDate(lastDayOffset), '18:00'),
  };
}

/** Returns the window from `hourOffset` hours after the start of this hour to 18:00 tomorrow. */
export function createWindowUntilTomorrow(hourOffset: number): VisitWindow {
  const windowStart = (Math.floor(Date.now() / HOUR_MS) + hourOffset) * HOUR_MS;
  return { ...createWindow(1), windowStart };
}

/** Describes a client's usual job at one site. */
export function planJob(clientName: ClientName, siteName: SiteName, window: VisitWindow) {
  const { form, ...terms } = CLIENTS[clientName];
  const { name, ...site } = SITES[siteName];
  const createdAt = Math.min(window.windowStart, Date.now()) - 3 * DAY_MS;
  const title = `${terms.company.name}, ${name}`;
  return { form, job: { ...terms, ...site, ...window, template: form.template, title, createdAt } };
}

export type JobPlan = ReturnType<typeof planJob>;
