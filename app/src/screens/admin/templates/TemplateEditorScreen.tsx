import { TemplateEditor } from '../../../components/templateEditor/TemplateEditor';
import { TemplateLoader } from '../../../components/templates/TemplateLoaders';
import type { ScreenProps } from '../../../types/navigation';

export function TemplateEditorScreen({ route }: ScreenProps<'TemplateEditor'>) {
  return (
    <TemplateLoader templateId={route.params.templateId}>
      {(openTemplate) => <TemplateEditor openTemplate={openTemplate} />}
    </TemplateLoader>
  );
}
