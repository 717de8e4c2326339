import { z } from 'zod';
import type { Simulator, SimulatorSetup } from '../simulator.ts';

const IOS_TOPIC = 'app.vialo.development';
const MAX_NOTIFICATION_COUNT = 100;
const MAX_ANDROID_TOKEN_COUNT = 500;
const MAX_STORED_PUSH_COUNT = 2000;

const notificationSchema = z.object({
  tokens: z.array(z.string()),
  platform: z
    .literal([1, 2])
    .transform((value): DeliveredPush['platform'] => (value === 1 ? 'ios' : 'android')),
  title: z.string().default(''),
  message: z.string().default(''),
  topic: z.string().optional(),
  sound: z.string().optional(),
  data: z.object({ body: z.record(z.string(), z.string()) }),
  android: z.object({ notification: z.object({ channel_id: z.string() }) }).optional(),
});
const requestSchema = z.object({
  notifications: z.array(notificationSchema).min(1).max(MAX_NOTIFICATION_COUNT),
});
const listQuerySchema = z.object({
  token: z.string().optional(),
  after: z.coerce.number().default(0),
});

type Notification = z.infer<typeof notificationSchema>;

interface DeliveredPush {
  id: number;
  token: string;
  platform: 'ios' | 'android';
  title: string;
  body: string;
  data: Record<string, string>;
  isSilent: boolean;
  sentAt: Date;
}

export interface PushSimulator extends Simulator {
  /** Lists the latest pushes from the oldest to the newest. */
  listPushes(token?: string): DeliveredPush[];
  getDeliveredCount(): number;
  /** Makes the next push to `token` fail with this text from APNs or FCM. */
  failNextPush(token: string, providerError: string): void;
}

/** Simulates gorush with `core.sync: true` and `log.hide_token: false`, and the providers behind it. */
export function createPushSimulator({ clock, simulatorsUrl }: SimulatorSetup): PushSimulator {
  const pushes: DeliveredPush[] = [];
  const errorsByToken = new Map<string, string>();
  let deliveredCount = 0;

  function deliverNotification(notification: Notification): object[] {
    const { platform, tokens, title, message, data } = notification;
    if (platform === 'android' && tokens.length > MAX_ANDROID_TOKEN_COUNT) return [];
    const content = {
      platform,
      title,
      body: message,
      data: data.body,
      isSilent: isSilent(notification),
      sentAt: clock.now(),
    };
    const logs = [];
    for (const token of tokens) {
      const error = getTopicError(notification) ?? errorsByToken.get(token);
      errorsByToken.delete(token);
      if (error) logs.push({ type: 'failed-push', platform, token, message, error });
      else pushes.push({ id: ++deliveredCount, token, ...content });
    }
    pushes.splice(0, pushes.length - MAX_STORED_PUSH_COUNT);
    return logs;
  }

  function listPushes(token?: string, afterId = 0): DeliveredPush[] {
    return pushes.filter(
      (push) => push.id > afterId && (token === undefined || push.token === token),
    );
  }

  return {
    name: 'push',
    environment: { PUSH_URL: `${simulatorsUrl}/push`, PUSH_IOS_TOPIC: IOS_TOPIC },
    listPushes,
    getDeliveredCount: () => deliveredCount,
    failNextPush: (token, providerError) => errorsByToken.set(token, providerError),
    registerRoutes(app) {
      app.post('/api/push', (request, reply) => {
        const { data, error } = requestSchema.safeParse(request.body);
        if (error) return reply.status(400).send({ code: 400, message: error.message });
        const counts = data.notifications.reduce((sum, { tokens }) => sum + tokens.length, 0);
        return { success: 'ok', counts, logs: data.notifications.flatMap(deliverNotification) };
      });
      // Replaces APNs and FCM for the development app, which reads the pushes of its own token.
      app.get('/pushes', (request, reply) => {
        const { token = '', after } = listQuerySchema.parse(request.query);
        return reply
          .header('access-control-allow-origin', '*')
          .send({ pushes: listPushes(token, after) });
      });
    },
    registerConsoleRoutes(app) {
      app.get('/pushes', (request) => {
        const { token, after } = listQuerySchema.parse(request.query);
        return { pushes: listPushes(token, after) };
      });
    },
  };
}

function isSilent({ platform, sound, android }: Notification): boolean {
  return platform === 'ios' ? !sound : android?.notification.channel_id === 'quiet';
}

function getTopicError({ platform, topic }: Notification): string | undefined {
  if (platform === 'ios') return topic === IOS_TOPIC ? undefined : 'DeviceTokenNotForTopic';
  return topic ? `An Android notification with topic="${topic}" is a broadcast` : undefined;
}
