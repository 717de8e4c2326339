import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { fetchOffers, findSelectedOffer } from '@/features/book-ride';
import { getErrorMessage, type Offer } from '@/shared/api';
import { triggerHaptic } from '@/shared/lib';
import { useAppNavigation } from '@/shared/navigation';

type BikeIdentifier = { bikeNumber: string } | { dockCode: string };

interface BikeLookup {
  findBike: (identifier: BikeIdentifier) => void;
  isPending: boolean;
  errorMessage: string | null;
  showError: (message: string) => void;
  clearError: () => void;
}

/** Finds a bike by its number or its dock, and opens its checkout. */
export function useBikeLookup(notFoundMessage: string): BikeLookup {
  const navigation = useAppNavigation();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { mutate, isPending } = useMutation({
    mutationFn: async (identifier: BikeIdentifier) =>
      findSelectedOffer(await fetchOffers({ service: 'bike', ...identifier })),
  });

  function showError(message: string): void {
    triggerHaptic('error');
    setErrorMessage(message);
  }

  function openCheckout(offer: Offer): void {
    Keyboard.dismiss();
    navigation.navigate('BikeCheckout', { offer });
  }

  function findBike(identifier: BikeIdentifier): void {
    setErrorMessage(null);
    mutate(identifier, {
      onSuccess: (offer) => (offer ? openCheckout(offer) : showError(notFoundMessage)),
      onError: (error) => showError(getErrorMessage(error)),
    });
  }

  return { findBike, isPending, errorMessage, showError, clearError: () => setErrorMessage(null) };
}
