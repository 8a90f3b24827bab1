import { isOfferOpen, type Offer } from '@orada/domain';
import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useUserServices } from '../contexts/ServicesContext';
import { ApiError } from '../services/api/ApiError';
import { OFFER_QUERY_KEYS } from './useOffers';
import { useServerTimeSelector } from './useServerClock';

function isUnavailableRefusal(error: unknown): boolean {
  return error instanceof ApiError && error.reason === 'unavailable';
}

export type OfferDecision = 'accept' | 'decline';
type OfferState = 'open' | 'accepted' | 'declined' | 'unavailable';

/** Accept and Decline, and what can still be done with `offer`. Neither is optimistic. */
export function useOfferDecision(offer: Offer) {
  const { api, fieldwork } = useUserServices();
  const queryClient = useQueryClient();
  const isOpen = useServerTimeSelector((now) => isOfferOpen(offer, now));

  const mutation = useMutation({
    mutationFn: async (decision: OfferDecision) => {
      if (decision === 'decline') {
        await api.call('declineOffer', { offerId: offer.id });
      } else {
        const { assignment, template } = await api.call('acceptOffer', { offerId: offer.id });
        fieldwork.storeAssignment(assignment, template);
      }
    },
    // The list's listener can lag behind the response.
    onSettled: (_data, error) => {
      if (error && !isUnavailableRefusal(error)) return;
      queryClient.setQueryData<Offer[]>(OFFER_QUERY_KEYS.sent, (offers) =>
        offers?.filter(({ id }) => id !== offer.id),
      );
    },
  });
  // After a success the screen closes, and it must not change during that transition.
  const pendingDecision = mutation.isPending || mutation.isSuccess ? mutation.variables : null;

  function getState(): OfferState {
    if (pendingDecision) return 'open';
    if (offer.status === 'accepted' || offer.status === 'declined') return offer.status;
    return isOpen && !isUnavailableRefusal(mutation.error) ? 'open' : 'unavailable';
  }

  return {
    state: getState(),
    pendingDecision,
    error: mutation.error,
    sendDecision: mutation.mutate,
  };
}
