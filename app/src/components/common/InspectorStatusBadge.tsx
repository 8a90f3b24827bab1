import type { InspectorStatus } from '@orada/domain';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';

import { Badge, type BadgeProps } from '../ui';

const STATUS_STYLES: Record<InspectorStatus, Omit<BadgeProps, 'label'>> = {
  pending: { icon: Hourglass, tone: 'primary' },
  approved: { icon: BadgeCheck, tone: 'success' },
  rejected: { icon: CircleX, tone: 'danger' },
  suspended: { icon: CirclePause, tone: 'warning' },
};

export function InspectorStatusBadge({ status }: { status: InspectorStatus }) {
  const { t } = useTranslation();
  return <Badge label={t(`profile.status.${status}`)} {...STATUS_STYLES[status]} />;
}
