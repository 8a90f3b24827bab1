import { LIMITS } from '@orada/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Editor } from '../../hooks/useTemplateEditor';
import { parseQuestionList } from '../../services/templates/parseQuestionList';
import { pasteQuestions } from '../../services/templates/questionEdits';
import {
  type AnswerType,
  createQuestion,
  setAnswerType,
} from '../../services/templates/questionFields';
import { ConfirmSheet, TextField } from '../ui';
import { AnswerTypeField } from './AnswerTypeField';

interface PasteQuestionsSheetProps {
  editor: Editor;
  sectionId: string;
  onClose: () => void;
}

export function PasteQuestionsSheet({ editor, sectionId, onClose }: PasteQuestionsSheetProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [type, setType] = useState<AnswerType>('yes_no');
  const labels = parseQuestionList(text);
  const count = labels.length;

  function getDisabledReason(): string | null {
    if (count === 0) return t('templates.paste.empty');
    const limit = LIMITS.templateQuestionCount;
    const exceedsLimit = editor.questionsById.size + count > limit;
    return exceedsLimit ? t('templates.issues.too_many_questions', { limit }) : null;
  }

  function addQuestions() {
    const questions = labels.map((label) =>
      setAnswerType(t, createQuestion(editor.createId(), label), type),
    );
    onClose();
    editor.editContent((content) => pasteQuestions(content, sectionId, questions));
  }

  return (
    <ConfirmSheet
      title={t('templates.paste.action')}
      confirm={{
        label: count === 0 ? t('templates.paste.add') : t('templates.paste.confirm', { count }),
        onPress: addQuestions,
      }}
      disabledReason={getDisabledReason()}
      hasUnsavedInput={text !== ''}
      onClose={onClose}
    >
      <TextField
        label={t('templates.paste.label')}
        placeholder={t('templates.paste.placeholder')}
        hint={t('templates.paste.hint')}
        value={text}
        onChangeText={setText}
        multiline
        numberOfLines={6}
      />
      <AnswerTypeField value={type} onChange={setType} />
    </ConfirmSheet>
  );
}
