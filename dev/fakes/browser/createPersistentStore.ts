import { createStore, type StoreApi } from 'zustand/vanilla';

/** Returns a store that survives a reload and is shared by the page and its iframe. */
export function createPersistentStore<State extends object>(
  storageKey: string,
  defaultState: State,
): StoreApi<State> {
  function readState(): State {
    const storedState = JSON.parse(localStorage.getItem(storageKey) ?? '{}') as Partial<State>;
    return { ...defaultState, ...storedState };
  }

  const store = createStore(readState);
  store.subscribe((state) => localStorage.setItem(storageKey, JSON.stringify(state)));
  window.addEventListener('storage', (event) => {
    if (event.key === storageKey) store.setState(readState());
  });
  return store;
}
