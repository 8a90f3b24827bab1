import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import type { Editor } from '../../hooks/useTemplateEditor';
import { insertQuestions } from '../../services/templates/questionEdits';
import { createQuestion } from '../../services/templates/questionFields';
import { Banner, Button, ListCardItem, Row } from '../ui';
import { PasteQuestionsSheet } from './PasteQuestionsSheet';

/** The bottom of a section's card, which adds questions to it. */
export function SectionFooterRow({ editor, sectionId }: { editor: Editor; sectionId: string }) {
  const { t } = useTranslation();
  const [isPasting, setIsPasting] = useState(false);
  const error = editor.getError(sectionId, 'questions');

  function addQuestion() {
    const question = createQuestion(editor.createId());
    editor.editContent((content) => insertQuestions(content, sectionId, [question]));
    editor.selectNewItem(question.id);
  }

  return (
    <View style={styles.footer}>
      <ListCardItem isFirst={false} isLast>
        {error ? (
          <View style={styles.error}>
            <Banner tone="danger" message={error} />
          </View>
        ) : null}
        <Row wrap justify="space-between" lineGap="none">
          <Button
            variant="link"
            icon={Plus}
            label={t('templates.question.add')}
            onPress={addQuestion}
          />
          <Button
            variant="link"
            icon={ClipboardPaste}
            label={t('templates.paste.action')}
            onPress={() => setIsPasting(true)}
          />
        </Row>
      </ListCardItem>
      {isPasting && (
        <PasteQuestionsSheet
          editor={editor}
          sectionId={sectionId}
          onClose={() => setIsPasting(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingBottom: SPACING.md },
  error: { paddingTop: SPACING.md },
});
