import {
  DAY_MS,
  fromTurkiyeDateTime,
  getDayEnd,
  getDayStart,
  HOUR_MS,
  type Job,
  toTurkiyeDate,
} from '@orada/domain';

import { type ClientName, CLIENTS } from './clients';
import { type SiteName, SITES } from './sites';

type VisitWindow = Pick<Job, 'windowStart' | 'windowEnd'>;

/** Today has the offset 0. */
function getDate(dayOffset: number): string {
  return toTurkiyeDate(Date.now() + dayOffset * DAY_MS);
}

export function createAllDayWindow(firstDayOffset: number, lastDayOffset: number): VisitWindow {
  return {
    windowStart: getDayStart(getDate(firstDayOffset)),
    windowEnd: getDayEnd(getDate(lastDayOffset)),
  };
}

/** Returns the window from 09:00 on one day to 18:00 on another. */
export function createWindow(firstDayOffset: number, lastDayOffset = firstDayOffset): VisitWindow {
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
