import { useNavigation } from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type OpenTemplate, useOpenTemplate } from '../../hooks/useOpenTemplate';
import { useTemplateDrafts } from '../../hooks/useTemplates';
import type { TemplateDrafts } from '../../services/templates/TemplateDrafts';
import { DocumentFallbackScreen } from '../common/DocumentFallbackScreen';
import { StorageErrorMessage } from '../common/StorageErrorMessage';
import { ListSkeleton, Screen, ScreenHeader } from '../ui';

/** Shows a whole screen until the drafts have been read from this phone. */
export function DraftsLoader({ children }: { children: (drafts: TemplateDrafts) => ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useTemplateDrafts();
  if (query.data) return children(query.data);
  return (
    <Screen
      header={<ScreenHeader title={t('templates.title')} onBack={() => navigation.goBack()} />}
    >
      {query.isError ? (
        <StorageErrorMessage onRetry={() => void query.refetch()} />
      ) : (
        <ListSkeleton lineCount={1} />
      )}
    </Screen>
  );
}

interface TemplateLoaderProps {
  templateId: string;
  children: (openTemplate: OpenTemplate) => ReactNode;
}

function ContentLoader({
  drafts,
  templateId,
  children,
}: TemplateLoaderProps & { drafts: TemplateDrafts }) {
  const { t } = useTranslation();
  const { query, openTemplate } = useOpenTemplate(drafts, templateId);
  if (openTemplate) return children(openTemplate);
  return (
    <DocumentFallbackScreen
      title={t('templates.editor.title')}
      query={query}
      skeleton={<ListSkeleton lineCount={3} />}
      missingState={{
        icon: FileX,
        title: t('connection.loadFailedTitle'),
        message: t('refusals.not_found'),
      }}
    />
  );
}

/** Shows a whole screen until the draft or the latest version of a template is available. */
export function TemplateLoader(props: TemplateLoaderProps) {
  return <DraftsLoader>{(drafts) => <ContentLoader drafts={drafts} {...props} />}</DraftsLoader>;
}
