import type { FlashListRef } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';

import { SPACING } from '../../constants/theme';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { Editor } from '../../hooks/useTemplateEditor';
import { formatQuestionNumber } from '../../i18n/templateTexts';
import { describeCondition } from '../../services/templates/describeQuestion';
import type { DraftSection } from '../../services/templates/draftContent';
import type { LocatedQuestion } from '../../services/templates/questionEdits';
import { insertSection } from '../../services/templates/sectionEdits';
import { Button, List } from '../ui';
import { QuestionEditor } from './QuestionEditor';
import { QuestionSummary } from './QuestionSummary';
import { SectionFooterRow } from './SectionFooterRow';
import { SectionHeaderRow } from './SectionHeaderRow';

/** Leaves the end of the previous row in view, which shows where a moved question has arrived. */
const QUESTION_SCROLL_MARGIN = 72;

type EditorRow =
  | { type: 'header' | 'footer'; key: string; section: DraftSection; sectionIndex: number }
  | ({ type: 'question'; key: string } & LocatedQuestion);

function listRows({ content, collapsedSectionIds }: Editor): EditorRow[] {
  return content.sections.flatMap((section, sectionIndex): EditorRow[] => {
    const header: EditorRow = { type: 'header', key: section.id, section, sectionIndex };
    if (collapsedSectionIds.includes(section.id)) return [header];
    const questionRows = section.questions.map((question, index): EditorRow => ({
      type: 'question',
      key: question.id,
      question,
      index,
      section,
      sectionIndex,
    }));
    return [header, ...questionRows, { ...header, type: 'footer', key: `${section.id}/footer` }];
  });
}

/** The sections and their questions as one virtualized list. */
export function EditorList({ editor, header }: { editor: Editor; header: ReactElement }) {
  const { t } = useTranslation();
  const animated = !useReducedMotion();
  const listRef = useRef<FlashListRef<EditorRow>>(null);
  const rows = listRows(editor);
  const { selection } = editor;
  const [initialSelection] = useState(selection);
  // Summaries quote the options of other questions. They follow a rename after a pause in typing.
  const quotedQuestionsById = useDebouncedValue(editor.questionsById);

  const scrollToItem = useEffectEvent((itemId: string | null) => {
    const index = rows.findIndex(({ key }) => key === itemId);
    const margin = rows[index]?.type === 'question' ? QUESTION_SCROLL_MARGIN : SPACING.sm;
    if (index < 0) listRef.current?.scrollToOffset({ offset: 0, animated });
    else void listRef.current?.scrollToIndex({ index, viewOffset: -margin, animated });
  });
  useEffect(() => {
    if (selection && selection !== initialSelection) scrollToItem(selection.itemId);
  }, [initialSelection, selection]);

  function addSection() {
    const id = editor.createId();
    editor.editContent((content) => insertSection(content, { id, title: '', questions: [] }));
    editor.selectNewItem(id);
  }

  function renderQuestion(locatedQuestion: LocatedQuestion) {
    const { question } = locatedQuestion;
    if (question.id === selection?.itemId) {
      return <QuestionEditor key={question.id} editor={editor} locatedQuestion={locatedQuestion} />;
    }
    return (
      <QuestionSummary
        question={question}
        number={formatQuestionNumber(locatedQuestion)}
        conditionText={describeCondition(t, question, quotedQuestionsById)}
        error={editor.getError(question.id)}
        onSelect={editor.selectItem}
      />
    );
  }

  // The keys prevent recycling, which would hand a focused field or an open sheet to another item.
  function renderRow(row: EditorRow) {
    const { key, section, sectionIndex } = row;
    switch (row.type) {
      case 'header':
        return (
          <SectionHeaderRow key={key} editor={editor} section={section} index={sectionIndex} />
        );
      case 'question':
        return renderQuestion(row);
      case 'footer':
        return <SectionFooterRow key={key} editor={editor} sectionId={section.id} />;
    }
  }

  return (
    <List
      ref={listRef}
      testID="editor-list"
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={({ item }) => renderRow(item)}
      ItemSeparatorComponent={null}
      ListHeaderComponent={header}
      ListFooterComponent={
        <Button
          variant="secondary"
          icon={Plus}
          label={t('templates.section.add')}
          onPress={addSection}
        />
      }
    />
  );
}
