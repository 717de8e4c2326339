import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { fetchOffers, findSelectedOffer } from '@/features/book-ride';
import { getErrorMessage, type Offer } from '@/shared/api';
import { triggerHaptic } from '@/shared/lib';

type BikeIdentifier = { bikeNumber: string } | { dockCode: string };

interface BikeLookup {
  findBike: (identifier: BikeIdentifier) => void;
  isPending: boolean;
  errorMessage: string | null;
  showError: (message: string) => void;
  clearError: () => void;
}

export function useBikeLookup(notFoundMessage: string, onFind: (offer: Offer) => void): BikeLookup {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { mutate, isPending } = useMutation({
    mutationFn: async (identifier: BikeIdentifier) =>
      findSelectedOffer(await fetchOffers({ service: 'bike', ...identifier })),
  });

  function showError(message: string): void {
    triggerHaptic('error');
    setErrorMessage(message);
  }

  function findBike(identifier: BikeIdentifier): void {
    setErrorMessage(null);
    mutate(identifier, {
      onSuccess: (offer) => (offer ? onFind(offer) : showError(notFoundMessage)),
      onError: (error) => showError(getErrorMessage(error)),
    });
  }

  return { findBike, isPending, errorMessage, showError, clearError: () => setErrorMessage(null) };
}
