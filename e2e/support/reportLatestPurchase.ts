import type { AppDriver } from './AppDriver';

export async function reportLatestPurchase(app: AppDriver, message: string): Promise<void> {
  const { lines } = await app.callApi<{ lines: { id: string }[] }>('GET', '/statement-lines');
  await app.callApi('POST', '/reports', { lineId: lines[0]?.id, reason: 'wrong_amount', message });
}
