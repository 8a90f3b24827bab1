import {
  createTemplateEntry,
  describeTemplateIssue,
  type FormTemplate,
  getTemplateVersionId,
  hasSameContent,
  listQuestions,
  normalizeTemplate,
  type TemplateContent,
  validateTemplate,
} from '@orada/domain';

import { defineCallable } from '../core/defineFunction';
import { RefusalError } from '../core/RefusalError';
import { writeAuditEntry } from '../core/writeAuditEntry';

function assertPublishable(content: TemplateContent): void {
  const [issue] = validateTemplate(content);
  if (!issue) return;
  const question = listQuestions(content).find(({ id }) => id === issue.questionId);
  const section = content.sections.find((_, index) => index === issue.sectionIndex);
  throw new RefusalError('template_invalid', describeTemplateIssue(issue), {
    subject: question?.label || section?.title || content.name,
    cause: issue.reason,
    ...(issue.limit !== undefined && { limit: issue.limit }),
  });
}

export const publishTemplate = defineCallable(
  'publishTemplate',
  { callers: ['admin'] },
  async (context, input, admin) => {
    const { templates, templateVersions } = context.collections;
    const { templateId, baseVersion } = input;
    const content = normalizeTemplate(input.content);
    assertPublishable(content);
    const getVersionReference = (version: number) =>
      templateVersions.doc(getTemplateVersionId(templateId, version));

    return context.runTransaction(async (transaction) => {
      const entry = (await transaction.get(templates.doc(templateId))).data();
      const latestVersion = entry?.latestVersion ?? 0;
      const nextVersion = baseVersion + 1;

      // A replay matches the next version, and content without changes matches the latest.
      for (const version of [nextVersion, latestVersion]) {
        const storedTemplate = (await transaction.get(getVersionReference(version))).data();
        if (storedTemplate && hasSameContent(storedTemplate, content)) return storedTemplate;
      }
      if (baseVersion !== latestVersion) {
        throw new RefusalError(
          'template_outdated',
          `baseVersion must be ${latestVersion}, received ${baseVersion}`,
          { version: latestVersion },
        );
      }

      const template: FormTemplate = {
        ...content,
        id: templateId,
        version: nextVersion,
        publishedAt: context.clock.now(),
      };
      transaction.create(getVersionReference(nextVersion), template);
      transaction.set(templates.doc(templateId), createTemplateEntry(template));
      writeAuditEntry(context, transaction, {
        action: 'template_published',
        actorId: admin.id,
        subjectId: templateId,
        details: { version: nextVersion },
      });
      return template;
    });
  },
);
