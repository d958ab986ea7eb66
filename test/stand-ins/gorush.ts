import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

/** A gorush gateway in sync mode. Like the real one, it answers 200 for a push that Apple refuses. */
export async function startGorush() {
  const state = {
    delivered: [] as any[],
    deadTokens: new Set<string>(),
    isDown: false,
    refusals: 0,
  };

  const server = createServer(async (request, response) => {
    const answer = (status: number, body: object) =>
      response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
    if (request.method !== 'POST' || request.url !== '/api/push') return answer(404, {});
    const { notifications = [] } = (await json(request)) as { notifications?: any[] };
    if (state.isDown) {
      state.refusals += 1;
      return answer(503, {});
    }
    const isComplete = notifications.every(each => each.tokens?.length && each.platform);
    if (!isComplete || notifications.length === 0 || notifications.length > 100)
      return answer(400, { code: 400, message: 'Bad notifications field' });

    const isDead = (each: any) => state.deadTokens.has(each.tokens[0]);
    state.delivered.push(...notifications.filter(each => !isDead(each)));
    const logs = notifications.filter(isDead).map(({ notif_id }) => ({
      notif_id,
      type: 'failed-push',
      platform: 'ios',
      token: '**********',
      error: 'Unregistered',
    }));
    answer(200, { success: 'ok', counts: notifications.length, logs });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(state, {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  });
}
