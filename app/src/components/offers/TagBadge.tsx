import type { ExpertiseTag } from '@orada/domain';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Tag from 'lucide-react-native/icons/tag';
import { useTranslation } from 'react-i18next';

import { Badge } from '../ui';

interface TagBadgeProps {
  tag: ExpertiseTag;
  /** Whether the inspector has this expertise. */
  isShared: boolean;
}

export function TagBadge({ tag, isShared }: TagBadgeProps) {
  const { t } = useTranslation();
  return (
    <Badge
      icon={isShared ? BadgeCheck : Tag}
      label={t(`catalogue.expertise.${tag}`)}
      tone={isShared ? 'success' : 'neutral'}
    />
  );
}
