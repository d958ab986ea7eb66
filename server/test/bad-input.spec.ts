import { ERROR_STATUS } from '@trundle/shared/api/errors';
import { resolveRoute } from '@trundle/shared/api/routes';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { placeOrder } from '../../test/support/customer';
import { setUpTrader } from '../../test/support/trader';
import { dumpDatabase } from './database-dump';
import { useServer } from './harness';
import { routeSamples } from './route-samples';

const server = useServer();

type Call = Awaited<ReturnType<typeof routeSamples>>['calls'][number];

const asCursor = (key: unknown) => Buffer.from(JSON.stringify(key)).toString('base64url');

const MALFORMED_TEXT = ['a\0b', '🌮'.repeat(600)];

const MALFORMED_JSON = [
  ...MALFORMED_TEXT,
  '\ud800',
  1e308,
  -1e308,
  [[{}]],
  [null],
  { toString: 1, constructor: 'x', length: 1e9 },
  JSON.parse('{"a":'.repeat(200) + '1' + '}'.repeat(200)),
];

const UNUSUAL = [undefined, null, '', "🌮 '; -- %_\\", 0, 1.5, 2 ** 31, true, [], {}];

const UNUSUAL_IN_QUERY = [
  'Infinity',
  '1e-400',
  '1e-300',
  asCursor([1e308, 1e308, 1e308, 1e308]),
  asCursor(['2027-02-30T00:00:00.000Z', '\0']),
];

/** Copies of `value` in which one part, at any depth, is replaced. */
function* withEachPart(value: any, replacement: unknown): Generator<[string, any]> {
  if (typeof value !== 'object') return;
  for (const key of Object.keys(value)) {
    const withPart = (part: unknown) => Object.assign(structuredClone(value), { [key]: part });
    yield [key, withPart(replacement)];
    for (const [path, part] of withEachPart(value[key], replacement))
      yield [`${key}.${path}`, withPart(part)];
  }
}

async function* tryEach({ route, input, client }: Call, inBody: unknown[], inAddress: unknown[]) {
  const vary = (part: 'body' | 'query', value: unknown) =>
    [...withEachPart(input[part], value)].map(([at, varied]) => ({ at, value, [part]: varied }));
  const variants = [
    ...inBody.flatMap(value => vary('body', value)),
    ...inAddress.flatMap(value => vary('query', value)),
    ...(input.id ? inAddress.map(value => ({ at: 'id', value, id: `${value}` })) : []),
  ];
  for (const { at, value, ...changed } of variants) {
    const varied = { ...input, ...changed };
    const { method, path } = resolveRoute(route, varied);
    const label = `${route} with ${at} = ${JSON.stringify(value)?.slice(0, 40)}`;
    yield { label, ...(await client.request(method, path, varied.body)) };
  }
}

test('a malformed value, anywhere in any request, gets a clear refusal and changes nothing', async () => {
  const { calls } = await routeSamples(server);
  const ourTables = async () =>
    Object.entries(await dumpDatabase(server)).filter(([name]) => name.startsWith('public.'));
  await server.drain();
  const before = await ourTables();

  for (const call of calls)
    for await (const { label, status, body } of tryEach(call, MALFORMED_JSON, MALFORMED_TEXT)) {
      expect.soft([400, 404, 422], label).toContain(status);
      expect.soft(ERROR_STATUS, label).toHaveProperty([body?.code], status);
      expect.soft(body?.message, label).toMatch(/^[A-Z]/);
    }
  expect(await ourTables()).toEqual(before);
}, 240_000);

test('no unusual value makes a route fail', async () => {
  const { calls } = await routeSamples(server);
  for (const [seed, call] of calls.entries()) {
    const texts = fc.sample(fc.string({ unit: 'binary' }), { seed, numRuns: 2 });
    const inBody = [...UNUSUAL, ...texts, ...fc.sample(fc.jsonValue(), { seed, numRuns: 2 })];
    const inAddress = [...UNUSUAL, ...texts, ...UNUSUAL_IN_QUERY];
    for await (const { label, status } of tryEach(call, inBody, inAddress))
      expect.soft(status, label).toBeLessThan(500);
  }
}, 240_000);

test('markup in a name or a note stays text in e-mail and on the printed chart', async () => {
  const markup = '<img src=x onerror=alert(1)>';
  const stall = await setUpTrader(await server.signedIn(), {
    vendor: { name: markup, crossContact: markup },
    items: [{ name: markup }],
    pitch: { placeLabel: markup },
  });
  const guest = server.client();
  const { email } = await placeOrder(guest, stall, { customerName: markup, note: markup });
  const mail = await server.inbox.waitFor(email);
  const chart = await guest.call('GET /v1/vendors/:id/allergen-chart', { id: stall.vendor.id });
  expect(mail.text).toContain(markup);
  for (const html of [mail.html, chart]) {
    expect(html).toContain('&lt;img');
    expect(html).not.toContain('<img');
  }
});
