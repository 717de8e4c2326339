import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { getCurrentValidation, readQrSeed, type ActiveTicket } from '@/entities/ticket';
import { useDeviceServices } from '@/shared/device';

import { createQrPayload } from './qrPayload';

/** Returns undefined while the first payload is computed, and null when the seed is unavailable. */
export function useQrPayload(ticket: ActiveTicket, timeStep: number): string | null | undefined {
  const { crypto, secureStorage } = useDeviceServices();
  const ticketId = ticket.id;
  const validation = getCurrentValidation(ticket);

  const { data, isError } = useQuery({
    queryKey: ['qr-payload', ticketId, validation, timeStep],
    // The seed is read for each step, so it stays out of the cache and a rotation takes effect.
    async queryFn() {
      const qrSeed = await readQrSeed(secureStorage, ticketId);
      if (!qrSeed || !validation) return null;
      const { id: validationId, validatedAt } = validation;
      return createQrPayload(crypto, { ticketId, validationId, validatedAt, timeStep }, qrSeed);
    },
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return isError ? null : data;
}
