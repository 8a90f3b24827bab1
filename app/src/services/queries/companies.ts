import { type Company, matchesSearch, selectSearchToken } from '@orada/domain';
import { type Firestore, query, where } from 'firebase/firestore';

import { getCollection } from '../firestore/documents';
import { fetchPage, type Page, type PageCursor } from '../firestore/pages';

export async function fetchCompanyPage(
  firestore: Firestore,
  searchText: string,
  cursor: PageCursor | null,
): Promise<Page<Company>> {
  const companies = getCollection(firestore, 'companies');
  const searchToken = selectSearchToken(searchText);
  const page = await fetchPage(
    searchToken
      ? query(companies, where('searchTokens', 'array-contains', searchToken))
      : companies,
    { sortField: 'normalizedName', direction: 'asc', cursor },
  );
  return { ...page, items: page.items.filter(({ name }) => matchesSearch(searchText, name)) };
}
