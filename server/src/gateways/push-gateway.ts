import { z } from 'zod';

/** gorush drops an Android notification with more tokens, and still answers 200. */
export const MAX_TOKENS_PER_NOTIFICATION = 500;

// With `core.sync`, gorush answers after APNs and FCM have answered for every token.
const TIMEOUT_MS = 60_000;
// gorush relays the provider's text: APNs reasons first, then FCM messages.
const INVALID_TOKEN_PATTERN =
  /BadDeviceToken|Unregistered|ExpiredToken|NotRegistered|not-registered|entity was not found|not a valid FCM registration token/i;

export interface PushNotification {
  platform: 'ios' | 'android';
  tokens: string[];
  title: string;
  body: string;
  data: Record<string, string>;
  isSilent: boolean;
  /** A device shows one notification per ID, so a retry after a timeout is not a duplicate. */
  collapseId: string;
}

interface PushResult {
  /** Tokens that the provider will never accept again. */
  invalidTokens: string[];
  /** Tokens whose delivery can succeed on a retry. */
  failedTokens: string[];
}

export interface PushGateway {
  sendNotifications(notifications: PushNotification[]): Promise<PushResult>;
}

const responseSchema = z.object({
  logs: z.array(z.object({ type: z.string(), token: z.string(), error: z.string() })).nullable(),
});

export function createPushGateway(options: { baseUrl: string; iosTopic: string }): PushGateway {
  return {
    async sendNotifications(notifications) {
      const response = await fetch(`${options.baseUrl}/api/push`, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({
          notifications: notifications.map((notification) =>
            toGorushNotification(notification, options.iosTopic),
          ),
        }),
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      const body = await response.text();
      if (!response.ok)
        throw new Error(`gorush POST /api/push failed with status=${response.status}`);
      return parsePushResult(body, notifications);
    },
  };
}

function toGorushNotification(notification: PushNotification, iosTopic: string): object {
  const { platform, tokens, title, body, data, isSilent, collapseId } = notification;
  // expo-notifications fills `content.data` from `data.body` on both platforms.
  const common = { tokens, title, message: body, data: { body: data } };
  if (platform === 'ios') {
    return {
      ...common,
      platform: 1,
      topic: iosTopic,
      push_type: 'alert',
      collapse_id: collapseId,
      sound: isSilent ? undefined : 'default',
    };
  }
  // On Android the sound belongs to the channel, which the app creates. A `topic` would broadcast.
  const channelId = isSilent ? 'quiet' : 'default';
  return {
    ...common,
    platform: 2,
    android: { priority: 'high', notification: { channel_id: channelId, tag: collapseId } },
  };
}

function parsePushResult(body: string, notifications: PushNotification[]): PushResult {
  const androidTokens = notifications.flatMap(({ platform, tokens }) =>
    platform === 'android' ? tokens : [],
  );
  const result: PushResult = { invalidTokens: [], failedTokens: [] };
  for (const log of responseSchema.parse(JSON.parse(body)).logs ?? []) {
    if (log.type !== 'failed-push') continue;
    // When its whole FCM request fails, gorush logs one failure without a token.
    if (log.token === '') result.failedTokens.push(...androidTokens);
    else if (INVALID_TOKEN_PATTERN.test(log.error)) result.invalidTokens.push(log.token);
    else result.failedTokens.push(log.token);
  }
  return result;
}
