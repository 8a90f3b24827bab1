import { type Answers, type FormSections, validateDraftAnswers } from '@orada/domain';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../hooks/useLanguage';
import { getAnswerError } from '../../i18n/answerTexts';
import { QuestionLinkSheet } from './QuestionLinkSheet';

interface MissingAnswersSheetProps {
  template: FormSections;
  answers: Answers;
  onSelect: (questionId: string) => void;
  onClose: () => void;
}

/** Lists the questions that block submission, each with how to fix it. */
export function MissingAnswersSheet({ answers, ...props }: MissingAnswersSheetProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const issues = validateDraftAnswers(props.template, answers, language);
  return (
    <QuestionLinkSheet
      title={t('form.missing.title', { count: issues.length })}
      message={t('form.missing.message')}
      questionIds={issues.map((issue) => issue.questionId)}
      getError={(question) => getAnswerError(t, language, question, answers[question.id])}
      {...props}
    />
  );
}
