import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import type { Editor } from '../../hooks/useTemplateEditor';
import { formatItemName } from '../../i18n/templateTexts';
import type { DraftSection } from '../../services/templates/draftContent';
import {
  copySection,
  insertSection,
  moveSection,
  removeSection,
} from '../../services/templates/sectionEdits';
import { showUndoToast } from '../common/showUndoToast';
import { Column, MenuAction, Sheet } from '../ui';

interface SectionMenuSheetProps {
  editor: Editor;
  section: DraftSection;
  index: number;
  onClose: () => void;
}

export function SectionMenuSheet({ editor, section, index, onClose }: SectionMenuSheetProps) {
  const { t } = useTranslation();
  const sectionCount = editor.content.sections.length;

  function moveByOffset(offset: -1 | 1) {
    onClose();
    editor.editContent((content) => moveSection(content, section.id, offset));
    // Selecting would expand the section, and collapsed sections are easier to reorder.
    if (!editor.collapsedSectionIds.includes(section.id)) editor.selectItem(section.id);
  }

  function duplicateSection() {
    onClose();
    const copy = copySection(section, editor.createId);
    editor.editContent((content) => insertSection(content, copy, index + 1));
    editor.selectItem(copy.id);
  }

  function deleteSection() {
    onClose();
    editor.editContent((content) => removeSection(content, section.id));
    showUndoToast(t, t('templates.section.deleted'), () =>
      editor.editContent((content) => insertSection(content, section, index)),
    );
  }

  return (
    <Sheet title={formatItemName(t, 'section', section.title)} onClose={onClose}>
      <Column>
        {index > 0 && (
          <MenuAction
            icon={ArrowUp}
            label={t('templates.section.moveUp')}
            onPress={() => moveByOffset(-1)}
          />
        )}
        {index < sectionCount - 1 && (
          <MenuAction
            icon={ArrowDown}
            label={t('templates.section.moveDown')}
            onPress={() => moveByOffset(1)}
          />
        )}
        <MenuAction
          icon={Copy}
          label={t('templates.section.duplicate')}
          onPress={duplicateSection}
        />
        {sectionCount > 1 && (
          <MenuAction
            isDestructive
            icon={Trash}
            label={t('templates.section.delete')}
            onPress={deleteSection}
          />
        )}
      </Column>
    </Sheet>
  );
}
