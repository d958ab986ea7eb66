import { once } from 'node:events';
import { get } from 'node:http';
import { createInterface } from 'node:readline';
import { PUSH_STREAM_PATH, type PushMessage } from '@trundle/shared/api/push';
import type { ApiClient } from './api-client';

/** Opens a device's push stream and gathers what arrives. It sends no receipts. */
export async function listenForPushes(
  { url, headers }: Pick<ApiClient, 'url' | 'headers'>,
  onMessage?: (message: PushMessage) => void,
) {
  const request = get(url + PUSH_STREAM_PATH, { headers, agent: false });
  const [response] = await once(request, 'response');
  if (response.statusCode !== 200) throw new Error(`The stream answered ${response.statusCode}`);
  const messages: PushMessage[] = [];
  const otherEvents: string[] = [];
  const ended = new Promise(resolve => request.on('error', resolve).on('close', resolve));

  createInterface({ input: response })
    .on('error', () => request.destroy())
    .on('line', line => {
      if (line.startsWith('event: ')) otherEvents.push(line.slice('event: '.length));
      if (!line.startsWith('data: {')) return;
      const message = JSON.parse(line.slice('data: '.length));
      messages.push(message);
      onMessage?.(message);
    });
  return { messages, otherEvents, ended, close: () => void request.destroy() };
}
