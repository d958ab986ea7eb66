import { PUSH_STREAM_PATH } from '@trundle/shared/api/push';
import { resolveRoute } from '@trundle/shared/api/routes';
import { beforeAll, expect, test } from 'vitest';
import type { ApiClient } from '../../test/support/api-client';
import { setUpTrader } from '../../test/support/trader';
import { useServer } from './harness';
import { routeSamples, type Audience } from './route-samples';

const server = useServer();

const BEYOND_THE_CONTRACT: Record<string, Audience> = {
  'GET /health': 'anybody',
  'GET /v1/payments/return': 'anybody',
  'POST /v1/payments/webhook': 'anybody',
  [`GET ${PUSH_STREAM_PATH}`]: 'device',
};

// What nobody, another guest, another customer and another trader get. 0 is any answer that lets them in.
const REFUSALS: Record<Audience, number[]> = {
  anybody: [0, 0, 0, 0],
  device: [401, 0, 0, 0],
  account: [401, 401, 0, 0],
  trader: [401, 401, 404, 0],
  customer: [401, 404, 404, 404],
  owner: [401, 401, 404, 404],
};

let world: Awaited<ReturnType<typeof routeSamples>>;
let document: any;
let operations: Map<string, any>;

beforeAll(async () => {
  world = await routeSamples(server);
  document = (await server.client().request('GET', '/openapi.json', undefined, {})).body;
  operations = new Map(
    Object.entries<object>(document.paths).flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, operation]): [string, any] => [
        `${method.toUpperCase()} ${path.replace('{id}', ':id')}`,
        operation,
      ]),
    ),
  );
});

const audiences = () => ({
  ...BEYOND_THE_CONTRACT,
  ...Object.fromEntries(world.calls.map(call => [call.route, call.audience])),
});

function send({ route, input }: (typeof world.calls)[number], client?: ApiClient) {
  const { method, path } = resolveRoute(route, input);
  return server.client().request(method, path, input.body, client?.headers ?? {});
}

test('the server has the routes of the contract, and none without a rule here', () => {
  expect([...operations.keys()].sort()).toEqual(Object.keys(audiences()).sort());
});

test('the description gives the credentials that each route needs', () => {
  for (const [route, audience] of Object.entries(audiences())) {
    const needed = ['device', 'session'].filter((_, index) => REFUSALS[audience][index] === 401);
    expect.soft(Object.keys(operations.get(route).security[0] ?? {}), route).toEqual(needed);
  }
});

test('the description fits the bodies and queries that really work', () => {
  function check(schema: any, value: any, at: string) {
    const reference = schema?.$ref ?? schema?.allOf?.[0].$ref;
    if (reference) return check(document.components.schemas[reference.split('/').pop()], value, at);
    expect.soft(schema?.type, at).toBe(Array.isArray(value) ? 'array' : typeof value);
    if (schema?.enum) expect.soft(schema.enum, at).toContain(value);
    if (typeof value !== 'object') return;
    expect.soft(Object.keys(value), at).toEqual(expect.arrayContaining(schema?.required ?? []));
    for (const [key, inner] of Object.entries(value))
      check(schema?.items ?? schema?.properties?.[key], inner, `${at}.${key}`);
  }
  for (const { route, input } of world.calls) {
    const { requestBody, parameters } = operations.get(route);
    check(
      requestBody?.content['application/json'].schema ?? { type: 'undefined' },
      input.body,
      route,
    );
    for (const [name, value] of Object.entries({
      ...input.query,
      ...(input.id && { id: input.id }),
    }))
      check(parameters.find((each: any) => each.name === name)?.schema, value, `${route} ${name}`);
  }
});

test("no route shows or changes another person's data", async () => {
  const { customer, trader, secrets } = world;
  const theirData = async () =>
    JSON.stringify(
      await Promise.all([
        ...['profile', 'orders', 'favourites', 'push/messages'].map(path =>
          customer.request('GET', `/v1/${path}`),
        ),
        ...['vendor', 'menu', 'pitches', 'sessions?when=upcoming', 'board'].map(path =>
          trader.request('GET', `/v1/trader/${path}`),
        ),
      ]),
      (key, value) => (key === 'now' ? undefined : value),
      1,
    );
  const gatherStrangers = async () => [
    undefined,
    server.client(),
    await server.signedIn(),
    (await setUpTrader(await server.signedIn())).client,
  ];

  await server.drain();
  const before = await theirData();
  let strangers = await gatherStrangers();
  for (const call of world.calls) {
    for (const [index, stranger] of strangers.entries()) {
      const { status, body } = await send(call, stranger);
      const [label, refusal] = [
        `${call.route} as stranger ${index}`,
        REFUSALS[call.audience][index],
      ];
      if (refusal) expect.soft(status, label).toBe(refusal);
      else expect.soft([200, 204, 404, 409, 422], label).toContain(status);
      for (const secret of secrets)
        expect.soft(JSON.stringify([body]), label).not.toContain(secret);
    }
    if (call.route === 'POST /v1/auth/sign-out') strangers = await gatherStrangers();
  }
  expect(await theirData()).toBe(before);
});

test('the stream needs a device, and a webhook needs its signature', async () => {
  const nobody = server.client();
  expect((await nobody.request('GET', PUSH_STREAM_PATH, undefined, {})).status).toBe(401);
  expect((await nobody.request('POST', '/v1/payments/webhook', {}, {})).status).toBe(401);
});

test('the same calls work for the people whose data it is', async () => {
  for (const call of world.calls) {
    const { body } = await send(call, call.client);
    const needsRealCode = 'code' in (call.input.body ?? {});
    expect.soft(body?.code, call.route).toBe(needsRealCode ? 'wrong_code' : undefined);
  }
});
