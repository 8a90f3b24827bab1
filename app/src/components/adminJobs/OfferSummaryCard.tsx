import { type Job, OFFER_STATUSES, type OfferStatus } from '@orada/domain';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type ColorName, RADIUS, SIZES, SPACING } from '../../constants/theme';
import { useColors } from '../../contexts/ThemeContext';
import { useFormatters } from '../../hooks/useFormatters';
import { useOfferSummary } from '../../hooks/useJobOffers';
import {
  Banner,
  Card,
  Column,
  Icon,
  Pressable,
  Row,
  SectionHeader,
  Skeleton,
  SkeletonCard,
  Text,
} from '../ui';
import { OfferListSheet } from './OfferListSheet';

const STATUS_STYLES: Record<OfferStatus, { icon: LucideIcon; color: ColorName }> = {
  sent: { icon: Hourglass, color: 'primary' },
  accepted: { icon: CircleCheck, color: 'success' },
  declined: { icon: CircleX, color: 'danger' },
  expired: { icon: TimerOff, color: 'warning' },
  withdrawn: { icon: Ban, color: 'controlBorder' },
};

/** The offers of all the job's sends, by status. Renders nothing if there are none. */
export function OfferSummaryCard({ job }: { job: Job }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatCount, formatDateTime } = useFormatters();
  const query = useOfferSummary(job);
  const [listedStatus, setListedStatus] = useState<OfferStatus | null>(null);

  if (!query.data) {
    const retryAction = { label: t('common.retry'), onPress: () => void query.refetch() };
    return query.isError ? (
      <Banner message={t('adminJobs.offers.loadFailed')} actions={[retryAction]} />
    ) : (
      <Skeleton>
        <SkeletonCard />
      </Skeleton>
    );
  }

  const { countsByStatus, declineReasons } = query.data;
  const statuses = OFFER_STATUSES.filter((status) => countsByStatus[status] > 0);
  const offerCount = statuses.reduce((sum, status) => sum + countsByStatus[status], 0);
  if (offerCount === 0) return null;

  const captions: Partial<Record<OfferStatus, string | null>> = {
    sent:
      job.offersExpireAt === null
        ? null
        : t('adminJobs.offers.expiry', { time: formatDateTime(job.offersExpireAt, 'inline') }),
    declined: declineReasons
      .map(
        ({ reason, count }) => `${t(`catalogue.declineReason.${reason}`)}: ${formatCount(count)}`,
      )
      .join('\n'),
  };

  return (
    <>
      <SectionHeader title={t('adminJobs.offers.title')} count={offerCount} />
      <Card style={styles.card}>
        <View aria-hidden style={styles.bar}>
          {statuses.map((status) => (
            <View
              key={status}
              style={[
                styles.segment,
                {
                  flexGrow: countsByStatus[status],
                  backgroundColor: colors[STATUS_STYLES[status].color],
                },
              ]}
            />
          ))}
        </View>
        {statuses.map((status) => (
          <Pressable key={status} onPress={() => setListedStatus(status)}>
            <Row gap="md" style={styles.row}>
              <Icon {...STATUS_STYLES[status]} />
              <Column fill>
                <Text weight="medium">{t(`adminJobs.offers.statuses.${status}`)}</Text>
                {captions[status] ? (
                  <Text variant="caption" color="textMuted">
                    {captions[status]}
                  </Text>
                ) : null}
              </Column>
              <Text weight="bold">{formatCount(countsByStatus[status])}</Text>
              <Icon icon={ChevronRight} color="textMuted" size={18} />
            </Row>
          </Pressable>
        ))}
      </Card>
      {listedStatus && (
        <OfferListSheet
          jobId={job.id}
          status={listedStatus}
          onClose={() => setListedStatus(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: SPACING.sm },
  bar: { flexDirection: 'row', gap: 3, height: 8, marginBottom: SPACING.sm },
  segment: { minWidth: 8, borderRadius: RADIUS.full },
  row: { minHeight: SIZES.touchTarget, paddingVertical: SPACING.sm },
});
