import { noop } from 'es-toolkit';
import type { Booking } from './booking-store.ts';
import type { CallbackName, Step } from './operator.ts';
import { LEG_ID_PREFIX } from './tomp-bodies.ts';
import type { SimulatedPartner } from './tomp-routes.ts';

const CALLBACK_TIMEOUT_MS = 10_000;

function createCallback(
  { clock, operator }: SimulatedPartner,
  booking: Booking,
  name: CallbackName,
): { path: string; body: object } {
  const { id, asset } = booking;
  switch (name) {
    case 'COMMIT':
    case 'DENY':
    case 'CANCEL':
      return { path: `/bookings/${id}/events`, body: { operation: name, origin: 'TO' } };
    case 'ETA':
      return {
        path: `/bookings/${id}/notifications`,
        body: { type: name, minutes: operator.getProgress?.(booking)?.remainingMin },
      };
    default:
      return {
        path: `/legs/${LEG_ID_PREFIX}${id}/events`,
        body: {
          event: name,
          time: clock.now(),
          asset: asset && { id: asset.id, licensePlate: asset.licensePlate },
        },
      };
  }
}

/** A callback that fails is not retried, which leaves the change to the API's polling job. */
export async function runStep(
  partner: SimulatedPartner,
  step: Step,
  booking: Booking,
  values: Record<string, string> = {},
): Promise<void> {
  step.run(booking, values);
  for (const name of step.callbacks) {
    const { path, body } = createCallback(partner, booking, name);
    await fetch(partner.callbackUrl + path, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${partner.callbackToken}`,
        'content-type': 'application/json',
      },
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(CALLBACK_TIMEOUT_MS),
    })
      .then((response) => response.text())
      .catch(noop);
  }
}
