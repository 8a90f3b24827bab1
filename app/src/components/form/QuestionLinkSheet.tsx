import type { FormSections, Question } from '@orada/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { FlatList, StyleSheet } from 'react-native';

import { SIZES, SPACING } from '../../constants/theme';
import { Column, Divider, Icon, Pressable, Row, Sheet, Text } from '../ui';
import { listSectionRows, type SectionRow } from './sectionRows';

const MAX_UNVIRTUALIZED_ROW_COUNT = 20;

interface QuestionLinkSheetProps {
  title: string;
  message: string;
  template: FormSections;
  questionIds: string[];
  getError?: (question: Question) => string | undefined;
  /** `onClose` is called before it. */
  onSelect: (questionId: string) => void;
  onClose: () => void;
}

/** Links to questions, grouped by section. */
export function QuestionLinkSheet({
  message,
  template,
  questionIds,
  getError,
  onSelect,
  ...sheetProps
}: QuestionLinkSheetProps) {
  const rows = listSectionRows(template, new Set(questionIds));
  const intro = <Text color="textMuted">{message}</Text>;

  function renderRow(row: SectionRow) {
    if (row.type === 'title') {
      return (
        <Text key={row.key} role="heading" weight="bold" style={styles.title}>
          {row.title}
        </Text>
      );
    }
    const error = getError?.(row.question);
    return (
      <Pressable
        key={row.key}
        onPress={() => {
          sheetProps.onClose();
          onSelect(row.question.id);
        }}
      >
        <Divider />
        <Row style={styles.link}>
          <Column fill>
            <Text>{row.question.label}</Text>
            {error ? (
              <Text variant="caption" color="danger">
                {error}
              </Text>
            ) : null}
          </Column>
          <Icon icon={ChevronRight} color="textMuted" size={18} />
        </Row>
      </Pressable>
    );
  }

  if (rows.length <= MAX_UNVIRTUALIZED_ROW_COUNT) {
    return (
      <Sheet {...sheetProps}>
        <Column>
          {intro}
          {rows.map(renderRow)}
        </Column>
      </Sheet>
    );
  }
  return (
    <Sheet isScrollable={false} {...sheetProps}>
      <FlatList
        data={rows}
        renderItem={({ item }) => renderRow(item)}
        ListHeaderComponent={intro}
        contentContainerStyle={styles.list}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  link: { minHeight: SIZES.touchTarget, paddingVertical: 10 },
  list: { padding: SPACING.lg, paddingTop: SPACING.xs },
});
