import { calculateDistanceM, type JobTerms, toTurkiyeTime } from '@orada/domain';
import { useTranslation } from 'react-i18next';

import { useInspector } from '../../hooks/useAccount';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useDistanceOrigin } from '../../hooks/useOffers';
import { useServerFormatters } from '../../hooks/useServerClock';
import { FormSummaryCard } from '../common/FormSummaryCard';
import { JobHeading } from '../common/JobHeading';
import { SiteMap } from '../common/SiteMap';
import { Card, Column, Row, StatRow, Text } from '../ui';
import { TagBadge } from './TagBadge';

/** Everything that an inspector reviews before deciding. */
export function OfferTerms({ job }: { job: JobTerms }) {
  const { t } = useTranslation();
  const { formatDateTime, formatDay, formatDistance } = useServerFormatters();
  const { expertise } = useInspector();
  const { origin, isFromHome } = useDistanceOrigin();
  const isLargeText = useIsLargeText();
  // Two lines keep the three columns side by side for any date.
  const formatDayAndTime = (instant: number) =>
    isLargeText ? formatDateTime(instant) : `${formatDay(instant)}\n${toTurkiyeTime(instant)}`;
  return (
    <>
      <SiteMap center={job} radiusM={job.radiusM} />
      <JobHeading
        size="page"
        title={t(`catalogue.category.${job.companyCategory}`)}
        subtitle={job.address}
        feeMinor={job.feeMinor}
      />
      <Card>
        <StatRow
          stats={[
            {
              label: t(isFromHome ? 'offers.distanceFromHome' : 'offers.distance'),
              value: formatDistance(calculateDistanceM(origin, job)),
            },
            { label: t('offers.starts'), value: formatDayAndTime(job.windowStart) },
            { label: t('offers.deadline'), value: formatDayAndTime(job.windowEnd) },
          ]}
        />
      </Card>
      <Column>
        <Text role="heading" weight="bold">
          {t(`catalogue.jobType.${job.type}`)}
        </Text>
        <Text color="textMuted">{job.brief}</Text>
      </Column>
      <FormSummaryCard form={job.form} radiusM={job.radiusM} />
      {job.tags.length > 0 && (
        <Row wrap>
          {job.tags.map((tag) => (
            <TagBadge key={tag} tag={tag} isShared={expertise.includes(tag)} />
          ))}
        </Row>
      )}
    </>
  );
}
