import { useMutation } from '@tanstack/react-query';
import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useUserServices } from '../contexts/ServicesContext';
import { type DraftState, type OpenDraft, openStoredDraft } from '../store/openDraft';
import type { FieldworkState, SaveState } from '../types/fieldwork';

/** Longer than the pause between two keystrokes. */
const SAVED_DISPLAY_DELAY_MS = 600;

export function useStoredDraft(assignmentId: string): OpenDraft {
  const { fieldwork } = useUserServices();
  return useMemo(() => openStoredDraft(fieldwork, assignmentId), [fieldwork, assignmentId]);
}

/** Renders again only when the result of `selector` fails a shallow comparison. */
export function useDraftState<Value>(draft: OpenDraft, selector: (state: DraftState) => Value) {
  const selectStableValue = useShallow(selector);
  return useSyncExternalStore(draft.subscribe, () => selectStableValue(draft.getState()));
}

function getSaveState(state: FieldworkState, assignmentId: string): SaveState {
  return state.workById[assignmentId]?.saveState ?? 'saved';
}

/**
 * Returns the save state without the flicker of one write per keystroke. It leaves `saved` at once
 * and returns to it late, so it never claims more than is stored. `error` lasts until then.
 */
export function useDisplayedSaveState(assignmentId: string): SaveState {
  const { store } = useUserServices().fieldwork;
  const [displayedState, setDisplayedState] = useState(() =>
    getSaveState(store.getState(), assignmentId),
  );
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function updateDisplayedState() {
      const saveState = getSaveState(store.getState(), assignmentId);
      clearTimeout(timer);
      if (saveState === 'saved') {
        timer = setTimeout(() => setDisplayedState('saved'), SAVED_DISPLAY_DELAY_MS);
      } else {
        setDisplayedState((previousState) => (previousState === 'error' ? 'error' : saveState));
      }
    }
    updateDisplayedState();
    const unsubscribe = store.subscribe(updateDisplayedState);
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [assignmentId, store]);
  return displayedState;
}

export function useDiscardProof(assignmentId: string) {
  const { fieldwork } = useUserServices();
  return useMutation({ mutationFn: () => fieldwork.discardProof(assignmentId) });
}

export function useResetDamagedDraft(assignmentId: string) {
  const { fieldwork } = useUserServices();
  return useMutation({ mutationFn: () => fieldwork.resetDamagedDraft(assignmentId) });
}
