import { describe, expect, test } from 'vitest';
import { uniqueEmail, type ApiClient } from '../../../test/support/api-client';
import { placeOrder } from '../../../test/support/customer';
import { setUpTrader } from '../../../test/support/trader';
import { dumpDatabase } from '../../test/database-dump';
import { useServer } from '../../test/harness';

const server = useServer({ LOG_LEVEL: 'silent' });

const WRONG_CODE = { status: 422, code: 'wrong_code' };
const UNAUTHORISED = { status: 401, code: 'unauthorised' };

const ask = (client: ApiClient, email: string) =>
  client.call('POST /v1/auth/code', { body: { email } });

const answer = (client: ApiClient, email: string, code: string) =>
  client.call('POST /v1/auth/sign-in', { body: { email, code } });

async function withCode() {
  const [client, email] = [server.client(), uniqueEmail()];
  await ask(client, email);
  const code = await server.inbox.codeFor(email);
  return { client, email, code, wrong: code === '000000' ? '000001' : '000000' };
}

describe('a code', () => {
  test('creates an account, however the address and code are typed', async () => {
    const client = server.client();
    await ask(client, ' New.Person@Example.com ');
    const code = await server.inbox.codeFor('new.person@example.com');
    const typed = `${code.slice(0, 3)} ${code.slice(3)}`;
    const { profile } = await answer(client, 'NEW.PERSON@example.com', typed);
    expect(profile).toMatchObject({ email: 'new.person@example.com', name: '', vendorId: null });
    expect((await server.signedIn('new.person@example.com')).profile.id).toBe(profile.id);
  });

  test('works once, even when sent ten times at once', async () => {
    const { email, code } = await withCode();
    const tries = await Promise.allSettled(
      Array.from({ length: 10 }, () => answer(server.client(), email, code)),
    );
    expect(tries.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  });

  test('opens no other address', async () => {
    const { client, code } = await withCode();
    await expect(answer(client, uniqueEmail(), code)).rejects.toMatchObject(WRONG_CODE);
  });

  test.each([
    [4, 200],
    [5, 422],
    [30, 422],
  ])('after %i wrong tries in parallel gets %i', async (length, status) => {
    const { client, email, code, wrong } = await withCode();
    await Promise.allSettled(Array.from({ length }, () => answer(client, email, wrong)));
    const reply = await client.request('POST', '/v1/auth/sign-in', { email, code });
    expect(reply.status).toBe(status);
  });

  test('lasts ten minutes', async () => {
    const [early, late] = [await withCode(), await withCode()];
    await server.advance(8 * 60_000);
    await answer(early.client, early.email, early.code);
    await server.advance(2 * 60_000 + 1);
    await expect(answer(late.client, late.email, late.code)).rejects.toMatchObject(WRONG_CODE);
  });

  test('is limited by address, across devices and servers, for a while', async () => {
    const second = await server.another();
    const email = uniqueEmail();
    for (const instance of [server, second, server, second, server])
      await ask(instance.client(), email);
    await expect(ask(second.client(), email)).rejects.toMatchObject({ code: 'too_many' });
    await ask(second.client(), uniqueEmail());
    await server.advance(16 * 60_000);
    await ask(second.client(), email);
    await second.stop();
  });

  test('is limited by device, across addresses', async () => {
    const client = server.client();
    await Promise.all(Array.from({ length: 20 }, () => ask(client, uniqueEmail())));
    await expect(ask(client, uniqueEmail())).rejects.toMatchObject({ status: 429 });
  });

  test('that cannot be sent says why', async () => {
    await expect(ask(server.client(), 'nobody@mail.invalid')).rejects.toMatchObject({
      status: 422,
      fields: { email: expect.stringContaining("couldn't send") },
    });
    await server.inbox.stop();
    await expect(ask(server.client(), uniqueEmail())).rejects.toMatchObject({ status: 503 });
    await server.inbox.start();
    await server.signedIn();
  });
});

describe('a session', () => {
  test('leaves no token, device id or code in the database', async () => {
    const client = await server.signedIn();
    const { code, email } = await withCode();
    const dump = JSON.stringify(await dumpDatabase(server));
    for (const secret of [client.token!, client.deviceId, email, `"${code}"`])
      expect(dump).not.toContain(secret);
  });

  test('is of no use on another device', async () => {
    const other = Object.assign(server.client(), { token: (await server.signedIn()).token });
    await expect(other.call('GET /v1/profile')).rejects.toMatchObject(UNAUTHORISED);
  });

  test('ends at sign-out, on that device alone', async () => {
    const phone = await server.signedIn();
    const tablet = await server.signedIn(phone.profile.email);
    await phone.call('POST /v1/auth/sign-out');
    await expect(phone.call('GET /v1/profile')).rejects.toMatchObject(UNAUTHORISED);
    await expect(phone.call('GET /v1/orders')).rejects.toMatchObject(UNAUTHORISED);
    expect(await tablet.call('GET /v1/profile')).toEqual(phone.profile);
  });
});

test('orders placed or found as a guest join the account, and leave the phone with it', async () => {
  const [stall, phone] = [await setUpTrader(await server.signedIn()), server.client()];
  const placed = await placeOrder(phone, stall);
  const { publicRef, email, id: foundId } = await placeOrder(server.client(), stall);
  await phone.call('POST /v1/order-lookup/code', { body: { publicRef } });
  const code = await server.inbox.codeFor(email);
  await phone.call('POST /v1/order-lookup', { body: { publicRef, code } });

  const { profile } = await phone.signIn();
  await phone.signOut();
  await phone.signIn();
  for (const id of [placed.id, foundId])
    await stall.client.call('POST /v1/trader/orders/:id/status', { id, body: { to: 'accepted' } });

  expect(await phone.call('GET /v1/orders')).toEqual({ orders: [] });
  expect(await phone.call('GET /v1/push/messages')).toEqual({ messages: [] });
  const tablet = await server.signedIn(profile.email);
  expect((await tablet.call('GET /v1/orders')).orders).toHaveLength(2);
});
