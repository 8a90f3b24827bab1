import { calculateDistanceM, type JobSnapshot } from '@orada/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { useCurrentPosition } from '../../hooks/usePosition';
import { formatCoordinates } from '../../i18n/numberFormatters';
import { FormSummaryCard } from '../common/FormSummaryCard';
import { Column, InfoRow, ListCard, SectionHeader, Text } from '../ui';

/** Where and when the visit is, and what it asks for. */
export function JobFacts({ job }: { job: JobSnapshot }) {
  const { t } = useTranslation();
  const { formatDistance, formatWindow } = useFormatters();
  const { data: position } = useCurrentPosition();
  const locationParts = [formatCoordinates(job)];
  if (position) {
    const distance = formatDistance(calculateDistanceM(position, job));
    locationParts.unshift(t('myJobs.detail.distance', { distance }));
  }
  return (
    <>
      <ListCard>
        <InfoRow icon={MapPin} title={job.address} subtitle={locationParts.join('\n')} />
        <InfoRow
          icon={Calendar}
          title={formatWindow(job)}
          subtitle={t('submitCheck.conditions.window')}
        />
      </ListCard>
      {job.brief ? (
        <Column gap="xs">
          <SectionHeader title={t('myJobs.detail.brief')} />
          <Text color="textMuted" selectable>
            {job.brief}
          </Text>
        </Column>
      ) : null}
      <FormSummaryCard form={job.form} radiusM={job.radiusM} />
    </>
  );
}
