import { randomUUID } from 'node:crypto';

import { addMinutes } from 'date-fns';

import type { AppDriver } from '../support/AppDriver';
import { capturePage, submitForm, test } from '../support/captureBackOffice';
import { signInStaff } from '../support/openBackOffice';
import type { SimulatorConsole } from '../support/SimulatorConsole';

interface Ticket {
  id: string;
  qrSeed: string;
}

type SeededTickets = [tenTrips: Ticket, single: Ticket, otherSingle: Ticket];

/** Both offsets are relative to the server's clock. */
interface PayloadOffsets {
  validationOffsetMin?: number;
  timeStepOffsetMin?: number;
}

test.use({ serverName: 'inspection' });

async function moveTicketsToNewPhone(app: AppDriver): Promise<SeededTickets> {
  await app.createSession('camille@vialo.test');
  return (await app.callApi<{ tickets: SeededTickets }>('PUT', '/ticket-device')).tickets;
}

async function createPayload(
  simulators: SimulatorConsole,
  { id, qrSeed }: Ticket,
  { validationOffsetMin = -12, timeStepOffsetMin = 0 }: PayloadOffsets = {},
): Promise<string> {
  const { createQrPayload, getTimeStep } = await import('../../server/src/modules/tickets/qr-code');
  const { time } = await simulators.sendRequest<{ time: string }>('GET', '/clock');
  const claims = {
    ticketId: id,
    validationId: randomUUID(),
    validatedAt: addMinutes(time, validationOffsetMin),
    timeStep: getTimeStep(addMinutes(time, timeStepOffsetMin)),
  };
  return createQrPayload(claims, qrSeed);
}

test('inspection verdicts', async ({ app, page, simulators }) => {
  async function captureVerdict(verdict: string, payload: string): Promise<void> {
    await page.getByLabel('Ticket code').fill(payload);
    await submitForm(page, 'Check ticket');
    await page.getByRole('heading', { name: verdict, exact: true }).waitFor();
    await capturePage(page, `inspection-${verdict.toLowerCase().replaceAll(' ', '-')}`);
  }

  async function inspectTicket(
    verdict: string,
    ticket: Ticket,
    offsets?: PayloadOffsets,
  ): Promise<void> {
    await captureVerdict(verdict, await createPayload(simulators, ticket, offsets));
  }

  const [tenTrips, single, refundedSingle] = await moveTicketsToNewPhone(app);
  await app.callApi('POST', `/tickets/${refundedSingle.id}/refund`);
  // A validation cannot precede its purchase.
  await simulators.advanceClock(90);

  await signInStaff(page, simulators, 'inspector@vialo.test');
  await capturePage(page, 'inspection');
  await inspectTicket('Valid', tenTrips);
  await inspectTicket('Old screenshot', tenTrips, { timeStepOffsetMin: -5 });
  await inspectTicket('Wrong clock', tenTrips, { timeStepOffsetMin: 5 });
  await inspectTicket('Expired', single, { validationOffsetMin: -75 });
  await inspectTicket('Used up', single);
  await inspectTicket('Refunded', refundedSingle);
  await inspectTicket('Forged', { ...tenTrips, qrSeed: single.qrSeed });
  await captureVerdict('Not a ticket', '1234567890');
  await moveTicketsToNewPhone(app);
  await inspectTicket('Moved', tenTrips);

  await page.getByRole('button', { name: 'Scan with the camera' }).click();
  await page.getByText('The camera isn’t available').waitFor();
  await capturePage(page, 'inspection-camera-denied');
});
