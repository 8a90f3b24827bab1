import { listChangedQuestions, type Question, type Submission } from '@orada/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import type { Review } from '../../hooks/useReviews';
import { Banner, FilterChips } from '../ui';
import { OutcomeBanner } from './OutcomeBanner';

const MAX_LISTED_CHANGE_COUNT = 5;

interface AttemptProps {
  review: Review;
  /** The attempt on display. */
  submission: Submission;
}

function ChangesBanner({ questions }: { questions: Question[] }) {
  const { t } = useTranslation();
  if (questions.length === 0) {
    return <Banner tone="warning" message={t('review.outcome.unchanged')} />;
  }
  const lines = questions.slice(0, MAX_LISTED_CHANGE_COUNT).map(({ label }) => label);
  if (questions.length > lines.length) lines.push('…');
  const title = t('review.outcome.changed', { count: questions.length });
  return <Banner tone="primary" icon={Pencil} title={title} message={lines.join('\n')} />;
}

function AttemptNotices({ review: { assignment, attempts, template }, submission }: AttemptProps) {
  const { t } = useTranslation();
  const index = attempts.findIndex((attempt) => attempt.submission.id === submission.id);

  if (submission.id !== assignment.latestSubmissionId) {
    const title = t('review.outcome.earlierAttempt');
    return <Banner icon={Undo2} title={title} message={attempts[index]?.returnNote ?? ''} />;
  }
  if (assignment.status !== 'submitted') return <OutcomeBanner assignment={assignment} />;

  const previousAnswers = attempts[index - 1]?.submission.answers;
  if (!previousAnswers) return null;
  return (
    <>
      <Banner
        icon={Undo2}
        title={t('review.outcome.requestedCorrection')}
        message={assignment.reviewNote ?? ''}
      />
      <ChangesBanner
        questions={listChangedQuestions(template, previousAnswers, submission.answers)}
      />
    </>
  );
}

interface AttemptHistoryProps extends AttemptProps {
  onSelect: (submissionId: string) => void;
}

/** Switches between attempts, and says what led to the one on display or what became of it. */
export function AttemptHistory({ review, submission, onSelect }: AttemptHistoryProps) {
  const { t } = useTranslation();
  const options = review.attempts.map(({ submission: { id, attemptNumber } }) => ({
    value: id,
    label: t('review.attempt', { number: attemptNumber }),
  }));
  return (
    <>
      {options.length > 1 && (
        <FilterChips options={options.reverse()} value={submission.id} onChange={onSelect} />
      )}
      <AttemptNotices review={review} submission={submission} />
    </>
  );
}
