import type { Job } from '@orada/domain';
import Award from 'lucide-react-native/icons/award';
import Calendar from 'lucide-react-native/icons/calendar';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { formatCoordinates } from '../../i18n/numberFormatters';
import { FormSummaryCard } from '../common/FormSummaryCard';
import { SiteMap } from '../common/SiteMap';
import { Card, InfoRow, ListCard, SectionHeader, Text } from '../ui';

/** What the administrator entered: the site, the window, the brief and the form. */
export function JobDescription({ job }: { job: Job }) {
  const { t } = useTranslation();
  const { formatWindow } = useFormatters();
  return (
    <>
      <SectionHeader title={t('adminJobs.detail.visit')} />
      <SiteMap center={job} radiusM={job.radiusM} />
      <ListCard>
        <InfoRow icon={MapPin} title={job.address} subtitle={formatCoordinates(job)} />
        <InfoRow icon={Calendar} title={formatWindow(job)} subtitle={t('jobForm.window.label')} />
        {job.tags.length > 0 && (
          <InfoRow
            icon={Award}
            title={job.tags.map((tag) => t(`catalogue.expertise.${tag}`)).join(', ')}
            subtitle={t(
              job.requiresExpertise ? 'jobForm.expertise.required' : 'jobForm.expertise.label',
            )}
          />
        )}
      </ListCard>
      <SectionHeader title={t('jobForm.brief.label')} />
      <Card>
        <Text selectable>{job.brief}</Text>
      </Card>
      <FormSummaryCard form={job.form} radiusM={job.radiusM} />
    </>
  );
}
