import { filterOffers, type OfferFilter } from '@orada/domain';
import { useCallback, useEffect, useMemo, useState } from 'react';

import { ConnectionBanner } from '../../components/common/ConnectionBanner';
import { QueryFallback } from '../../components/common/QueryFallback';
import { DeclineReasonPrompt } from '../../components/offers/DeclineReasonPrompt';
import { OfferList } from '../../components/offers/OfferList';
import { OfferMap } from '../../components/offers/OfferMap';
import { OffersEmptyState } from '../../components/offers/OffersEmptyState';
import { OffersHeader } from '../../components/offers/OffersHeader';
import { OffersSuggestion } from '../../components/offers/OffersSuggestion';
import { ListSkeleton, Screen } from '../../components/ui';
import { useOffers } from '../../hooks/useOffers';
import type { TabScreenProps } from '../../types/navigation';

export function OffersScreen({ navigation, route }: TabScreenProps<'Offers'>) {
  const { query, openOffers, lostOffers, refreshOffers } = useOffers();
  const [filter, setFilter] = useState<OfferFilter>('all');
  const [isMapShown, setIsMapShown] = useState(false);
  const [isSuggestionDismissed, setIsSuggestionDismissed] = useState(false);
  const [promptHeight, setPromptHeight] = useState(0);
  const offers = useMemo(() => filterOffers(openOffers, filter), [openOffers, filter]);
  const declinedOfferId = route.params?.declinedOfferId;

  const openOffer = useCallback(
    (offerId: string) => navigation.navigate('OfferDetail', { offerId }),
    [navigation],
  );
  const closePrompt = useCallback(
    () => navigation.setParams({ declinedOfferId: undefined }),
    [navigation],
  );
  useEffect(() => {
    if (declinedOfferId) return navigation.addListener('blur', closePrompt);
  }, [closePrompt, declinedOfferId, navigation]);

  function renderContent() {
    if (!query.data) {
      return <QueryFallback query={query} skeleton={<ListSkeleton lineCount={3} />} />;
    }
    const emptyState = (
      <OffersEmptyState
        filter={openOffers.length > 0 ? filter : 'all'}
        onShowAll={() => setFilter('all')}
      />
    );
    if (isMapShown) {
      return <OfferMap key={filter} offers={offers} emptyState={emptyState} onOpen={openOffer} />;
    }
    return (
      <OfferList
        key={filter}
        offers={offers}
        lostOffers={lostOffers}
        header={
          isSuggestionDismissed ? null : (
            <OffersSuggestion onDismiss={() => setIsSuggestionDismissed(true)} />
          )
        }
        emptyState={emptyState}
        bottomInset={declinedOfferId ? promptHeight : 0}
        onOpen={openOffer}
        onRefresh={refreshOffers}
      />
    );
  }

  return (
    <Screen
      isScrollable={!query.data}
      header={
        <>
          <OffersHeader
            offers={openOffers}
            filter={filter}
            isMapShown={isMapShown}
            onFilterChange={setFilter}
            onToggleMap={() => setIsMapShown(!isMapShown)}
          />
          <ConnectionBanner query={query} />
        </>
      }
    >
      {renderContent()}
      {declinedOfferId ? (
        <DeclineReasonPrompt
          key={declinedOfferId}
          offerId={declinedOfferId}
          onClose={closePrompt}
          onHeightChange={setPromptHeight}
        />
      ) : null}
    </Screen>
  );
}
