import type { AnswerValue, PhotoMetadata } from '@orada/domain';
import { createStore } from 'zustand/vanilla';

import type { Fieldwork } from '../services/fieldwork/Fieldwork';
import type { Unsubscribe } from '../types/adapters';
import type { Work } from '../types/fieldwork';
import type { PhotoUriLoader } from '../types/photos';

export type DraftState = Pick<Work, 'answers' | 'photos' | 'captureFailures' | 'sectionIndex'>;

/** The draft that a form edits. Its actions are those of `Fieldwork`, for one assignment. */
export interface OpenDraft {
  getState: () => DraftState;
  subscribe: (listener: () => void) => Unsubscribe;
  setAnswer: (questionId: string, value: AnswerValue | undefined) => void;
  setSectionIndex: (sectionIndex: number) => void;
  capturePhotos: (questionId: string, source: PhotoMetadata['source']) => void;
  /** Returns a function that undoes the removal. */
  removePhoto: (photoId: string) => () => void;
  retryPhoto: (photoId: string) => void;
  loadPhotoUri: PhotoUriLoader;
}

const EMPTY_STATE: DraftState = { answers: {}, photos: [], captureFailures: {}, sectionIndex: 0 };

/** Opens an assignment's draft. Every change is saved on the phone. */
export function openStoredDraft(fieldwork: Fieldwork, assignmentId: string): OpenDraft {
  return {
    getState: () => fieldwork.store.getState().workById[assignmentId] ?? EMPTY_STATE,
    subscribe: fieldwork.store.subscribe,
    setAnswer: (questionId, value) => fieldwork.setAnswer(assignmentId, questionId, value),
    setSectionIndex: (sectionIndex) => fieldwork.setSectionIndex(assignmentId, sectionIndex),
    capturePhotos: (questionId, source) =>
      void fieldwork.capturePhotos({ assignmentId, questionId }, source),
    removePhoto: (photoId) => fieldwork.removePhoto(assignmentId, photoId),
    retryPhoto: (photoId) => fieldwork.retryPhoto(assignmentId, photoId),
    loadPhotoUri: (photoId) => fieldwork.getPhotoUri(assignmentId, photoId),
  };
}

/** Creates a draft that is never saved and holds no photos. `onCapture` replaces the pickers. */
export function createMemoryDraft(onCapture: () => void): OpenDraft {
  const store = createStore(() => EMPTY_STATE);
  return {
    getState: store.getState,
    subscribe: store.subscribe,
    setAnswer: (questionId, value) => {
      const answers = { ...store.getState().answers };
      if (value === undefined) delete answers[questionId];
      else answers[questionId] = value;
      store.setState({ answers });
    },
    setSectionIndex: (sectionIndex) => store.setState({ sectionIndex }),
    capturePhotos: onCapture,
    removePhoto: () => () => undefined,
    retryPhoto: () => undefined,
    loadPhotoUri: async () => null,
  };
}

/** Ignores inherited properties, because `constructor` is a valid question id. */
export function getQuestionEntry<Value>(
  entries: Record<string, Value>,
  questionId: string,
): Value | undefined {
  return Object.hasOwn(entries, questionId) ? entries[questionId] : undefined;
}
