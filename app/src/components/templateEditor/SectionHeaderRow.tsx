import { LIMITS } from '@orada/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../../constants/theme';
import type { Editor } from '../../hooks/useTemplateEditor';
import { formatItemName } from '../../i18n/templateTexts';
import type { DraftSection } from '../../services/templates/draftContent';
import { updateSection } from '../../services/templates/sectionEdits';
import { Column, Icon, IconButton, ListCardItem, Pressable, Row, Text, TextField } from '../ui';
import { SectionMenuSheet } from './SectionMenuSheet';

interface SectionHeaderRowProps {
  editor: Editor;
  section: DraftSection;
  index: number;
}

/** The top of a section's card, and all of it while the section is collapsed. */
export function SectionHeaderRow({ editor, section, index }: SectionHeaderRowProps) {
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isCollapsed = editor.collapsedSectionIds.includes(section.id);
  const number = index + 1;
  const numberText = t('templates.section.number', { number });
  const countText = t('formSummary.questions', { count: section.questions.length });

  function setTitle(title: string) {
    editor.editContent((content) =>
      updateSection(content, section.id, (current) => ({ ...current, title })),
    );
  }

  return (
    <View style={isCollapsed && styles.collapsed}>
      <ListCardItem isFirst isLast={isCollapsed}>
        <Row gap="none" style={styles.bar}>
          <Pressable
            testID="section-toggle"
            aria-expanded={!isCollapsed}
            onPress={() => editor.toggleSection(section.id)}
            style={styles.toggle}
          >
            <Icon icon={isCollapsed ? ChevronRight : ChevronDown} color="primary" />
            <Column fill>
              <Text variant="cardTitle">
                {isCollapsed ? formatItemName(t, 'section', section.title) : numberText}
              </Text>
              <Text variant="caption" color="textMuted">
                {isCollapsed ? `${numberText} · ${countText}` : countText}
              </Text>
            </Column>
          </Pressable>
          <IconButton
            icon={Ellipsis}
            color="textMuted"
            label={t('templates.section.menu', { number })}
            onPress={() => setIsMenuOpen(true)}
          />
        </Row>
        {!isCollapsed && (
          <View style={styles.title}>
            <TextField
              label={t('templates.section.title', { number })}
              isLabelHidden
              placeholder={t('templates.section.titlePlaceholder')}
              value={section.title}
              error={editor.getError(section.id, 'title')}
              maxLength={LIMITS.nameLength}
              autoFocus={editor.isNewItem(section.id) && section.title === ''}
              onChangeText={setTitle}
            />
          </View>
        )}
      </ListCardItem>
      {isMenuOpen && (
        <SectionMenuSheet
          editor={editor}
          section={section}
          index={index}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  collapsed: { paddingBottom: SPACING.md },
  bar: { marginRight: -SPACING.md },
  toggle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.touchTarget,
    paddingVertical: SPACING.sm,
  },
  title: { paddingBottom: SPACING.lg },
});
