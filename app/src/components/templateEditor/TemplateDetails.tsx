import { LIMITS } from '@orada/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { SPACING } from '../../constants/theme';
import type { OpenTemplate } from '../../hooks/useOpenTemplate';
import type { Editor } from '../../hooks/useTemplateEditor';
import { ConnectionBanner } from '../common/ConnectionBanner';
import { TemplateBadges } from '../templates/TemplateBadges';
import { Banner, Card, Column, Row, TextField } from '../ui';

interface TemplateDetailsProps {
  openTemplate: OpenTemplate;
  editor: Editor;
  onDiscard: () => void;
}

/** The status and the name of the form, above its sections. */
export function TemplateDetails({ openTemplate, editor, onDiscard }: TemplateDetailsProps) {
  const { t } = useTranslation();
  const { drafts, draft, hasEdits, conflictingVersion } = openTemplate;
  const hasSaveError = useStore(drafts.store, (state) => state.hasSaveError);
  return (
    <Column gap="md" style={styles.details}>
      <ConnectionBanner offlineMessage={hasSaveError ? undefined : t('templates.editor.offline')} />
      {conflictingVersion !== null && (
        <Banner
          tone="warning"
          title={t('templates.editor.outdatedTitle')}
          message={t('templates.editor.outdatedMessage', { version: conflictingVersion })}
          actions={[{ label: t('templates.discardEdits.action'), onPress: onDiscard }]}
        />
      )}
      <Card>
        <TextField
          label={t('templates.editor.name')}
          hint={t('templates.editor.nameHint')}
          value={editor.content.name}
          error={editor.getError(null, 'name')}
          maxLength={LIMITS.nameLength}
          onChangeText={(name) => editor.editContent((content) => ({ ...content, name }))}
        />
        <Row wrap>
          <TemplateBadges version={draft.baseVersion} hasEdits={hasEdits} />
        </Row>
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  details: { paddingBottom: SPACING.md },
});
