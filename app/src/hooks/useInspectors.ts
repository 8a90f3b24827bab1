import { MINUTE_MS } from '@orada/domain';
import { useQuery } from '@tanstack/react-query';

import { useServices } from '../contexts/ServicesContext';
import { fetchApplicationCount } from '../services/queries/inspectors';

/** Returns the number of pending applications, or 0 while it is unknown. */
export function useApplicationCount(): number {
  const { firestore } = useServices().firebase;
  const { data: applicationCount = 0 } = useQuery({
    queryKey: ['users', 'list', 'applicationCount'],
    queryFn: () => fetchApplicationCount(firestore),
    // A count query cannot have a listener.
    refetchInterval: MINUTE_MS,
  });
  return applicationCount;
}
