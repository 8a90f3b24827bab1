import { ACTIVE_STATUSES, calculateProgress, type Progress } from '@orada/domain';
import { useIsFocused } from '@react-navigation/native';
import { useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { useUserServices } from '../contexts/ServicesContext';
import type { FieldworkState, Work } from '../types/fieldwork';
import { useLanguage } from './useLanguage';

export function useFieldworkState<Value>(selector: (state: FieldworkState) => Value): Value {
  return useStore(useUserServices().fieldwork.store, selector);
}

function skipSubscription() {
  return () => {};
}

/**
 * For a screen that stays mounted under the form, where each keystroke changes the store.
 * A change renders it only while it has the focus.
 */
export function useFocusedFieldworkState<Value>(selector: (state: FieldworkState) => Value): Value {
  const { store } = useUserServices().fieldwork;
  const subscribe = useIsFocused() ? store.subscribe : skipSubscription;
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}

/** Returns undefined for an assignment that this phone holds no work for. */
export function useWork(assignmentId: string): Work | undefined {
  return useFieldworkState((state) => state.workById[assignmentId]);
}

/** Returns null until the form is on this phone. */
export function useWorkProgress(work: Work | undefined): Progress | null {
  const language = useLanguage();
  const template = work?.formStatus === 'ready' ? work.template : null;
  const answers = work?.answers;
  return useMemo(
    () => (template && answers ? calculateProgress(template, answers, language) : null),
    [template, answers, language],
  );
}

/** Returns a value that changes when an assignment is accepted, approved or cancelled. */
export function useActiveJobsRevision(): string {
  return useFieldworkState(({ workById }) => {
    const activeIds = Object.values(workById)
      .filter(({ assignment }) => ACTIVE_STATUSES.includes(assignment.status))
      .map(({ assignment }) => assignment.id);
    return activeIds.sort().join();
  });
}
