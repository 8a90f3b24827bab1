import type { ListedOffer } from '@orada/domain';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { FlatList, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { SPACING } from '../../constants/theme';
import { useSettledValue } from '../../hooks/useSettledValue';
import { SiteMap } from '../common/SiteMap';
import { OfferCard } from './OfferCard';
import { OfferMapPager } from './OfferMapPager';

const CARD_GAP = SPACING.sm;
/** Shows the neighbourhood. Offer detail shows the site itself. */
const MIN_VIEW_RADIUS_M = 800;

interface OfferMapProps {
  offers: ListedOffer[];
  emptyState: ReactElement;
  onOpen: (offerId: string) => void;
}

/** The selected offer's pin above a swipeable row of cards. */
export function OfferMap({ offers, emptyState, onOpen }: OfferMapProps) {
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlatList<ListedOffer>>(null);
  const { settledValue: shownOffers, touchHandlers } = useSettledValue(offers);
  const [selectedId, setSelectedId] = useState(offers[0]?.offer.id);
  const selectedIndex = Math.max(
    0,
    shownOffers.findIndex(({ offer }) => offer.id === selectedId),
  );
  const selectedJob = shownOffers[selectedIndex]?.offer.job;
  // The neighbouring cards show in the screen margins.
  const pageWidth = useWindowDimensions().width - 2 * SPACING.lg + CARD_GAP;

  function scrollToCard(index: number, animated = !isMotionReduced) {
    listRef.current?.scrollToOffset({ offset: index * pageWidth, animated });
  }

  const restoreSelection = useEffectEvent(() => scrollToCard(selectedIndex, false));
  useEffect(() => restoreSelection(), [shownOffers]);

  function selectCardAtOffset(offset: number) {
    const listedOffer = shownOffers[Math.round(offset / pageWidth)];
    if (listedOffer) setSelectedId(listedOffer.offer.id);
  }

  if (!selectedJob) {
    return <ScrollView contentContainerStyle={styles.content}>{emptyState}</ScrollView>;
  }
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <View style={styles.map}>
        <SiteMap
          center={selectedJob}
          radiusM={selectedJob.radiusM}
          viewRadiusM={Math.max(selectedJob.radiusM, MIN_VIEW_RADIUS_M)}
          style={styles.map}
        />
        <OfferMapPager
          selectedIndex={selectedIndex}
          offerCount={shownOffers.length}
          onSelect={scrollToCard}
        />
      </View>
      <View style={styles.carousel}>
        <FlatList
          ref={listRef}
          testID="offer-carousel"
          horizontal
          data={shownOffers}
          keyExtractor={({ offer }) => offer.id}
          renderItem={({ item }) => (
            <View style={[styles.page, { width: pageWidth }]}>
              <OfferCard
                {...item}
                isLeaving={!offers.some(({ offer }) => offer.id === item.offer.id)}
                onOpen={onOpen}
              />
            </View>
          )}
          getItemLayout={(_data, index) => ({
            length: pageWidth,
            offset: pageWidth * index,
            index,
          })}
          initialNumToRender={2}
          windowSize={5}
          snapToInterval={pageWidth}
          decelerationRate="fast"
          disableIntervalMomentum
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.pages}
          onScroll={(event) => selectCardAtOffset(event.nativeEvent.contentOffset.x)}
          {...touchHandlers}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  map: { flexGrow: 1 },
  carousel: { marginHorizontal: -SPACING.lg },
  pages: { paddingHorizontal: SPACING.lg - CARD_GAP / 2 },
  page: { flexGrow: 1, padding: CARD_GAP / 2 },
});
