import escapeHtml from 'escape-html';

/** Markup that is safe to insert as it is. */
export interface Html {
  markup: string;
}

type HtmlValue = string | number | Html | Html[];

function serializeValue(value: HtmlValue): string {
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  return typeof value === 'object' ? value.markup : escapeHtml(String(value));
}

/** A template tag that escapes every interpolated value that is not `Html` itself. */
export function buildHtml(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  const parts = literals.map((literal, index) => literal + serializeValue(values[index] ?? ''));
  return { markup: parts.join('') };
}
