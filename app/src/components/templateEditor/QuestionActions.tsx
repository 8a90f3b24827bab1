import Copy from 'lucide-react-native/icons/copy';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import type { Editor } from '../../hooks/useTemplateEditor';
import { formatItemName } from '../../i18n/templateTexts';
import {
  duplicateQuestion,
  type LocatedQuestion,
  removeQuestion,
  setQuestionPosition,
} from '../../services/templates/questionEdits';
import { showUndoToast } from '../common/showUndoToast';
import { Button, Divider, IconButton, PickerSheet, Row } from '../ui';

interface QuestionActionsProps {
  editor: Editor;
  locatedQuestion: LocatedQuestion;
}

export function QuestionActions({ editor, locatedQuestion }: QuestionActionsProps) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { question, index, section } = locatedQuestion;
  const { sections } = editor.content;

  function deleteQuestion() {
    editor.editContent((content) => removeQuestion(content, question.id));
    showUndoToast(t, t('templates.question.deleted'), () =>
      editor.editContent((content) => setQuestionPosition(content, question, section.id, index)),
    );
  }

  function addCopy() {
    const copyId = editor.createId();
    editor.editContent((content) => duplicateQuestion(content, question.id, copyId));
    editor.selectItem(copyId);
  }

  function moveToSection(sectionId: string) {
    if (sectionId === section.id) return;
    editor.editContent((content) => setQuestionPosition(content, question, sectionId));
    editor.selectItem(question.id);
  }

  return (
    <>
      <Divider />
      <Row gap="none" style={styles.actions}>
        <IconButton
          icon={Trash}
          color="danger"
          label={t('templates.question.delete')}
          onPress={deleteQuestion}
        />
        <IconButton
          icon={Copy}
          color="primary"
          label={t('templates.question.duplicate')}
          onPress={addCopy}
        />
        {sections.length > 1 && (
          <IconButton
            icon={FolderInput}
            color="primary"
            label={t('templates.question.moveToSection')}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
        <Button
          variant="link"
          label={t('common.done')}
          onPress={editor.clearSelection}
          style={styles.done}
        />
      </Row>
      {isPickerOpen && (
        <PickerSheet
          title={t('templates.question.moveToSection')}
          options={sections.map(({ id, title }, sectionIndex) => ({
            value: id,
            label: formatItemName(t, 'section', title),
            description: t('templates.section.number', { number: sectionIndex + 1 }),
          }))}
          value={section.id}
          onSelect={moveToSection}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { marginLeft: -SPACING.md },
  done: { marginLeft: 'auto' },
});
