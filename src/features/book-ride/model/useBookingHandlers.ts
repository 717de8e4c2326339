import { useQueryClient } from '@tanstack/react-query';

import { BOOKING_ROUTE_NAMES, cacheSession } from '@/entities/mobility-session';
import type { ApiError, MobilitySession } from '@/shared/api';
import { useAppNavigation } from '@/shared/navigation';

import { OFFERS_QUERY_KEY } from './offers';

interface BookingHandlers {
  onSuccess: (session: MobilitySession) => void;
  onError: (error: ApiError) => void;
}

/** The checkout callbacks of every booking screen. */
export function useBookingHandlers(onOfferOutdated?: (error: ApiError) => void): BookingHandlers {
  const queryClient = useQueryClient();
  const navigation = useAppNavigation();
  return {
    async onSuccess(session) {
      await cacheSession(queryClient, session);
      // `replace` acts on the top screen, which can be one that the booking screen has opened.
      navigation.popTo(BOOKING_ROUTE_NAMES[session.service]);
      navigation.replace('MobilitySession', { sessionId: session.id });
    },
    onError(error) {
      if (error.code !== 'offer_unavailable' && error.code !== 'price_changed') return;
      void queryClient.invalidateQueries({ queryKey: OFFERS_QUERY_KEY });
      onOfferOutdated?.(error);
    },
  };
}
