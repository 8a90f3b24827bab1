import { useNavigation } from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type OpenTemplate, useOpenTemplate } from '../../hooks/useOpenTemplate';
import { useTemplateDrafts } from '../../hooks/useTemplates';
import type { TemplateDrafts } from '../../services/templates/TemplateDrafts';
import { QueryFallback } from '../shared/QueryFallback';
import { ListSkeleton, Screen, ScreenHeader, StateMessage } from '../ui';

function FallbackScreen({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      header={<ScreenHeader title={t('templates.title')} onBack={() => navigation.goBack()} />}
    >
      {children}
    </Screen>
  );
}

/** Shows a whole screen until the drafts have been read from this phone. */
export function DraftsLoader({ children }: { children: (drafts: TemplateDrafts) => ReactNode }) {
  const { t } = useTranslation();
  const query = useTemplateDrafts();
  if (query.data) return children(query.data);
  return (
    <FallbackScreen>
      {query.isError ? (
        <StateMessage
          icon={HardDrive}
          tone="danger"
          title={t('errors.storageTitle')}
          message={t('errors.storageMessage')}
          action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
        />
      ) : (
        <ListSkeleton lineCount={1} />
      )}
    </FallbackScreen>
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
    <FallbackScreen>
      {query.data === null ? (
        <StateMessage
          icon={FileX}
          tone="neutral"
          title={t('connection.loadFailedTitle')}
          message={t('refusals.not_found')}
        />
      ) : (
        <QueryFallback query={query} skeleton={<ListSkeleton lineCount={3} />} />
      )}
    </FallbackScreen>
  );
}

/** Shows a whole screen until the draft or the latest version of a template is available. */
export function TemplateLoader(props: TemplateLoaderProps) {
  return <DraftsLoader>{(drafts) => <ContentLoader drafts={drafts} {...props} />}</DraftsLoader>;
}
