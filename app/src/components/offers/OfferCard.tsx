import type { ListedOffer } from '@orada/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import MapPin from 'lucide-react-native/icons/map-pin';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { useServerFormatters } from '../../hooks/useServerClock';
import { useTransitionStyle } from '../../hooks/useTransitionStyle';
import { JobHeading } from '../common/JobHeading';
import { Card, Column, DetailLine, Row, Text } from '../ui';
import { OfferCountdown } from './OfferCountdown';
import { TagBadge } from './TagBadge';

interface OfferCardProps extends ListedOffer {
  /** Fades the card of an offer that is about to be removed from its list. */
  isLeaving: boolean;
  onOpen: (offerId: string) => void;
}

export const OfferCard = memo(function OfferCard({
  offer,
  distanceM,
  sharedTags,
  isLeaving,
  onOpen,
}: OfferCardProps) {
  const { t } = useTranslation();
  const { formatDistance, formatWindow } = useServerFormatters();
  const transitionStyle = useTransitionStyle('opacity');
  const { job } = offer;
  return (
    <Animated.View style={[styles.stretched, transitionStyle, { opacity: isLeaving ? 0.15 : 1 }]}>
      <Card testID="offer-card" style={styles.stretched} onPress={() => onOpen(offer.id)}>
        <JobHeading
          size="offer"
          category={job.companyCategory}
          title={t(`catalogue.category.${job.companyCategory}`)}
          subtitle={t(`catalogue.jobType.${job.type}`)}
          feeMinor={job.feeMinor}
        />
        <Column gap="xs" style={styles.stretched}>
          <DetailLine icon={MapPin}>
            <Text variant="caption" weight="bold">
              {formatDistance(distanceM)}
            </Text>
            {` · ${job.address}`}
          </DetailLine>
          <DetailLine icon={Calendar}>{formatWindow(job)}</DetailLine>
        </Column>
        <Row wrap>
          <OfferCountdown expiresAt={offer.expiresAt} />
          {sharedTags.map((tag) => (
            <TagBadge key={tag} tag={tag} isShared />
          ))}
        </Row>
      </Card>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  // Cards side by side get the same height.
  stretched: { flexGrow: 1 },
});
