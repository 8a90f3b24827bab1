import type { AnswerValue, Question } from '@orada/domain';

export interface QuestionInputProps {
  question: Question;
  value: AnswerValue | undefined;
  /** Only typed inputs show it themselves. */
  error?: string;
  onChange: (value: AnswerValue) => void;
  onBlur: () => void;
}
