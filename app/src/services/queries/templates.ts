import { type FormTemplate, getTemplateVersionId, type TemplateEntry } from '@orada/domain';
import type { Firestore } from 'firebase/firestore';

import { fetchDocument, getCollection } from '../firestore/documents';
import { fetchSearchPage, type Page, type PageCursor } from '../firestore/pages';

/** Lists the most recently published first. */
export function fetchTemplateEntryPage(
  firestore: Firestore,
  searchText: string,
  cursor: PageCursor | null,
): Promise<Page<TemplateEntry>> {
  return fetchSearchPage(getCollection(firestore, 'templates'), {
    searchText,
    getSearchTexts: (entry) => [entry.form.name],
    sortField: 'updatedAt',
    direction: 'desc',
    cursor,
  });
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
