import {
  type FormTemplate,
  getTemplateVersionId,
  matchesSearch,
  selectSearchToken,
  type TemplateEntry,
} from '@orada/domain';
import { type Firestore, query, where } from 'firebase/firestore';

import { fetchDocument, getCollection } from '../firestore/documents';
import { fetchPage, type Page, type PageCursor } from '../firestore/pages';

/** Lists the most recently published first. */
export async function fetchTemplateEntryPage(
  firestore: Firestore,
  searchText: string,
  cursor: PageCursor | null,
): Promise<Page<TemplateEntry>> {
  const entries = getCollection(firestore, 'templates');
  const searchToken = selectSearchToken(searchText);
  const page = await fetchPage(
    searchToken ? query(entries, where('searchTokens', 'array-contains', searchToken)) : entries,
    { sortField: 'updatedAt', direction: 'desc', cursor },
  );
  return { ...page, items: page.items.filter(({ form }) => matchesSearch(searchText, form.name)) };
}

/** Resolves to null if the template has never been published. */
export async function fetchLatestTemplate(
  firestore: Firestore,
  templateId: string,
): Promise<FormTemplate | null> {
  const entry = await fetchDocument(firestore, 'templates', templateId);
  if (!entry) return null;
  const templateVersionId = getTemplateVersionId(templateId, entry.latestVersion);
  return fetchDocument(firestore, 'templateVersions', templateVersionId);
}
