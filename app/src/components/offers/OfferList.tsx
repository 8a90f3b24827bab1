import type { ListedOffer, Offer } from '@orada/domain';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useCallback, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { LayoutAnimation, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS, SPACING } from '../../constants/theme';
import { useSettledValue } from '../../hooks/useSettledValue';
import { List, SectionHeader } from '../ui';
import { listOfferRows, type OfferRow } from './listOfferRows';
import { LostOfferCard } from './LostOfferCard';
import { OfferCard } from './OfferCard';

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
  const { t } = useTranslation();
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

  const rows = useMemo(() => listOfferRows(offers, lostOffers), [offers, lostOffers]);
  const { settledValue: shownRows, touchHandlers } = useSettledValue(rows, animateNextLayout);

  function renderRow(row: OfferRow) {
    switch (row.type) {
      case 'spacer':
        return null;
      case 'empty_state':
        return emptyState;
      case 'offer': {
        const isLeaving = !offers.some(({ offer }) => offer.id === row.key);
        return <OfferCard {...row.listedOffer} isLeaving={isLeaving} onOpen={onOpen} />;
      }
      case 'lost_header':
        return <SectionHeader title={t('offers.lostTitle')} count={row.offerCount} />;
      case 'lost_offer':
        return <LostOfferCard job={row.offer.job} />;
    }
  }

  return (
    <List
      ref={listRef}
      testID="offer-list"
      data={shownRows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={({ item: row }) => (
        <View style={row.type === 'spacer' ? styles.spacer : styles.row}>{renderRow(row)}</View>
      )}
      ItemSeparatorComponent={null}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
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
