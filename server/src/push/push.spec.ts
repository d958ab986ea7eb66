import { randomBytes, randomUUID } from 'node:crypto';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { startGorush } from '../../../test/stand-ins/gorush';
import { uniqueEmail, type ApiClient } from '../../../test/support/api-client';
import { listenForPushes } from '../../../test/support/push-listener';
import { useServer } from '../../test/harness';
import { sha256 } from '../common/hashing';
import { Database } from '../database/database.service';
import { PushOutbox, type OutgoingPush } from './push-outbox.service';

const gorush = await startGorush();
afterAll(() => gorush.stop());

const server = useServer({
  GORUSH_URL: gorush.url,
  GORUSH_TOPIC: 'uk.trundle.app',
  LOG_LEVEL: 'silent',
});

const push = (client: ApiClient, title: string, more?: Partial<OutgoingPush>): OutgoingPush => ({
  to: client.token ? { userId: client.profile.id } : { deviceHashes: [sha256(client.deviceId)] },
  kind: 'order_status',
  title,
  body: 'Two lines,\nand an emoji 🌮',
  target: { screen: 'order', orderId: randomUUID() },
  ...more,
});

const send = (...pushes: OutgoingPush[]) =>
  server.get(Database).transaction(tx => server.get(PushOutbox).send(tx, ...pushes));

const waiting = async (client: ApiClient) => (await client.call('GET /v1/push/messages')).messages;

const take = (client: ApiClient, messages: { id: string }[]) =>
  client.call('POST /v1/push/receipts', { body: { ids: messages.map(({ id }) => id) } });

const mailsTo = (address: string) => server.inbox.mails.filter(mail => mail.to === address);

async function listen(device: Parameters<typeof listenForPushes>[0]) {
  const stream = await listenForPushes(device);
  onTestFinished(stream.close);
  return { ...stream, titles: () => stream.messages.map(message => message.title) };
}

describe('the stream', () => {
  test('gives what waited, then what follows, each once and in order', async () => {
    const guest = server.client();
    await send(push(guest, 'one'), push(guest, 'two'), push(server.client(), 'not theirs'));
    const stream = await listen(guest);
    await expect.poll(stream.titles).toEqual(['one', 'two']);
    await send(push(guest, 'three'));
    await expect.poll(stream.titles).toEqual(['one', 'two', 'three']);
    expect(stream.messages).toEqual(await waiting(guest));
    expect(stream.otherEvents[0]).toBe('ping');
  });

  test('repeats a message on each connection until that device takes it', async () => {
    const guest = server.client();
    await send(push(guest, 'receipted'), push(guest, 'last seen'), push(guest, 'missed'));
    const [receipted, lastSeen, missed] = await waiting(guest);
    await take(guest, [receipted]);
    await take(server.client(), [missed]);
    const headers = { ...guest.headers, 'last-event-id': lastSeen.id };
    await expect.poll((await listen({ url: server.url, headers })).titles).toEqual(['missed']);
  });

  test("reaches all of an account's devices on any server, and closes when that server stops", async () => {
    const second = await server.another();
    const phone = await server.signedIn();
    const tablet = await second.client().signIn(phone.profile.email);
    const [here, there] = [await listen(phone), await listen(tablet)];
    await send(push(phone, 'accepted'));
    await expect.poll(here.titles).toEqual(['accepted']);
    await expect.poll(there.titles).toEqual(['accepted']);
    await Promise.all([second.stop(), there.ended]);
    expect(there.otherEvents.at(-1)).toBe('error');
  });

  test('misses nothing while its database connection is cut', async () => {
    const guest = server.client();
    const stream = await listen(guest);
    const cut = await server.sql(`
      SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
      WHERE datname = current_database() AND application_name = 'trundle push'`);
    expect(cut).not.toHaveLength(0);
    await send(push(guest, 'during'));
    await expect.poll(stream.titles).toEqual(['during']);
    await send(push(guest, 'after'));
    await expect.poll(stream.titles).toEqual(['during', 'after']);
  });

  test("drops a device's oldest connection when it opens a fourth", async () => {
    const guest = server.client();
    const streams = [];
    while (streams.length < 4) streams.push(await listen(guest));
    await streams[0].ended;
    await send(push(guest, 'news'));
    await expect.poll(streams[3].titles).toEqual(['news']);
  });
});

test('a message from a transaction that fails is never sent', async () => {
  const guest = server.client();
  const failing = server.get(Database).transaction(async tx => {
    await server.get(PushOutbox).send(tx, push(guest, 'undone'));
    throw new Error('undo');
  });
  await expect(failing).rejects.toThrow('undo');
  expect(await waiting(guest)).toEqual([]);
});

