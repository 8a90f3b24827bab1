import { ReviewFallbackScreen } from '../../../components/review/ReviewFallbackScreen';
import { SubmissionReview } from '../../../components/review/SubmissionReview';
import { useReview } from '../../../hooks/useReviews';
import type { ScreenProps } from '../../../types/navigation';

export function SubmissionReviewScreen({ route }: ScreenProps<'SubmissionReview'>) {
  const query = useReview(route.params.assignmentId);
  const review = query.data;
  const latestSubmission = review?.attempts.at(-1)?.submission;
  if (!review || !latestSubmission) return <ReviewFallbackScreen query={query} />;
  return (
    <SubmissionReview
      // Flags and an open sheet concern one attempt, so they must not carry over to a newer one.
      key={latestSubmission.id}
      query={query}
      review={review}
      latestSubmission={latestSubmission}
    />
  );
}
