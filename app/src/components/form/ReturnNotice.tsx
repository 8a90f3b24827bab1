import { type Assignment, type FormSections, getVisibleQuestionIds } from '@orada/domain';
import MapPin from 'lucide-react-native/icons/map-pin';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDraftState } from '../../hooks/useOpenDraft';
import type { OpenDraft } from '../../store/openDraft';
import { Banner, DetailLine } from '../ui';
import { QuestionLinkSheet } from './QuestionLinkSheet';

export interface ReturnNoticeProps {
  assignment: Assignment;
  template: FormSections;
  draft: OpenDraft;
  onOpenQuestion: (questionId: string) => void;
}

/** The reviewer's note, with links to the flagged questions that are still visible. */
export function ReturnNotice({ assignment, template, draft, onOpenQuestion }: ReturnNoticeProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const questionIds = useDraftState(draft, ({ answers }) => {
    const visibleIds = getVisibleQuestionIds(template, answers);
    return assignment.flaggedQuestionIds.filter((questionId) => visibleIds.has(questionId));
  });
  const note = assignment.reviewNote ?? '';
  const showAction = {
    label: t('form.returned.showQuestions', { count: questionIds.length }),
    onPress: () => {
      const [firstId] = questionIds;
      if (questionIds.length === 1 && firstId !== undefined) onOpenQuestion(firstId);
      else setIsSheetOpen(true);
    },
  };
  return (
    <>
      <Banner
        tone="warning"
        icon={Undo2}
        title={t('form.returned.title')}
        message={note}
        actions={questionIds.length > 0 ? [showAction] : []}
      />
      <DetailLine icon={MapPin}>{t('form.returned.submitAtSite')}</DetailLine>
      {isSheetOpen && (
        <QuestionLinkSheet
          title={t('form.returned.questions')}
          message={note}
          template={template}
          questionIds={questionIds}
          onSelect={onOpenQuestion}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
