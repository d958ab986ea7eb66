import { randomUUID } from 'node:crypto';
import type { ServerResponse } from 'node:http';
import { PUSH_PING_MS, type PushMessage, type PushRoutes } from '@trundle/shared/api/push';
import { type Account, type Caller, type Handlers, now, type World } from './world';

export function notify(
  world: World,
  { account, devices = [] }: { account?: Account; devices?: string[] },
  content: Omit<PushMessage, 'id' | 'createdAt'>,
) {
  const message = { id: randomUUID(), createdAt: now(), ...content };
  const logins = [...world.logins.values()].filter(login => login.account === account);
  for (const deviceId of new Set([...devices, ...logins.map(login => login.deviceId)])) {
    world.waiting.push({ deviceId, message });
    for (const stream of world.streams) if (stream.deviceId === deviceId) stream.send(message);
  }
}

const waitingFor = ({ world, deviceId }: Caller) =>
  world.waiting.filter(each => each.deviceId === deviceId).map(each => each.message);

export function openStream(caller: Caller, response: ServerResponse) {
  const ping = () => response.write('event: ping\ndata: 1\n\n');
  const send = (message: PushMessage) =>
    response.write(`id: ${message.id}\ndata: ${JSON.stringify(message)}\n\n`);
  const stream = { deviceId: caller.deviceId, send };
  const pings = setInterval(ping, PUSH_PING_MS);

  response.writeHead(200, { 'content-type': 'text/event-stream' });
  ping();
  waitingFor(caller).forEach(send);
  caller.world.streams.add(stream);
  response.on('close', () => {
    clearInterval(pings);
    caller.world.streams.delete(stream);
  });
}

export const push: Handlers<PushRoutes> = {
  'GET /v1/push/messages': caller => ({ messages: waitingFor(caller) }),
  'POST /v1/push/receipts'({ world, deviceId, body }) {
    world.waiting = world.waiting.filter(
      each => each.deviceId !== deviceId || !body.ids.includes(each.message.id),
    );
  },
  // As on a server with no push gateway, the token leads nowhere.
  'PUT /v1/push/token'() {},
};
