import { LIMITS } from '@trundle/shared/limits';
import { beforeAll, expect, test } from 'vitest';
import { placeOrder } from '../../test/support/customer';
import { setUpTrader } from '../../test/support/trader';
import { useServer } from './harness';

const server = useServer();

const CODES_PER_REFERENCE = 5;

let instances: Pick<typeof server, 'client'>[];
let trader: Awaited<ReturnType<typeof setUpTrader>>;

beforeAll(async () => {
  instances = [server, await server.another()];
  trader = await setUpTrader(await server.signedIn());
});

/** A new device. Consecutive values of `index` alternate between the two instances. */
const createGuest = (index: number) => instances[index % instances.length].client();

test('look-up codes for one reference are limited across instances', async () => {
  const { publicRef } = await placeOrder(createGuest(0), trader);
  const requestCode = (index: number) =>
    createGuest(index).call('POST /v1/order-lookup/code', { body: { publicRef } });

  for (let index = 0; index < CODES_PER_REFERENCE; index++) await requestCode(index);

  await expect(requestCode(CODES_PER_REFERENCE)).rejects.toMatchObject({ code: 'too_many' });
});

test('wrong look-up codes are counted across instances', async () => {
  const { publicRef, email } = await placeOrder(createGuest(0), trader);
  await createGuest(0).call('POST /v1/order-lookup/code', { body: { publicRef } });
  const correctCode = await server.inbox.codeFor(email);
  const wrongCode = correctCode === '000000' ? '000001' : '000000';
  const submitCode = (index: number, code: string) =>
    createGuest(index).request('POST', '/v1/order-lookup', { publicRef, code });

  for (let index = 0; index < LIMITS.codeTries; index++) await submitCode(index, wrongCode);

  expect((await submitCode(0, correctCode)).body.code).toBe('wrong_code');
});

test('more guests than the per-network limit can order and poll from one IP address', async () => {
  const batchSize = 20;
  async function orderAndPoll(index: number) {
    const guest = createGuest(index);
    const { id } = await placeOrder(guest, trader);
    return (await guest.call('GET /v1/orders/:id', { id })).status;
  }

  const statuses: string[] = [];
  while (statuses.length <= LIMITS.unpaidOrdersPerNetwork) {
    const batch = Array.from({ length: batchSize }, (_, index) => orderAndPoll(index));
    statuses.push(...(await Promise.all(batch)));
  }

  expect(new Set(statuses)).toEqual(new Set(['placed']));
}, 120_000);
