import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { FormPreview } from '../../../components/form/FormPreview';
import { TemplateLoader } from '../../../components/templates/TemplateLoaders';
import { createPreviewTemplate } from '../../../services/templates/createPreviewTemplate';
import type { DraftContent } from '../../../services/templates/draftContent';
import type { ScreenProps } from '../../../types/navigation';

export function TemplatePreviewScreen({ navigation, route }: ScreenProps<'TemplatePreview'>) {
  return (
    <TemplateLoader templateId={route.params.templateId}>
      {({ draft }) => <DraftPreview content={draft.content} onClose={() => navigation.goBack()} />}
    </TemplateLoader>
  );
}

function DraftPreview({ content, onClose }: { content: DraftContent; onClose: () => void }) {
  const { t } = useTranslation();
  const template = useMemo(() => createPreviewTemplate(t, content), [t, content]);
  return <FormPreview template={template} onClose={onClose} />;
}
