import type { ParseResult } from '../parseResult';

type MoneyFailure = 'empty' | 'invalid_format' | 'out_of_range';

const CURRENCY_PATTERN = /^(?:₺|TL|TRY)\s*|\s*(?:₺|TL|TRY)$/i;
/** Kuruş have at most two digits, so a separator before three digits always groups thousands. */
const UNGROUPED_PATTERN = /^(\d+)(?:[.,](\d{0,2}))?$/;
const GROUPED_PATTERNS = [
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:\s\d{3})+)(?:[.,](\d{0,2}))?$/,
];

/** Parses a positive lira amount in Turkish or English notation and returns integer kuruş. */
export function parseMoney(text: string): ParseResult<number, MoneyFailure> {
  const amountText = text.trim().replace(CURRENCY_PATTERN, '');
  if (amountText === '') return { ok: false, reason: 'empty' };

  const match = [UNGROUPED_PATTERN, ...GROUPED_PATTERNS]
    .map((pattern) => pattern.exec(amountText))
    .find(Boolean);
  if (!match) return { ok: false, reason: 'invalid_format' };

  const [, majorText = '', minorText = ''] = match;
  const amountMinor = Number(majorText.replace(/\D/g, '') + minorText.padEnd(2, '0'));
  return amountMinor > 0 && Number.isSafeInteger(amountMinor)
    ? { ok: true, value: amountMinor }
    : { ok: false, reason: 'out_of_range' };
}
