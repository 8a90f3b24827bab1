import {
  findReviewConflict,
  listMissingPhotoIds,
  listReviewWarnings,
  listVisibleQuestions,
  type Submission,
} from '@orada/domain';
import { useState } from 'react';

import type { Review, ReviewQuery } from '../../hooks/useReviews';
import { toggleItem } from '../../services/toggleItem';
import { ConnectionBanner } from '../common/ConnectionBanner';
import { PdfReportFooter } from '../reports/PdfReportFooter';
import { Screen } from '../ui';
import { AttemptHistory } from './AttemptHistory';
import { DecisionFooter } from './DecisionFooter';
import { EvidenceCard } from './EvidenceCard';
import { RejectSheet } from './RejectSheet';
import { ReturnSheet } from './ReturnSheet';
import { ReviewedAnswers } from './ReviewedAnswers';
import { ReviewHeader } from './ReviewHeader';
import { SubmissionHeading } from './SubmissionHeading';
import { useDecision } from './useDecision';

interface SubmissionReviewProps {
  query: ReviewQuery;
  review: Review;
  latestSubmission: Submission;
}

/** Shows any attempt of an assignment. Only the latest one can be decided. */
export function SubmissionReview({ query, review, latestSubmission }: SubmissionReviewProps) {
  const { assignment, template, attempts, storedPhotos, duplicatePhotos } = review;
  const [submissionId, setSubmissionId] = useState(latestSubmission.id);
  const [flaggedIds, setFlaggedIds] = useState<string[]>([]);
  const [openSheet, setOpenSheet] = useState<'return' | 'reject' | null>(null);
  const approval = useDecision('approve', assignment, submissionId);

  const attempt = attempts.find(({ submission }) => submission.id === submissionId);
  const submission = attempt?.submission ?? latestSubmission;
  const outcome = submission === latestSubmission ? assignment.status : 'superseded';
  const isUndecided = approval.conflictMessage === null;
  const canReject = findReviewConflict(assignment, submissionId, 'reject') === null;
  const returnedFlagIds = outcome === 'returned' ? assignment.flaggedQuestionIds : [];
  const missingPhotoIds = listMissingPhotoIds(submission.photos, storedPhotos);
  const arrivedPhotoCount = submission.photos.length - missingPhotoIds.length;
  const warnings = listReviewWarnings({
    submission,
    job: assignment.job,
    storedPhotos: [...storedPhotos, ...duplicatePhotos],
  });
  const sheetProps = { assignment, submissionId, onClose: () => setOpenSheet(null) };
  const toggleFlag = (questionId: string) => setFlaggedIds((ids) => toggleItem(ids, questionId));

  function renderFooter() {
    if (isUndecided) {
      return (
        <DecisionFooter
          photoCount={submission.photos.length}
          arrivedCount={arrivedPhotoCount}
          flaggedCount={flaggedIds.length}
          approval={approval.mutation}
          onApprove={() => approval.sendDecision(approval.target)}
          onReturn={() => setOpenSheet('return')}
        />
      );
    }
    return (
      outcome === 'approved' && <PdfReportFooter visit={{ assignment, submission, template }} />
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <ReviewHeader
          assignment={assignment}
          onReject={canReject ? () => setOpenSheet('reject') : undefined}
        />
      }
      footer={renderFooter()}
    >
      <ReviewedAnswers
        template={template}
        submission={submission}
        warnings={warnings}
        missingPhotoIds={missingPhotoIds}
        flaggedIds={isUndecided ? flaggedIds : returnedFlagIds}
        onToggleFlag={isUndecided ? toggleFlag : undefined}
        onRefresh={query.refetch}
        header={
          <>
            <ConnectionBanner query={query} />
            <SubmissionHeading assignment={assignment} submission={submission} />
            <AttemptHistory review={review} submission={submission} onSelect={setSubmissionId} />
            <EvidenceCard
              assignment={assignment}
              submission={submission}
              warnings={warnings}
              arrivedPhotoCount={arrivedPhotoCount}
            />
          </>
        }
      />
      {openSheet === 'return' && (
        <ReturnSheet
          questions={listVisibleQuestions(template, submission.answers)}
          flaggedIds={flaggedIds}
          onToggleFlag={toggleFlag}
          {...sheetProps}
        />
      )}
      {openSheet === 'reject' && <RejectSheet {...sheetProps} />}
    </Screen>
  );
}
