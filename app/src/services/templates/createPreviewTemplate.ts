import type { TemplateContent } from '@orada/domain';
import type { TFunction } from 'i18next';

import { formatItemName } from '../../i18n/templateTexts';
import { type DraftContent, toTemplateContent } from './draftContent';

/** Makes unfinished content displayable: blank texts get a name, and options are distinct. */
export function createPreviewTemplate(t: TFunction, content: DraftContent): TemplateContent {
  const { name, sections } = toTemplateContent(content);
  return {
    name: formatItemName(t, 'form', name),
    sections: sections.map(({ title, questions }) => ({
      title: formatItemName(t, 'section', title),
      questions: questions.map((question) => ({
        ...question,
        label: formatItemName(t, 'question', question.label),
        options: [...new Set(question.options)].filter((option) => option !== ''),
      })),
    })),
  };
}
