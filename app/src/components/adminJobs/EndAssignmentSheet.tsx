import { type Assignment, getOverdueTime, MINUTE_MS } from '@orada/domain';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { ReasonSheet } from '../common/ReasonSheet';
import { Banner } from '../ui';

interface EndAssignmentSheetProps extends Omit<ComponentProps<typeof ReasonSheet>, 'fieldLabel'> {
  assignment: Assignment;
}

/** Asks for the reason that the inspector will see, and warns of a form that can still arrive. */
export function EndAssignmentSheet({ assignment, ...sheetProps }: EndAssignmentSheetProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const overdueTime = getOverdueTime(assignment.job);
  const canFormArrive = useNow(MINUTE_MS) < overdueTime;
  return (
    <ReasonSheet
      isDestructive
      fieldLabel={t('adminJobs.reasonLabel')}
      dismissLabel={t('adminJobs.keep')}
      notice={
        canFormArrive && (
          <Banner
            tone="warning"
            title={t('adminJobs.offlineForm.title')}
            message={t('adminJobs.offlineForm.message', {
              time: formatDateTime(overdueTime, 'inline'),
            })}
          />
        )
      }
      {...sheetProps}
    />
  );
}
