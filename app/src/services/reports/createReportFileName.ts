import { normalizeSearchText } from '@orada/domain';

const MAX_PART_LENGTH = 60;

/** `lale-market-moda_2026-03-10.pdf`: ASCII only, so that every mail client keeps the name. */
export function createReportFileName(parts: string[], extension: 'csv' | 'pdf'): string {
  const slugs = parts.map((part) => {
    const words = normalizeSearchText(part).match(/[a-z0-9]+/g) ?? [];
    return words.join('-').slice(0, MAX_PART_LENGTH);
  });
  return `${slugs.filter((slug) => slug !== '').join('_')}.${extension}`;
}
