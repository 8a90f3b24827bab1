import {
  type Assignment,
  calculateCorrectionDeadline,
  MINUTE_MS,
  type Question,
} from '@orada/domain';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { useUserById } from '../../hooks/useInspectors';
import { useNow } from '../../hooks/useNow';
import { ReasonSheet } from '../common/ReasonSheet';
import { Banner, Chip, ChoiceRow, Field, PickerSheet, Row } from '../ui';
import { useDecision } from './useDecision';

interface FlaggedQuestionsFieldProps {
  /** The questions that can be flagged. */
  questions: Question[];
  flaggedIds: string[];
  onToggleFlag: (questionId: string) => void;
}

function FlaggedQuestionsField({
  questions,
  flaggedIds,
  onToggleFlag,
}: FlaggedQuestionsFieldProps) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const flaggedQuestions = questions.filter(({ id }) => flaggedIds.includes(id));
  const otherQuestions = questions.filter(({ id }) => !flaggedIds.includes(id));
  const addLabel = t('review.return.addQuestion');
  return (
    <Field label={t('review.return.questions')}>
      {flaggedQuestions.map(({ id, label }) => (
        <ChoiceRow
          key={id}
          role="checkbox"
          label={label}
          isSelected
          onPress={() => onToggleFlag(id)}
        />
      ))}
      {otherQuestions.length > 0 && (
        <Row>
          <Chip icon={Plus} label={addLabel} onPress={() => setIsPickerOpen(true)} />
        </Row>
      )}
      {isPickerOpen && (
        <PickerSheet
          title={addLabel}
          options={otherQuestions.map(({ id, label }) => ({ value: id, label }))}
          value={null}
          onSelect={onToggleFlag}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}

interface ReturnSheetProps extends FlaggedQuestionsFieldProps {
  assignment: Assignment;
  submissionId: string;
  onClose: () => void;
}

export function ReturnSheet({
  assignment,
  submissionId,
  onClose,
  ...fieldProps
}: ReturnSheetProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const deadline = calculateCorrectionDeadline(assignment.job, useNow(MINUTE_MS));
  const { mutation, target, conflictMessage, sendDecision } = useDecision(
    'return',
    assignment,
    submissionId,
  );
  const { data: user } = useUserById(assignment.inspectorId);
  const isSuspended = user?.role === 'inspector' && user.status === 'suspended';
  const suspensionMessage = isSuspended ? t('refusals.return_while_suspended') : null;
  return (
    <ReasonSheet
      title={t('review.return.title')}
      notice={
        <Banner
          tone="warning"
          icon={MapPin}
          title={t('review.return.noticeTitle')}
          message={t('review.return.notice', { time: formatDateTime(deadline, 'inline') })}
        />
      }
      fieldLabel={t('review.return.noteLabel')}
      confirmLabel={t('review.return.confirm')}
      mutation={mutation}
      disabledReason={conflictMessage ?? suspensionMessage}
      onConfirm={(note) =>
        sendDecision({ ...target, note, flaggedQuestionIds: fieldProps.flaggedIds })
      }
      onClose={onClose}
    >
      <FlaggedQuestionsField {...fieldProps} />
    </ReasonSheet>
  );
}
