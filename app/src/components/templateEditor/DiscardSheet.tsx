import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { OpenTemplate } from '../../hooks/useOpenTemplate';
import { ConfirmSheet } from '../ui';

interface DiscardSheetProps {
  openTemplate: OpenTemplate;
  onClose: () => void;
}

/** Discards the edits to a published form, or all of a form that was never published. */
export function DiscardSheet({ openTemplate, onClose }: DiscardSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { drafts, draft, isPublished } = openTemplate;
  const textGroup = isPublished ? 'discardEdits' : 'deleteDraft';

  function discardDraft() {
    onClose();
    if (!isPublished) navigation.goBack();
    drafts.removeDraft(draft.templateId);
  }

  return (
    <ConfirmSheet
      title={t(`templates.${textGroup}.title`)}
      message={t(`templates.${textGroup}.message`)}
      confirm={{
        label: t(isPublished ? 'common.discardChanges.confirm' : 'common.delete'),
        variant: 'danger',
        onPress: discardDraft,
      }}
      onClose={onClose}
    />
  );
}
