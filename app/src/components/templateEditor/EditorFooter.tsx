import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useOfflineReason } from '../../hooks/useConnection';
import type { OpenTemplate } from '../../hooks/useOpenTemplate';
import { ActionRow, Banner } from '../ui';

interface EditorFooterProps {
  openTemplate: OpenTemplate;
  /** An error of the template as a whole, such as an exceeded limit. */
  error: string | undefined;
  onPublish: () => void;
}

export function EditorFooter({ openTemplate, error, onPublish }: EditorFooterProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { drafts, draft, hasEdits } = openTemplate;
  const hasSaveError = useStore(drafts.store, (state) => state.hasSaveError);
  const offlineReason = useOfflineReason();
  const disabledReason = hasEdits ? offlineReason : t('templates.publish.noEdits');
  return (
    <>
      {hasSaveError && (
        <Banner
          tone="danger"
          message={t('form.save.errorMessage')}
          actions={[{ label: t('common.retry'), onPress: () => void drafts.retrySaves() }]}
        />
      )}
      {error ? <Banner tone="danger" message={error} /> : null}
      <ActionRow
        note={disabledReason}
        secondary={{
          icon: Eye,
          label: t('templates.editor.preview'),
          onPress: () => navigation.navigate('TemplatePreview', { templateId: draft.templateId }),
        }}
        primary={{
          label: t('templates.publish.action'),
          isDisabled: disabledReason !== null,
          onPress: onPublish,
        }}
      />
    </>
  );
}
