import { type FormTemplate, getTemplateVersionId, type Job } from '@orada/domain';

import type { Collections } from '../core/collections';
import { requireDocument } from '../core/requireDocument';

/** A published version is immutable, so a transaction can use it without a lock. */
export async function readTemplate(
  { templateVersions }: Collections,
  { templateId, templateVersion }: Pick<Job, 'templateId' | 'templateVersion'>,
): Promise<FormTemplate> {
  const reference = templateVersions.doc(getTemplateVersionId(templateId, templateVersion));
  return requireDocument(await reference.get());
}
