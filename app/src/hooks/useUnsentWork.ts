import { useShallow } from 'zustand/react/shallow';

import { useUserServices } from '../contexts/ServicesContext';
import type { UnsentWork } from '../types/fieldwork';
import { useFieldworkState } from './useFieldwork';

/** Returns what this phone holds that the server does not, or null if there is nothing. */
export function useUnsentWork(): UnsentWork | null {
  const { fieldwork } = useUserServices();
  const unsentWork = useFieldworkState(useShallow(() => fieldwork.getUnsentWork()));
  return Object.values(unsentWork).some((count) => count > 0) ? unsentWork : null;
}
