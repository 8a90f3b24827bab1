import { isChoiceType } from '@orada/domain';
import { useTranslation } from 'react-i18next';

import { RADIUS, SPACING } from '../../constants/theme';
import { createStyleHook } from '../../contexts/ThemeContext';
import type { Editor } from '../../hooks/useTemplateEditor';
import type { DraftQuestion } from '../../services/templates/draftContent';
import { type LocatedQuestion, updateQuestion } from '../../services/templates/questionEdits';
import {
  type AnswerType,
  getAnswerType,
  setAnswerType,
  setRequired,
} from '../../services/templates/questionFields';
import { showUndoToast } from '../common/showUndoToast';
import { Column, ListCardItem, SwitchRow, TextField } from '../ui';
import { AnswerTypeField } from './AnswerTypeField';
import { ConditionField } from './ConditionField';
import { OptionFields } from './OptionFields';
import { PhotoCountFields } from './PhotoCountFields';
import { QuestionActions } from './QuestionActions';
import { QuestionPositionBar } from './QuestionPositionBar';

interface QuestionEditorProps {
  editor: Editor;
  locatedQuestion: LocatedQuestion;
}

/** The fields of the selected question. */
export function QuestionEditor({ editor, locatedQuestion }: QuestionEditorProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { question } = locatedQuestion;

  function editQuestion(edit: (question: DraftQuestion) => DraftQuestion) {
    editor.editContent((content) => updateQuestion(content, question.id, edit));
  }

  function changeType(answerType: AnswerType) {
    const { type, options } = question;
    editQuestion((current) => setAnswerType(t, current, answerType));
    if (answerType === 'yes_no_na' && isChoiceType(type) && options.some(({ text }) => text)) {
      showUndoToast(t, t('templates.options.replaced'), () =>
        editQuestion((current) => ({ ...current, type, options })),
      );
    }
  }

  const fieldProps = { editor, question, onEdit: editQuestion };
  return (
    <ListCardItem isFirst={false} isLast={false}>
      <Column testID="question-editor" style={styles.panel}>
        <QuestionPositionBar editor={editor} locatedQuestion={locatedQuestion} />
        <Column gap="md">
          <TextField
            label={t('templates.question.label')}
            isLabelHidden
            placeholder={t('templates.question.labelPlaceholder')}
            hint={question.type === 'photo' ? t('templates.question.photoLabelHint') : undefined}
            value={question.label}
            error={editor.getError(question.id, 'label')}
            autoFocus={editor.isNewItem(question.id) && question.label === ''}
            multiline
            submitBehavior="blurAndSubmit"
            enterKeyHint="done"
            onChangeText={(label) => editQuestion((current) => ({ ...current, label }))}
          />
          <AnswerTypeField value={getAnswerType(t, question)} onChange={changeType} />
          {isChoiceType(question.type) && <OptionFields {...fieldProps} />}
          {question.type === 'photo' && <PhotoCountFields {...fieldProps} />}
          <ConditionField {...fieldProps} />
          <SwitchRow
            label={t('templates.question.required')}
            value={question.required}
            onChange={(required) => editQuestion((current) => setRequired(current, required))}
          />
        </Column>
        <QuestionActions editor={editor} locatedQuestion={locatedQuestion} />
      </Column>
    </ListCardItem>
  );
}

const useStyles = createStyleHook((colors) => ({
  // Extends into the card's padding, which leaves the fields more width on a narrow phone.
  panel: {
    marginHorizontal: -SPACING.sm,
    marginVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.button,
    borderWidth: 2,
    borderColor: colors.primary,
  },
}));
