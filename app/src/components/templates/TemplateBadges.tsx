import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { Badge } from '../ui';

interface TemplateBadgesProps {
  /** 0 for a template that has never been published. */
  version: number;
  hasEdits: boolean;
}

/** The publication status, for a wrapping `Row`. */
export function TemplateBadges({ version, hasEdits }: TemplateBadgesProps) {
  const { t } = useTranslation();
  if (version === 0) {
    return <Badge icon={CircleDashed} tone="neutral" label={t('templates.status.unpublished')} />;
  }
  return (
    <>
      <Badge icon={CircleCheck} tone="success" label={t('templates.status.version', { version })} />
      {hasEdits && <Badge icon={Pencil} tone="warning" label={t('templates.status.edited')} />}
    </>
  );
}
