import {
  type Assignment,
  type CallableInput,
  findReviewConflict,
  type ReviewDecision,
} from '@orada/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDecisionMutation, useQueuePosition } from '../../hooks/useReviews';
import { playSuccessHaptic } from '../../services/haptics';
import { showToast } from '../ui';

/** Sends `decision` on one attempt, and then opens the next submission of the queue, if any. */
export function useDecision<Decision extends ReviewDecision>(
  decision: Decision,
  assignment: Assignment,
  submissionId: string,
) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mutation = useDecisionMutation(`${decision}Submission`);
  const { nextId } = useQueuePosition(assignment);
  // The listener reports this decision before its response arrives, which is not a conflict.
  const isOwnDecision = mutation.isPending || mutation.isSuccess;
  const conflict = isOwnDecision ? null : findReviewConflict(assignment, submissionId, decision);

  function leaveSubmission() {
    const doneKey: `review.${ReviewDecision}.done` = `review.${decision}.done`;
    playSuccessHaptic();
    // At the top, the toast would cover the title of the next submission.
    showToast({ message: t(doneKey, { title: assignment.job.title }), position: 'bottom' });
    if (!navigation.isFocused()) {
      mutation.reset();
    } else if (nextId && assignment.status === 'submitted') {
      navigation.dispatch(StackActions.replace('SubmissionReview', { assignmentId: nextId }));
    } else {
      navigation.goBack();
    }
  }

  return {
    mutation,
    target: { assignmentId: assignment.id, submissionId },
    /** Says what happened first, if the decision is no longer possible. */
    conflictMessage: conflict && t(`refusals.${conflict}`),
    sendDecision: (input: CallableInput<`${Decision}Submission`>) =>
      mutation.mutate(input, { onSuccess: leaveSubmission }),
  };
}
