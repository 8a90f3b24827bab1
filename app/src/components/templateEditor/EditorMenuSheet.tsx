import { StackActions, useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import type { OpenTemplate } from '../../hooks/useOpenTemplate';
import { formatItemName } from '../../i18n/templateTexts';
import { Column, MenuAction, Sheet, showToast } from '../ui';

interface EditorMenuSheetProps {
  openTemplate: OpenTemplate;
  onDiscard: () => void;
  onClose: () => void;
}

export function EditorMenuSheet({ openTemplate, onDiscard, onClose }: EditorMenuSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { drafts, draft, hasEdits, isPublished } = openTemplate;

  function openCopy() {
    const name = t('templates.editor.copyName', {
      name: formatItemName(t, 'form', draft.content.name),
    });
    const templateId = drafts.createDraft({ ...draft.content, name });
    onClose();
    navigation.dispatch(StackActions.replace('TemplateEditor', { templateId }));
    showToast({ message: t('templates.editor.duplicated') });
  }

  return (
    <Sheet title={t('common.moreActions')} onClose={onClose}>
      <Column>
        <MenuAction icon={Copy} label={t('templates.editor.duplicate')} onPress={openCopy} />
        {hasEdits && (
          <MenuAction
            isDestructive
            icon={Trash}
            label={t(
              isPublished ? 'templates.discardEdits.action' : 'templates.deleteDraft.action',
            )}
            onPress={onDiscard}
          />
        )}
      </Column>
    </Sheet>
  );
}
