import type { Earning, Inspector } from '../model';
import { normalizeSearchText } from '../search';

export function sumAmountsMinor(earnings: readonly Pick<Earning, 'amountMinor'>[]): number {
  return earnings.reduce((sum, earning) => sum + earning.amountMinor, 0);
}

/** Keeps the order in which the inspectors first appear. */
export function groupByInspector(earnings: readonly Earning[]): Map<string, Earning[]> {
  const groups = new Map<string, Earning[]>();
  for (const earning of earnings) {
    const group = groups.get(earning.inspectorId);
    if (group) group.push(earning);
    else groups.set(earning.inspectorId, [earning]);
  }
  return groups;
}

/** Sorts by name. The id keeps the earnings of two inspectors with one name apart. */
export function createPayeeSortKey({ id, fullName }: Pick<Inspector, 'id' | 'fullName'>): string {
  return `${normalizeSearchText(fullName)} ${id}`;
}
