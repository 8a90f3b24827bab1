import { type Assignment, getJobStage, type Job, type JobStage } from '@orada/domain';
import Ban from 'lucide-react-native/icons/ban';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Clock from 'lucide-react-native/icons/clock';
import SearchX from 'lucide-react-native/icons/search-x';
import Send from 'lucide-react-native/icons/send';
import TimerOff from 'lucide-react-native/icons/timer-off';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useTranslation } from 'react-i18next';

import { useExpiredOfferCount } from '../../hooks/useJobOffers';
import { AssignmentStatusBadge } from '../common/AssignmentStatusBadge';
import { Badge, type BadgeProps } from '../ui';

const STAGE_STYLES: Record<JobStage, Omit<BadgeProps, 'label'>> = {
  not_sent: { icon: CircleDashed, tone: 'neutral' },
  offered: { icon: Send, tone: 'primary' },
  unmatched: { icon: SearchX, tone: 'warning' },
  no_active_offers: { icon: TimerOff, tone: 'warning' },
  reopened: { icon: Undo2, tone: 'warning' },
  window_ended: { icon: CalendarX, tone: 'danger' },
  assigned: { icon: UserCheck, tone: 'primary' },
  overdue: { icon: CircleAlert, tone: 'danger' },
  in_review: { icon: Clock, tone: 'primary' },
  completed: { icon: CircleCheck, tone: 'success' },
  cancelled: { icon: Ban, tone: 'neutral' },
};

interface JobStageBadgeProps {
  job: Job;
  assignment: Assignment | null;
  now: number;
}

export function JobStageBadge({ job, assignment, now }: JobStageBadgeProps) {
  const { t } = useTranslation();
  const expiredCount = useExpiredOfferCount(job, now);
  const stage = getJobStage(job, now);

  function getLabel(): string {
    if (stage === 'no_active_offers' && expiredCount > 0) {
      return t('adminJobs.expiredOffers', { count: expiredCount });
    }
    const isReleased = stage === 'reopened' && assignment?.cancelReason === 'released';
    return t(isReleased ? 'adminJobs.released' : `adminJobs.stages.${stage}`);
  }

  if (stage === 'assigned' && assignment) {
    return <AssignmentStatusBadge status={assignment.status} />;
  }
  return <Badge label={getLabel()} {...STAGE_STYLES[stage]} />;
}
