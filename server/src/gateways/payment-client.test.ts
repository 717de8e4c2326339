import { describe, expect, it } from 'vitest';
import { buildCharge, buildRefund, startPaymentServer } from '../../test/support/payment-server.ts';

describe('charges', () => {
  it('looks a repeated payment ID up instead of charging again', async () => {
    const { gateway, store } = await startPaymentServer();
    const charge = buildCharge();
    await gateway.createCharge(charge);

    expect(await gateway.createCharge(charge)).toEqual({ state: 'succeeded' });
    expect(store.getNetChargedCents()).toBe(1700);
  });

  it('cancels a charge that needs authentication, and keeps the reason for later lookups', async () => {
    const { gateway, store } = await startPaymentServer();
    const charge = buildCharge('needsAuthentication');
    const expectedOutcome = { state: 'declined', reason: 'card_authentication_required' };

    expect(await gateway.createCharge(charge)).toEqual(expectedOutcome);
    expect(await gateway.getCharge(charge.paymentId)).toEqual(expectedOutcome);
    expect(store.getPayment(charge.paymentId).status).toBe('cancelled');
  });

  it.each([
    ['declined', ['failed', 'cancelled', 'cancelled_post_capture', 'expired']],
    ['declined', ['requires_payment_method', 'requires_confirmation', 'requires_capture']],
    [
      'pending',
      ['processing', 'requires_merchant_action', 'review', 'conflicted', 'undocumented_status'],
    ],
    [
      'pending',
      [
        'partially_captured',
        'partially_captured_and_capturable',
        'partially_captured_and_processing',
        'partially_authorized_and_requires_capture',
      ],
    ],
  ])('is %s in the statuses %j', async (expectedState, statuses) => {
    const { gateway, store } = await startPaymentServer();
    const charge = buildCharge();
    await gateway.createCharge(charge);

    for (const status of statuses) {
      store.getPayment(charge.paymentId).status = status;
      expect((await gateway.getCharge(charge.paymentId)).state).toBe(expectedState);
    }
  });

  it('declines a new charge on a deleted card, but not one that already succeeded', async () => {
    const { gateway } = await startPaymentServer();
    const charge = buildCharge();
    await gateway.createCharge(charge);

    await gateway.deleteCard(charge.cardToken);

    expect((await gateway.createCharge(buildCharge())).state).toBe('declined');
    expect((await gateway.createCharge(charge)).state).toBe('succeeded');
  });

  it('retries lock contention', async () => {
    const { gateway, store } = await startPaymentServer();
    store.faultQueue.push('lock_contention');

    expect(await gateway.createCharge(buildCharge())).toEqual({ state: 'succeeded' });
  });

  it('does not report persistent lock contention as a decline', async () => {
    const { gateway, store } = await startPaymentServer();
    store.faultQueue.push('lock_contention', 'lock_contention', 'lock_contention');

    await expect(gateway.createCharge(buildCharge())).rejects.toThrow('status=422 code=HE_00');
  });

  it('does not report a wrong API key as a decline', async () => {
    const { gateway } = await startPaymentServer({ apiKey: 'invalid' });

    await expect(gateway.createCharge(buildCharge())).rejects.toThrow('status=401');
  });

  it('rejects after timeoutMs', async () => {
    const { gateway } = await startPaymentServer({ timeoutMs: 50 });

    await expect(gateway.createCharge(buildCharge('timesOut'))).rejects.toMatchObject({
      name: 'TimeoutError',
    });
  });
});

describe('refunds', () => {
  it.each([500, 1700])(
    'refunds %i cents once when the request is repeated',
    async (amountCents) => {
      const { gateway, store } = await startPaymentServer();
      const charge = buildCharge();
      const refund = buildRefund(charge, amountCents);
      await gateway.createCharge(charge);
      await gateway.createRefund(refund);

      expect(await gateway.createRefund(refund)).toBe('succeeded');
      expect(store.getNetChargedCents()).toBe(1700 - amountCents);
    },
  );

  it('fails a refund that exceeds the charge', async () => {
    const { gateway } = await startPaymentServer();
    const charge = buildCharge();
    await gateway.createCharge(charge);

    expect(await gateway.createRefund(buildRefund(charge, 1701))).toBe('failed');
  });
});
