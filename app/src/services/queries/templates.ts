import { type FormTemplate, getTemplateVersionId } from '@orada/domain';
import type { Firestore } from 'firebase/firestore';

import { fetchDocument } from '../firestore/documents';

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
