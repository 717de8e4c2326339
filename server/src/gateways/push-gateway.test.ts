import fastify from 'fastify';
import { expect, it, onTestFinished } from 'vitest';
import { createPushGateway } from './push-gateway.ts';

const CONTENT = { title: 'Title', body: 'Body', data: {}, isSilent: false, collapseId: '1' };

it('reports every Android token as failed when the whole FCM request fails', async () => {
  const error = 'fcm service send message error: context deadline exceeded';
  const gorush = fastify().post('/api/push', () => ({
    logs: [{ type: 'failed-push', platform: 'android', token: '', error }],
  }));
  const baseUrl = await gorush.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => gorush.close());

  const result = await createPushGateway({ baseUrl, iosTopic: 'app.vialo' }).sendNotifications([
    { ...CONTENT, platform: 'ios', tokens: ['ios-1'] },
    { ...CONTENT, platform: 'android', tokens: ['android-1', 'android-2'] },
  ]);

  expect(result).toEqual({ invalidTokens: [], failedTokens: ['android-1', 'android-2'] });
});
