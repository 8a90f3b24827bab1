import type { Question } from '@orada/domain';
import type { FlashListRef } from '@shopify/flash-list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { SPACING } from '../../constants/theme';
import type { AnswerControl } from '../../hooks/useAnswerForm';
import type { OpenDraft } from '../../store/openDraft';
import { Column, List, StateMessage } from '../ui';
import { QuestionCard } from './QuestionCard';

interface QuestionListProps {
  questions: Question[];
  control: AnswerControl;
  draft: OpenDraft;
  flaggedQuestionIds: string[];
  /** Banners above the first question. */
  notices: ReactNode;
  /** The list scrolls to this question, then calls `onTargetHandled`. */
  targetQuestionId: string | undefined;
  onTargetHandled: () => void;
}

/** The visible questions of one section, virtualized. */
export function QuestionList({
  questions,
  control,
  draft,
  flaggedQuestionIds,
  notices,
  targetQuestionId,
  onTargetHandled,
}: QuestionListProps) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<Question>>(null);
  const [isLoaded, setIsLoaded] = useState(false);

  const scrollToQuestion = useEffectEvent((questionId: string) => {
    const index = questions.findIndex((question) => question.id === questionId);
    if (index >= 0) {
      const options = { index, viewOffset: -SPACING.sm, animated: !isMotionReduced };
      void listRef.current?.scrollToIndex(options);
    }
    onTargetHandled();
  });
  useEffect(() => {
    if (isLoaded && targetQuestionId !== undefined) scrollToQuestion(targetQuestionId);
  }, [isLoaded, targetQuestionId]);

  return (
    <List
      ref={listRef}
      testID="questions"
      data={questions}
      keyExtractor={(question) => question.id}
      getItemType={(question) => question.type}
      renderItem={({ item: question }) => (
        // The key prevents recycling, which would hand a focused field to another question.
        <QuestionCard
          key={question.id}
          question={question}
          control={control}
          draft={draft}
          isFlagged={flaggedQuestionIds.includes(question.id)}
        />
      )}
      ListHeaderComponent={
        <Column gap="md">
          {notices}
          {/* Adds a gap below the notices only if one of them renders. */}
          <View />
        </Column>
      }
      ListEmptyComponent={
        <StateMessage
          icon={ListChecks}
          title={t('form.section.noQuestions')}
          message={t('form.section.noQuestionsMessage')}
        />
      }
      onLoad={() => setIsLoaded(true)}
    />
  );
}
