import type { AssignmentStatus } from '@orada/domain';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Pencil from 'lucide-react-native/icons/pencil';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useTranslation } from 'react-i18next';

import { Badge, type BadgeProps } from '../ui';

const STATUS_STYLES: Record<AssignmentStatus, Omit<BadgeProps, 'label'>> = {
  assigned: { icon: UserCheck, tone: 'primary' },
  in_progress: { icon: Pencil, tone: 'primary' },
  submitted: { icon: Clock, tone: 'primary' },
  returned: { icon: Undo2, tone: 'warning' },
  approved: { icon: CircleCheck, tone: 'success' },
  cancelled: { icon: Ban, tone: 'neutral' },
};

export function AssignmentStatusBadge({ status }: { status: AssignmentStatus }) {
  const { t } = useTranslation();
  return <Badge label={t(`catalogue.assignmentStatus.${status}`)} {...STATUS_STYLES[status]} />;
}
