import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Editor } from '../../hooks/useTemplateEditor';
import { formatQuestionNumber } from '../../i18n/templateTexts';
import { type LocatedQuestion, moveQuestion } from '../../services/templates/questionEdits';
import { IconButton, Row, Text } from '../ui';

interface QuestionPositionBarProps {
  editor: Editor;
  locatedQuestion: LocatedQuestion;
}

/** The number of the selected question and the buttons that move it. */
export function QuestionPositionBar({ editor, locatedQuestion }: QuestionPositionBarProps) {
  const { t } = useTranslation();
  const { question, index, section, sectionIndex } = locatedQuestion;
  const isInLastSection = sectionIndex === editor.content.sections.length - 1;
  const title = t('templates.question.number', { number: formatQuestionNumber(locatedQuestion) });
  useAnnouncement(title);

  function moveByOffset(offset: -1 | 1) {
    editor.editContent((content) => moveQuestion(content, question.id, offset));
    // The list follows the question, so that the button stays under the finger.
    editor.selectItem(question.id);
  }

  return (
    <Row gap="none" style={styles.bar}>
      <Text role="heading" weight="bold" color="primary" fill>
        {title}
      </Text>
      <IconButton
        icon={ArrowUp}
        color="primary"
        label={t('templates.question.moveUp')}
        isDisabled={sectionIndex === 0 && index === 0}
        onPress={() => moveByOffset(-1)}
      />
      <IconButton
        icon={ArrowDown}
        color="primary"
        label={t('templates.question.moveDown')}
        isDisabled={isInLastSection && index === section.questions.length - 1}
        onPress={() => moveByOffset(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { marginRight: -SPACING.md },
});
