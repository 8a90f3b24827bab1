import {
  type Answers,
  type FormSections,
  getVisibleQuestionIds,
  type Question,
} from '@orada/domain';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import type { DisplayPhoto } from '../../types/photos';
import { PhotoGrid } from '../photos/PhotoGrid';
import type { PhotoCollectionProps } from '../photos/PhotoViewer';
import { Column, List, ListCardItem, SectionHeader } from '../ui';
import { AnswerRow } from './AnswerRow';
import { listSectionRows, type SectionRow } from './sectionRows';

interface AnswerListProps<Photo> extends Omit<PhotoCollectionProps<Photo>, 'onDelete'> {
  template: FormSections;
  answers: Answers;
  /** Scrolls with the list. Its children are spaced like cards. */
  header?: ReactNode;
  /** Returns an `Icon` or an `IconButton` for the end of a question's row. */
  renderAccessory?: (question: Question) => ReactNode;
  onRefresh?: () => Promise<unknown>;
}

/** The visible questions and their answers by section, for a `Screen` that does not scroll. */
export function AnswerList<Photo extends DisplayPhoto & { questionId: string }>({
  template,
  answers,
  photos,
  header,
  renderAccessory,
  onRefresh,
  ...gridProps
}: AnswerListProps<Photo>) {
  const rows = useMemo(
    () => listSectionRows(template, getVisibleQuestionIds(template, answers)),
    [template, answers],
  );

  function renderRow(row: SectionRow) {
    if (row.type === 'title') {
      return (
        <View style={styles.title}>
          <SectionHeader title={row.title} />
        </View>
      );
    }
    const { question, isFirst, isLast } = row;
    const questionPhotos = photos.filter((photo) => photo.questionId === question.id);
    return (
      <ListCardItem isFirst={isFirst} isLast={isLast}>
        <AnswerRow
          question={question}
          value={answers[question.id]}
          photoGrid={
            questionPhotos.length > 0 && <PhotoGrid photos={questionPhotos} {...gridProps} />
          }
          accessory={renderAccessory?.(question)}
        />
      </ListCardItem>
    );
  }

  return (
    <List
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={({ item }) => renderRow(item)}
      ItemSeparatorComponent={null}
      ListHeaderComponent={<Column gap="md">{header}</Column>}
      onRefresh={onRefresh}
    />
  );
}

const styles = StyleSheet.create({
  title: { paddingVertical: SPACING.md },
});
