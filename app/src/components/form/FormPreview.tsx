import type { TemplateContent } from '@orada/domain';
import Eye from 'lucide-react-native/icons/eye';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createMemoryDraft } from '../../store/openDraft';
import { Badge, Banner, ScreenHeader, showToast } from '../ui';
import { FormEditor } from './FormEditor';

interface FormPreviewProps {
  template: TemplateContent;
  onClose: () => void;
}

/** The form as an inspector sees it, with its answers held only in memory. It fills the screen. */
export function FormPreview({ template, onClose }: FormPreviewProps) {
  const { t } = useTranslation();
  const [questionId, setQuestionId] = useState<string>();
  const [draft] = useState(() =>
    createMemoryDraft(() => showToast({ tone: 'primary', message: t('form.preview.noPhotos') })),
  );
  return (
    <FormEditor
      template={template}
      draft={draft}
      target={{ questionId, setQuestionId }}
      header={
        <ScreenHeader
          title={template.name}
          onClose={onClose}
          trailing={<Badge icon={Eye} tone="primary" label={t('form.preview.badge')} />}
        />
      }
      notices={<Banner message={t('form.preview.message')} />}
      finishLabel={t('common.done')}
      onFinish={onClose}
    />
  );
}
