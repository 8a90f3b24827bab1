import type { TemplateIssue } from '@orada/domain';
import type { TFunction } from 'i18next';

/** Returns `text`, or a name such as `Untitled section` while it is blank. */
export function formatItemName(
  t: TFunction,
  kind: 'form' | 'section' | 'question' | 'option',
  text: string,
): string {
  return text.trim() || t(`templates.untitled.${kind}`);
}

/** `2.3` for the third question of the second section. */
export function formatQuestionNumber(position: { sectionIndex: number; index: number }): string {
  return `${position.sectionIndex + 1}.${position.index + 1}`;
}

export function formatTemplateIssue(t: TFunction, { reason, limit }: TemplateIssue): string {
  return t(`templates.issues.${reason}`, { limit });
}
