import {
  normalizeTemplate,
  type Question,
  questionSchema,
  type TemplateContent,
} from '@orada/domain';
import { z } from 'zod/v3';

/** The answer ids of a yes/no question. */
export const YES_ID = 'yes';
export const NO_ID = 'no';

const draftOptionSchema = z.object({ id: z.string(), text: z.string() });
export type DraftOption = z.infer<typeof draftOptionSchema>;

/**
 * A condition names an option by id, because a text that is being retyped can pass through that of
 * another option. Options and photo counts are kept for every type, so a type change loses nothing.
 */
const draftQuestionSchema = questionSchema.extend({
  options: z.array(draftOptionSchema),
  visibleIf: z.object({ questionId: z.string(), answerId: z.string() }).nullable(),
});
export type DraftQuestion = z.infer<typeof draftQuestionSchema>;

const draftSectionSchema = z.object({
  id: z.string(),
  title: z.string(),
  questions: z.array(draftQuestionSchema),
});
export type DraftSection = z.infer<typeof draftSectionSchema>;

/** A template as the editor holds it. */
export const draftContentSchema = z.object({
  name: z.string(),
  sections: z.array(draftSectionSchema),
});
export type DraftContent = z.infer<typeof draftContentSchema>;

function toAnswerId(answer: boolean | string): string {
  if (typeof answer === 'string') return answer;
  return answer ? YES_ID : NO_ID;
}

function toDraftQuestion({ options, visibleIf, ...fields }: Question): DraftQuestion {
  return {
    ...fields,
    options: (options ?? []).map((text) => ({ id: toAnswerId(text), text })),
    visibleIf: visibleIf
      ? { questionId: visibleIf.questionId, answerId: toAnswerId(visibleIf.equals) }
      : null,
  };
}

export function toDraftContent({ name, sections }: TemplateContent): DraftContent {
  return {
    name,
    sections: sections.map(({ title, questions }, index) => ({
      // No question id contains a slash, so an id identifies one item of either kind.
      id: `section/${index}`,
      title,
      questions: questions.map(toDraftQuestion),
    })),
  };
}

/** An answer that no longer exists becomes an empty text, which validation reports. */
function toAnswer(question: DraftQuestion | undefined, answerId: string): boolean | string {
  const isYesNoAnswer = answerId === YES_ID || answerId === NO_ID;
  if (question?.type === 'yes_no' && isYesNoAnswer) return answerId === YES_ID;
  return question?.options.find(({ id }) => id === answerId)?.text ?? '';
}

export function toTemplateContent({ name, sections }: DraftContent): TemplateContent {
  const questionsById = new Map(
    sections.flatMap(({ questions }) => questions.map((question) => [question.id, question])),
  );

  function toQuestion({ options, visibleIf, ...fields }: DraftQuestion): Question {
    return {
      ...fields,
      options: options.map(({ text }) => text),
      visibleIf: visibleIf && {
        questionId: visibleIf.questionId,
        equals: toAnswer(questionsById.get(visibleIf.questionId), visibleIf.answerId),
      },
    };
  }

  return normalizeTemplate({
    name,
    sections: sections.map(({ title, questions }) => ({
      title,
      questions: questions.map(toQuestion),
    })),
  });
}
