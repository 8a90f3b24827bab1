import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '../contexts/ServicesContext';
import { fetchInspectorsById } from '../services/queries/inspectors';

/**
 * Returns a function that names each of `inspectorIds`, for an administrator's lists.
 * It gives "Deleted account" for a missing user, and an empty string until the name has loaded.
 */
export function useInspectorNames(inspectorIds: string[]): (inspectorId: string) => string {
  const { t } = useTranslation();
  const { firestore } = useServices().firebase;
  const ids = [...new Set(inspectorIds)].sort();
  const { data: inspectorsById } = useQuery({
    queryKey: ['users', 'byId', ids],
    queryFn: () => fetchInspectorsById(firestore, ids),
    placeholderData: keepPreviousData,
  });
  return (inspectorId) => {
    const inspector = inspectorsById?.[inspectorId];
    return inspector === null ? t('common.deletedAccount') : (inspector?.fullName ?? '');
  };
}
