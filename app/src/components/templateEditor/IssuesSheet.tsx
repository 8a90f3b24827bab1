import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import type { Editor } from '../../hooks/useTemplateEditor';
import {
  formatItemName,
  formatQuestionNumber,
  formatTemplateIssue,
} from '../../i18n/templateTexts';
import type { EditorIssue } from '../../services/templates/editorIssues';
import { Column, Divider, Icon, Pressable, Row, Sheet, Text } from '../ui';

const MAX_UNVIRTUALIZED_ISSUE_COUNT = 20;

/** Lists what prevents publishing. Each row leads to its question, section or field. */
export function IssuesSheet({ editor, onClose }: { editor: Editor; onClose: () => void }) {
  const { t } = useTranslation();
  const { content, questionsById, issues } = editor;
  const isVirtualized = issues.length > MAX_UNVIRTUALIZED_ISSUE_COUNT;

  function describeSubject({ questionId, sectionIndex }: EditorIssue) {
    const locatedQuestion = questionId && questionsById.get(questionId);
    if (locatedQuestion) {
      return {
        location: t('templates.question.number', { number: formatQuestionNumber(locatedQuestion) }),
        name: formatItemName(t, 'question', locatedQuestion.question.label),
      };
    }
    if (sectionIndex !== undefined) {
      return {
        location: t('templates.section.number', { number: sectionIndex + 1 }),
        name: formatItemName(t, 'section', content.sections[sectionIndex]?.title ?? ''),
      };
    }
    return { location: t('jobForm.template.label'), name: formatItemName(t, 'form', content.name) };
  }

  function renderIssue(issue: EditorIssue, index: number) {
    const { location, name } = describeSubject(issue);
    return (
      <Pressable
        key={index}
        onPress={() => {
          onClose();
          editor.selectItem(issue.itemId);
        }}
      >
        <Divider />
        <Row style={styles.issue}>
          <Column fill>
            <Text variant="caption" color="textMuted">
              {location}
            </Text>
            <Text weight="medium" numberOfLines={3}>
              {name}
            </Text>
            <Text variant="caption" color="danger">
              {formatTemplateIssue(t, issue)}
            </Text>
          </Column>
          <Icon icon={ChevronRight} color="textMuted" size={18} />
        </Row>
      </Pressable>
    );
  }

  return (
    <Sheet
      title={t('templates.publish.issuesTitle', { count: issues.length })}
      isScrollable={!isVirtualized}
      onClose={onClose}
    >
      {isVirtualized ? (
        <FlatList
          data={issues}
          renderItem={({ item, index }) => renderIssue(item, index)}
          contentContainerStyle={styles.list}
        />
      ) : (
        <Column>{issues.map(renderIssue)}</Column>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  issue: { paddingVertical: SPACING.md },
  list: { padding: SPACING.lg, paddingTop: SPACING.xs },
});
