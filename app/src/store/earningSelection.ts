import type { Earning } from '@orada/domain';
import { createStore } from 'zustand/vanilla';

export interface EarningSelection {
  /** Holds the earnings as they were seen, so one that is approved later is never included. */
  earningsById: ReadonlyMap<string, Earning>;
  selectEarnings: (earnings: Earning[]) => void;
  deselectEarnings: (earnings: Earning[]) => void;
  /** Deselects `earnings` if all of them are selected, and selects them otherwise. */
  toggleEarnings: (earnings: Earning[]) => void;
  clearSelection: () => void;
}

export function createEarningSelectionStore() {
  return createStore<EarningSelection>((set, get) => ({
    earningsById: new Map(),
    selectEarnings(earnings) {
      const earningsById = new Map(get().earningsById);
      for (const earning of earnings) earningsById.set(earning.id, earning);
      set({ earningsById });
    },
    deselectEarnings(earnings) {
      const earningsById = new Map(get().earningsById);
      for (const { id } of earnings) earningsById.delete(id);
      set({ earningsById });
    },
    toggleEarnings(earnings) {
      if (getCheckedState(get(), earnings) === true) get().deselectEarnings(earnings);
      else get().selectEarnings(earnings);
    },
    clearSelection: () => set({ earningsById: new Map() }),
  }));
}

export function getCheckedState({ earningsById }: EarningSelection, earnings: Earning[]) {
  const selectedCount = earnings.filter(({ id }) => earningsById.has(id)).length;
  return selectedCount === earnings.length || (selectedCount > 0 && ('mixed' as const));
}
