import type { Clock, Language } from '@orada/domain';

import { createNumberFormatters } from './numberFormatters';
import { createTimeFormatters } from './timeFormatters';

/** Cached, because constructing an `Intl.NumberFormat` is a slow native call on Android. */
const numberFormatters: Partial<Record<Language, ReturnType<typeof createNumberFormatters>>> = {};

export function createFormatters(language: Language, clock: Clock) {
  numberFormatters[language] ??= createNumberFormatters(language);
  return { ...numberFormatters[language], ...createTimeFormatters(language, clock) };
}

export type Formatters = ReturnType<typeof createFormatters>;
