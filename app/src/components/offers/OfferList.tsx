import type { ListedOffer, Offer } from '@orada/domain';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useCallback, useMemo, useRef } from 'react';
import { LayoutAnimation, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS, SPACING } from '../../constants/theme';
import { useSettledValue } from '../../hooks/useSettledValue';
import { List } from '../ui';
import { LostOfferGroup } from './LostOfferGroup';
import { OfferCard } from './OfferCard';

/**
 * The list keeps its first visible row in place when rows above it change. At the top that row is
 * this spacer, so a new nearest offer appears on screen instead of above it.
 */
const TOP_SPACER = 'top_spacer';
type OfferRow = ListedOffer | typeof TOP_SPACER;

interface OfferListProps {
  offers: ListedOffer[];
  lostOffers: Offer[];
  header: ReactElement | null;
  emptyState: ReactElement;
  /** The height of an overlay that covers the bottom of the list. */
  bottomInset: number;
  onOpen: (offerId: string) => void;
  onRefresh: () => Promise<unknown>;
}

export function OfferList({
  offers,
  lostOffers,
  header,
  emptyState,
  bottomInset,
  onOpen,
  onRefresh,
}: OfferListProps) {
  const listRef = useRef<FlashListRef<OfferRow>>(null);
  const isMotionReduced = useReducedMotion();
  const animateNextLayout = useCallback(() => {
    if (isMotionReduced) return;
    listRef.current?.prepareForLayoutAnimationRender();
    LayoutAnimation.configureNext({
      duration: ANIMATION_DURATION_MS,
      update: { type: 'easeInEaseOut' },
    });
  }, [isMotionReduced]);

  const content = useMemo(() => {
    const rows: OfferRow[] = offers.length > 0 ? [TOP_SPACER, ...offers] : [];
    return { rows, lostOffers };
  }, [offers, lostOffers]);
  const { settledValue: shownContent, touchHandlers } = useSettledValue(content, animateNextLayout);

  function renderRow({ item }: { item: OfferRow }) {
    if (item === TOP_SPACER) return <View style={styles.spacer} />;
    const isLeaving = !offers.some(({ offer }) => offer.id === item.offer.id);
    return (
      <View style={styles.row}>
        <OfferCard {...item} isLeaving={isLeaving} onOpen={onOpen} />
      </View>
    );
  }

  return (
    <List
      ref={listRef}
      testID="offer-list"
      data={shownContent.rows}
      keyExtractor={(row) => (row === TOP_SPACER ? row : row.offer.id)}
      getItemType={(row) => (row === TOP_SPACER ? row : 'offer')}
      renderItem={renderRow}
      ItemSeparatorComponent={null}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      ListFooterComponent={<LostOfferGroup offers={shownContent.lostOffers} />}
      maintainVisibleContentPosition={{ disabled: false }}
      contentContainerStyle={[styles.content, { paddingBottom: SPACING.md + bottomInset }]}
      onRefresh={onRefresh}
      {...touchHandlers}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: 0 },
  spacer: { height: 2 },
  row: { paddingVertical: SPACING.md / 2 },
});
