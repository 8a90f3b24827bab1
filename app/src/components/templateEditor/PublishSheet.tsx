import { type FormTemplate, summarizeTemplate } from '@orada/domain';
import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useTranslation } from 'react-i18next';

import type { OpenTemplate } from '../../hooks/useOpenTemplate';
import { usePublishTemplate } from '../../hooks/useTemplates';
import { formatFormSize } from '../../i18n/formSummaryTexts';
import { toTemplateContent } from '../../services/templates/draftContent';
import { ServerActionSheet } from '../common/ServerActionSheet';
import { Banner, InfoRow, showToast } from '../ui';

interface PublishSheetProps {
  openTemplate: OpenTemplate;
  onClose: () => void;
}

export function PublishSheet({ openTemplate, onClose }: PublishSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { drafts, draft, isPublished, conflictingVersion } = openTemplate;
  const { mutate, isPending, error } = usePublishTemplate(drafts);
  const form = summarizeTemplate(toTemplateContent(draft.content));
  const hasConflict = conflictingVersion !== null;
  const isErrorExplained = hasConflict && error?.reason === 'template_outdated';

  function leaveEditor({ name, version }: FormTemplate) {
    onClose();
    navigation.goBack();
    showToast({ message: t('templates.publish.done', { name, version }) });
  }

  // A newer version is replaced only if this sheet has named it.
  function publishDraft() {
    const baseVersion = conflictingVersion ?? draft.baseVersion;
    mutate({ ...draft, baseVersion }, { onSuccess: leaveEditor });
  }

  return (
    <ServerActionSheet
      title={t(isPublished ? 'templates.publish.editTitle' : 'templates.publish.newTitle')}
      message={t(isPublished ? 'templates.publish.editMessage' : 'templates.publish.newMessage')}
      confirmLabel={t(hasConflict ? 'templates.publish.replace' : 'templates.publish.confirm')}
      isDestructive={hasConflict}
      mutation={{ isPending, error: isErrorExplained ? null : error }}
      onConfirm={publishDraft}
      onClose={onClose}
    >
      {hasConflict ? (
        <Banner
          tone="danger"
          title={t('templates.editor.outdatedTitle')}
          message={t('templates.publish.replaceMessage', { version: conflictingVersion })}
        />
      ) : (
        <InfoRow icon={ClipboardList} title={form.name} subtitle={formatFormSize(t, form)} />
      )}
    </ServerActionSheet>
  );
}
