import { type Branch, normalizeSearchText } from '@orada/domain';

/** Rows with the same key are the same branch, within one list and across imports. */
export function getBranchKey({ title, lat, lng }: Branch): string {
  return `${normalizeSearchText(title)}:${lat}:${lng}`;
}
