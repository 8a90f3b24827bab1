import type { Question, QuestionType, TemplateContent } from '../model';

export function isChoiceType(type: QuestionType): boolean {
  return type === 'single_choice' || type === 'multi_choice';
}

function normalizeCondition({ questionId, equals }: NonNullable<Question['visibleIf']>) {
  return { questionId, equals: typeof equals === 'string' ? equals.trim() : equals };
}

function normalizeQuestion(question: Question): Question {
  const { id, type, label, required, options, visibleIf } = question;
  return {
    id,
    type,
    label: label.trim(),
    required,
    minPhotos: type === 'photo' ? question.minPhotos : 0,
    maxPhotos: type === 'photo' ? question.maxPhotos : 0,
    ...(isChoiceType(type) && { options: (options ?? []).map((option) => option.trim()) }),
    ...(visibleIf && { visibleIf: normalizeCondition(visibleIf) }),
  };
}

/** Trims every text and drops the fields that a question's type does not use. */
export function normalizeTemplate({ name, sections }: TemplateContent): TemplateContent {
  return {
    name: name.trim(),
    sections: sections.map(({ title, questions }) => ({
      title: title.trim(),
      questions: questions.map(normalizeQuestion),
    })),
  };
}

export function hasSameContent(left: TemplateContent, right: TemplateContent): boolean {
  // Normalizing also gives both sides the same key order.
  return JSON.stringify(normalizeTemplate(left)) === JSON.stringify(normalizeTemplate(right));
}
