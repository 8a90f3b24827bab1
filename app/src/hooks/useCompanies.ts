import { MINUTE_MS } from '@orada/domain';

import { useServices } from '../contexts/ServicesContext';
import { fetchCompanyPage } from '../services/queries/companies';
import { useCallable } from './useCallable';
import { usePagedQuery } from './usePagedQuery';

/** A rename rewrites every job of the company. */
const SAVE_TIMEOUT_MS = 2 * MINUTE_MS;

export function useCompanies(searchText: string) {
  const { firestore } = useServices().firebase;
  return usePagedQuery({
    queryKey: ['companies', 'list', searchText],
    fetchPage: (cursor) => fetchCompanyPage(firestore, searchText, cursor),
    isPersisted: searchText === '',
  });
}

export function useSaveCompany() {
  return useCallable('saveCompany', {
    invalidates: [['companies'], ['jobs'], ['assignments']],
    timeoutMs: SAVE_TIMEOUT_MS,
  });
}
