import type { Company } from '@orada/domain';
import type { Firestore } from 'firebase/firestore';

import { getCollection } from '../firestore/documents';
import { fetchSearchPage, type Page, type PageCursor } from '../firestore/pages';

export function fetchCompanyPage(
  firestore: Firestore,
  searchText: string,
  cursor: PageCursor | null,
): Promise<Page<Company>> {
  return fetchSearchPage(getCollection(firestore, 'companies'), {
    searchText,
    getSearchTexts: (company) => [company.name],
    sortField: 'normalizedName',
    direction: 'asc',
    cursor,
  });
}
