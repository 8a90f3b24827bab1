import { useStore } from 'zustand';

import { useUserServices } from '../contexts/ServicesContext';
import type { FieldworkState, Work } from '../types/fieldwork';

export function useFieldworkState<Value>(selector: (state: FieldworkState) => Value): Value {
  return useStore(useUserServices().fieldwork.store, selector);
}

/** Returns undefined for an assignment that this phone holds no work for. */
export function useWork(assignmentId: string): Work | undefined {
  return useFieldworkState((state) => state.workById[assignmentId]);
}
