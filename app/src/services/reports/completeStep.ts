import type { TaskControl } from './types';

/** Reports progress, or throws if the task was aborted. React Native lacks `throwIfAborted`. */
export function completeStep({ signal, onProgress }: TaskControl, doneCount: number): void {
  if (signal.aborted) throw new Error(`task was aborted at doneCount ${doneCount}`);
  onProgress(doneCount);
}
