import type { PushMessage } from '@trundle/shared/api/push';
import type { Settings } from '../settings/settings';

export interface ApplePush {
  token: string;
  message: PushMessage;
  expiresAt: Date;
}

interface GorushReply {
  logs?: { notif_id?: string; error?: string }[] | null;
}

const IOS = 1;
const TIMEOUT_MS = 10_000;
const DEAD_TOKEN = ['BadDeviceToken', 'Unregistered', 'ExpiredToken'];

export const GORUSH_BATCH = 100;

/** Gives the tokens that Apple no longer knows, which gorush reports only in its sync mode. */
export async function sendToGorush(
  { url, topic }: NonNullable<Settings['gorush']>,
  pushes: ApplePush[],
): Promise<string[]> {
  const notifications = pushes.map(({ token, message, expiresAt }, index) => ({
    // Tokens come back masked, so a failure is traced by its place in the batch.
    notif_id: String(index),
    tokens: [token],
    platform: IOS,
    topic,
    title: message.title,
    message: message.body,
    sound: 'default',
    collapse_id: message.id,
    expiration: Math.floor(+expiresAt / 1000),
    data: { id: message.id, target: JSON.stringify(message.target) },
  }));
  const response = await fetch(`${url}/api/push`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ notifications }),
    redirect: 'error',
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  if (!response.ok) throw Object.assign(new Error('gorush refused'), { status: response.status });
  const { logs } = (await response.json()) as GorushReply;
  return (logs ?? [])
    .filter(({ error = '' }) => DEAD_TOKEN.includes(error))
    .flatMap(({ notif_id }) => pushes[Number(notif_id)]?.token ?? []);
}
