import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { OpenTemplate } from '../../hooks/useOpenTemplate';
import { useTemplateEditor } from '../../hooks/useTemplateEditor';
import { IconButton, Screen, ScreenHeader, SheetSequence } from '../ui';
import { DiscardSheet } from './DiscardSheet';
import { EditorFooter } from './EditorFooter';
import { EditorList } from './EditorList';
import { EditorMenuSheet } from './EditorMenuSheet';
import { IssuesSheet } from './IssuesSheet';
import { PublishSheet } from './PublishSheet';
import { TemplateDetails } from './TemplateDetails';

type SheetName = 'menu' | 'discard' | 'issues' | 'publish';

/** Edits one template. It fills the screen. */
export function TemplateEditor({ openTemplate }: { openTemplate: OpenTemplate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const editor = useTemplateEditor(openTemplate);
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const { isPublished, removeRedundantDraft } = openTemplate;
  const closeSheet = () => setSheetName(null);

  useEffect(
    () => navigation.addListener('beforeRemove', removeRedundantDraft),
    [navigation, removeRedundantDraft],
  );

  function startPublishing() {
    const hasIssues = editor.issues.length > 0;
    if (hasIssues) editor.showAllIssues();
    setSheetName(hasIssues ? 'issues' : 'publish');
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={t(isPublished ? 'templates.editor.title' : 'templates.new')}
          onBack={() => navigation.goBack()}
          trailing={
            <IconButton
              icon={Ellipsis}
              label={t('common.moreActions')}
              onPress={() => setSheetName('menu')}
            />
          }
        />
      }
      footer={
        <EditorFooter
          openTemplate={openTemplate}
          error={editor.getError(null, 'sections')}
          onPublish={startPublishing}
        />
      }
    >
      <EditorList
        editor={editor}
        header={
          <TemplateDetails
            openTemplate={openTemplate}
            editor={editor}
            onDiscard={() => setSheetName('discard')}
          />
        }
      />
      {sheetName && (
        <SheetSequence>
          {sheetName === 'menu' && (
            <EditorMenuSheet
              openTemplate={openTemplate}
              onDiscard={() => setSheetName('discard')}
              onClose={closeSheet}
            />
          )}
          {sheetName === 'discard' && (
            <DiscardSheet openTemplate={openTemplate} onClose={closeSheet} />
          )}
          {sheetName === 'issues' && <IssuesSheet editor={editor} onClose={closeSheet} />}
          {sheetName === 'publish' && (
            <PublishSheet openTemplate={openTemplate} onClose={closeSheet} />
          )}
        </SheetSequence>
      )}
    </Screen>
  );
}
