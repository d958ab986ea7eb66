import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { request } from 'node:http';
import { isBuiltin } from 'node:module';
import { dirname, relative } from 'node:path';
import { build } from 'rolldown';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { ApiClient } from '../../test/support/api-client';
import { placeOrder } from '../../test/support/customer';
import { createScratchDatabase, query } from '../../test/support/database';
import { listenForPushes } from '../../test/support/push-listener';
import { buildServer, spawnServer } from '../../test/support/server-process';
import { freePort, startStandIns } from '../../test/support/stand-ins';
import { setUpTrader } from '../../test/support/trader';
import { dependencies } from '../package.json';
import buildConfig from '../rolldown.config';
import { MIGRATIONS } from '../src/database/migrations';

let file: string;
let standIns: Awaited<ReturnType<typeof startStandIns>>;
let database: Awaited<ReturnType<typeof createScratchDatabase>>;

beforeAll(async () => {
  [file, standIns, database] = await Promise.all([
    buildServer(),
    startStandIns(),
    createScratchDatabase(),
  ]);
});

afterAll(() => Promise.all([rm(file), standIns.stop(), database.drop()]));

async function launch(changes = {}, onLog?: (text: string) => void) {
  const port = await freePort();
  const env = { ...standIns.environment(database.url, port), LOG_LEVEL: 'warn', ...changes };
  const server = await spawnServer(file, `http://127.0.0.1:${port}`, env, onLog);
  onTestFinished(async () => void (await server.kill()));
  return { ...server, client: () => new ApiClient(server.url, standIns.inbox) };
}

test('the build holds nothing from dev/ or test/, and needs only production packages', async () => {
  const [{ moduleIds, imports }] = (await build({ ...buildConfig, write: false })).output;
  const sources = moduleIds.map(path => relative(buildConfig.cwd, path));
  expect(sources).toContain('src/main.ts');
  expect(sources.filter(path => /(^|\/)(dev|test)\/|\.(spec|test)\./.test(path))).toEqual([]);
  const packages = imports
    .filter(path => !isBuiltin(path))
    .map(path => /^(@.+?\/)?[^/]+/.exec(path)![0]);
  expect(packages).toContain('typeorm');
  expect(packages.filter(name => !(name in dependencies))).toEqual([]);
});

test('two servers that start together migrate once, and serve one order between them', async () => {
  const [first, second] = await Promise.all([launch(), launch()]);
  expect(await query(database.url, 'SELECT FROM migrations')).toHaveLength(MIGRATIONS.length);

  const stall = await setUpTrader(await first.client().signIn());
  const guest = second.client();
  const stream = await listenForPushes(guest);
  const { id, email, publicRef } = await placeOrder(guest, stall);
  for (const to of ['accepted', 'ready', 'completed'] as const)
    await stall.client.call('POST /v1/trader/orders/:id/status', { id, body: { to } });

  await expect.poll(() => stream.messages).toHaveLength(4);
  await expect.poll(() => guest.call('GET /v1/orders/:id', { id })).toHaveProperty('money', 'paid');
  expect((await standIns.inbox.waitFor(email)).text).toContain(publicRef);
});

test('told to stop, it closes its streams, finishes the request in hand and exits cleanly', async () => {
  const server = await launch();
  const customer = await server.client().signIn();
  const stream = await listenForPushes(customer);
  const inHand = request(`${server.url}/v1/profile`, {
    method: 'PATCH',
    headers: { ...customer.headers, 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(inHand, 'continue');

  const exit = server.stop();
  await stream.ended;
  const [response] = await once(inHand.end('{"name":"Last Orders"}'), 'response');
  expect(response.resume().statusCode).toBe(200);
  expect(await exit).toBe(0);
});

test('SIGTERM to `npm run start:server` shuts the server down cleanly', async () => {
  await build(buildConfig);
  const env = standIns.environment(database.url, await freePort());
  const npm = spawn('npm', ['run', 'start:server'], {
    cwd: dirname(buildConfig.cwd),
    env: { ...process.env, ...env },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exited = once(npm, 'exit');
  onTestFinished(() => {
    npm.kill();
  });
  const fetchHealth = () => fetch(`${env.PUBLIC_URL}/health`);
  await expect.poll(fetchHealth, { timeout: 50_000, interval: 250 }).toHaveProperty('status', 200);

  npm.kill('SIGTERM');

  const [exitCode] = await exited;
  expect(exitCode).toBe(0);
});

test('it says in one sentence why it cannot start', async () => {
  await expect(launch({ SMTP_URL: '' })).rejects.toThrow(/^Set SMTP_URL to .*\.$/);
  const nowhere = `postgres://127.0.0.1:${await freePort()}/trundle`;
  await expect(launch({ DATABASE_URL: nowhere })).rejects.toThrow(
    /^Could not open the database.*\.$/,
  );
  const taken = new URL(standIns.switch.url).port;
  await expect(launch({ PORT: taken })).rejects.toThrow(/^Port \d+ is taken.*\.$/);
});

test('its logs hold nothing personal, even when the database quotes a row', async () => {
  let logs = '';
  const server = await launch({ LOG_LEVEL: 'debug' }, text => (logs += text));
  const stall = await setUpTrader(await server.client().signIn());
  const customer = await server.client().signIn();
  const { email } = customer.profile;
  const [code] = /^\d+$/m.exec(standIns.inbox.mails.find(mail => mail.to === email)!.text)!;
  const allergy = { allergens: ['lupin' as const], details: 'adrenaline', consent: true as const };
  const details = { email, customerName: 'Private Name', allergy };

  await placeOrder(customer, stall, details);
  await customer.call('GET /v1/vendors', { query: { lat: 53.12345, lng: -2.54321 } });
  await customer.request('GET', '/v1/nothing?q=SW1A1AA');
  await customer.request('POST', '/v1/auth/code', `{"email":${email}}`);
  await customer.request('POST', '/v1/auth/code', { email: 'bounce@mail.invalid' });
  (await listenForPushes(customer)).close();
  await query(database.url, 'ALTER TABLE orders ADD CONSTRAINT broken CHECK (false) NOT VALID');
  await expect(placeOrder(customer, stall, details)).rejects.toMatchObject({ code: 'internal' });
  await server.stop();

  expect(logs).toContain('"route":"/v1/vendors"');
  expect(logs).toContain('constraint=broken');
  const personal = [email, 'Private Name', '7700900123', 'lupin', 'adrenaline', '53.12345', 'SW1A'];
  for (const secret of [...personal, 'bounce@', customer.token!, customer.deviceId])
    expect(logs).not.toContain(secret);
  expect(logs).not.toMatch(RegExp(`\\b${code}\\b`));
});