test('an expired message is withheld, then removed', async () => {
  const guest = server.client();
  await send(push(guest, 'stale', { expiresAt: new Date(Date.now() - 1) }));
  expect(await waiting(guest)).toEqual([]);
  await server.drain();
  expect(await server.sql("SELECT FROM push_messages WHERE title = 'stale'")).toEqual([]);
});

test.each(['signs out', 'is replaced'])('a shared phone keeps nothing when A %s', async how => {
  const phone = await server.signedIn();
  const [queued, later] = [push(phone, 'queued for A'), push(phone, 'later for A')];
  await send(queued);
  if (how === 'signs out') await phone.signOut();
  await phone.signIn();
  await send(later, push(phone, 'for B'));
  expect(await waiting(phone)).toMatchObject([{ title: 'for B' }]);
});

describe('the e-mail fallback', () => {
  test('goes once, after a minute, with two servers', async () => {
    const second = await server.another();
    const emailFallback = uniqueEmail();
    const guest = server.client();
    await send(push(guest, 'Ready <b>now</b>', { emailFallback }));
    const messageId = `<${(await waiting(guest))[0].id}@127.0.0.1>`;
    await server.drain();
    expect(mailsTo(emailFallback)).toEqual([]);
    await server.advance(61_000);
    await server.advance(61_000);
    expect(mailsTo(emailFallback)).toMatchObject([
      {
        messageId,
        subject: 'Ready <b>now</b>',
        html: expect.stringContaining('Ready &lt;b&gt;now'),
      },
    ]);
    await second.stop();
  });

  test('does not go when any one device took the message', async () => {
    const phone = await server.signedIn();
    await server.signedIn(phone.profile.email);
    await send(push(phone, 'Taken', { emailFallback: true }));
    await take(phone, await waiting(phone));
    await server.advance(61_000);
    expect(mailsTo(phone.profile.email).map(mail => mail.subject)).not.toContain('Taken');
  });

  test('reaches an account with no device, after a long mail outage', async () => {
    const trader = await server.signedIn();
    const newOrder = push(trader, 'New order', { emailFallback: true });
    await trader.signOut();
    await server.inbox.stop();
    await send(newOrder);
    for (let hour = 0; hour < 6; hour++) await server.advance(3_600_000);
    await server.inbox.start();
    await server.advance(3_600_000);
    expect(mailsTo(trader.profile.email).slice(1)).toMatchObject([{ subject: 'New order' }]);
  });
});

describe('the gateway', () => {
  async function iPhone(token = randomBytes(32).toString('hex')) {
    const client = server.client();
    await client.call('PUT /v1/push/token', { body: { token } });
    return { client, token, got: () => gorush.delivered.filter(each => each.tokens[0] === token) };
  }

  test('gets each message once, in batches that it accepts', async () => {
    const { client, got } = await iPhone();
    await send(...Array.from({ length: 120 }, (_, index) => push(client, `Message ${index}`)));
    await expect.poll(got).toHaveLength(120);
    await server.advance(60_000);
    const [{ id, title, body, target }] = await waiting(client);
    expect(got().filter(each => each.collapse_id === id)).toMatchObject([
      {
        platform: 1,
        topic: 'uk.trundle.app',
        title,
        message: body,
        data: { id, target: JSON.stringify(target) },
      },
    ]);
  });

  test('is tried again after it was down', async () => {
    const { client, got } = await iPhone();
    gorush.isDown = true;
    await send(push(client, 'Delayed'));
    await expect.poll(() => gorush.refusals).toBeGreaterThan(0);
    gorush.isDown = false;
    await server.advance(30_000);
    expect(got()).toMatchObject([{ title: 'Delayed' }]);
  });

  test('loses a token that Apple no longer knows', async () => {
    const [dead, live] = [await iPhone(), await iPhone()];
    gorush.deadTokens.add(dead.token);
    await send(push(live.client, 'Hello'), push(dead.client, 'Hello'));
    await server.drain();
    const kept = await server.sql('SELECT token FROM push_tokens WHERE token = ANY($1)', [
      [dead.token, live.token],
    ]);
    expect(kept).toEqual([{ token: live.token }]);
  });

  test('sends a phone nothing that is meant for its earlier device id', async () => {
    const before = await iPhone();
    const after = await iPhone(before.token);
    await send(push(before.client, 'Old'), push(after.client, 'New'));
    await server.drain();
    expect(after.got()).toMatchObject([{ title: 'New' }]);
  });
});
