import type { FormProgress, FormSections } from '@orada/domain';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { Button, type ButtonProps, Sheet } from '../ui';
import { SectionPickerRow } from './SectionPickerRow';

/** With more sections, the sheet is full height and starts at the open one. */
const MAX_COMPACT_SECTION_COUNT = 8;

interface SectionPickerSheetProps {
  template: FormSections;
  progress: FormProgress;
  sectionIndex: number;
  flaggedQuestionIds: string[];
  /** Offered once the form is complete, so that a correction need not page to the last section. */
  finishAction: ButtonProps;
  onSelect: (sectionIndex: number) => void;
  onClose: () => void;
}

export function SectionPickerSheet({
  template,
  progress,
  sectionIndex,
  flaggedQuestionIds,
  finishAction,
  onSelect,
  onClose,
}: SectionPickerSheetProps) {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);
  const isCompact = template.sections.length <= MAX_COMPACT_SECTION_COUNT;

  function scrollToRow({ nativeEvent: { layout } }: LayoutChangeEvent) {
    scrollViewRef.current?.scrollTo({ y: Math.max(layout.y - layout.height, 0), animated: false });
  }

  const rows = template.sections.map(({ title, questions }, index) => {
    const sectionProgress = progress.sections[index];
    const isSelected = index === sectionIndex;
    return (
      sectionProgress && (
        <View key={index} onLayout={isSelected ? scrollToRow : undefined}>
          <SectionPickerRow
            sectionNumber={index + 1}
            title={title}
            progress={sectionProgress}
            isFlagged={questions.some(({ id }) => flaggedQuestionIds.includes(id))}
            isSelected={isSelected}
            onPress={() => onSelect(index)}
          />
        </View>
      )
    );
  });

  return (
    <Sheet
      title={t('form.section.pickerTitle')}
      isScrollable={isCompact}
      footer={progress.issueCount === 0 && <Button style={styles.finish} {...finishAction} />}
      onClose={onClose}
    >
      {isCompact ? (
        <View role="radiogroup">{rows}</View>
      ) : (
        <ScrollView ref={scrollViewRef} role="radiogroup" contentContainerStyle={styles.list}>
          {rows}
        </ScrollView>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { padding: SPACING.lg, paddingTop: SPACING.xs },
  finish: { marginTop: SPACING.sm },
});
