import type { Language } from '../catalogues';
import type { ParseResult } from '../parseResult';

export type DecimalFailure = 'invalid_number' | 'ambiguous_number';

/** A double holds 15 significant decimal digits exactly. */
const MAX_DIGIT_COUNT = 15;

/** One group separator of the language, which could equally be a decimal separator. */
const AMBIGUOUS_PATTERNS: Record<Language, RegExp> = {
  tr: /^[1-9]\d{0,2}\.\d{3}$/,
  en: /^[1-9]\d{0,2},\d{3}$/,
};
const UNGROUPED_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
/** Captures the group separator. A decimal separator, if present, differs from it. */
const GROUPED_PATTERN = /^[1-9]\d{0,2}([.,\s])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d+)?$/;

function removeGrouping(magnitude: string): string {
  if (UNGROUPED_PATTERN.test(magnitude)) return magnitude;
  const separator = GROUPED_PATTERN.exec(magnitude)?.[1];
  return separator ? magnitude.replaceAll(separator, '') : magnitude;
}

/** Parses a typed number with either decimal separator and optional digit grouping. */
export function parseDecimal(
  text: string,
  language: Language,
): ParseResult<number, DecimalFailure> {
  const isNegative = /^\s*[-−]/.test(text);
  const magnitude = text.trim().replace(/^[-−+]\s*/, '');
  if (AMBIGUOUS_PATTERNS[language].test(magnitude)) {
    return { ok: false, reason: 'ambiguous_number' };
  }
  const ungrouped = removeGrouping(magnitude);
  const digitCount = ungrouped.replace(/\D/g, '').length;
  if (digitCount > MAX_DIGIT_COUNT || !UNGROUPED_PATTERN.test(ungrouped)) {
    return { ok: false, reason: 'invalid_number' };
  }
  const value = Number(ungrouped.replace(',', '.'));
  return { ok: true, value: isNegative && value !== 0 ? -value : value };
}
