import { LIMITS } from '@trundle/shared/limits';
import { expect, onTestFinished, test } from 'vitest';
import { useServer } from '../../test/harness';
import { Mailer } from '../mail/mailer.service';
import { Settings } from '../settings/settings';

const server = useServer();

async function pingWith(env: Record<string, string>) {
  const instance = await server.another(env);
  onTestFinished(instance.stop);
  return (headers: Record<string, string>, method = 'GET') =>
    instance.client().request(method, '/v1/ping', undefined, headers);
}

test.each([
  ['malformed JSON', '{"email":', 400, 'bad_request'],
  ['a list', '[]', 400, 'bad_request'],
  ['null', 'null', 400, 'bad_request'],
  ['a prototype', '{"__proto__":{"email":"a@example.com"}}', 400, 'bad_request'],
  ['deep nesting', `{"email":${'['.repeat(50_000)}${']'.repeat(50_000)}}`, 400, 'bad_request'],
  ['too much', JSON.stringify({ email: 'x'.repeat(LIMITS.bodyBytes) }), 413, 'too_large'],
  ['too many parts', { email: Array(LIMITS.bodyObjects).fill({}) }, 413, 'too_large'],
  ['too many fields', { ...Array(LIMITS.fieldsPerObject + 1).fill(0) }, 413, 'too_large'],
  ['nothing', undefined, 422, 'invalid'],
])('a body of %s gets a plain refusal', async (_, body, status, code) => {
  expect(await server.client().request('POST', '/v1/auth/code', body)).toMatchObject({
    status,
    body: { code, message: expect.any(String) },
  });
});

test.each([
  ['/v1/nothing', 'not_found'],
  ['/v1/vendors/not-an-id', 'not_found'],
  ['/v1/vendors/%E0%A4%A', 'bad_request'],
])('%s gets %s', async (path, code) => {
  expect((await server.client().request('GET', path)).body.code).toBe(code);
});

test('behind a TLS proxy, only what it forwarded as https is served', async () => {
  const ping = await pingWith({ TLS_PROXIES: '127.0.0.1' });
  expect((await ping({ 'x-forwarded-proto': 'https' })).status).toBe(204);
  expect((await ping({ 'x-forwarded-proto': 'http' })).body.code).toBe('tls_required');
  expect((await ping({})).body.code).toBe('tls_required');
});

test('nobody but the proxy can claim https', async () => {
  const ping = await pingWith({ TLS_PROXIES: '127.0.0.2' });
  expect((await ping({ 'x-forwarded-proto': 'https' })).status).toBe(403);
});

test('web pages may call only from the named origins', async () => {
  const origin = 'http://localhost:8080';
  const ping = await pingWith({ CORS_ORIGINS: origin });
  const allowed = (reply: { headers: Headers }) => reply.headers.get('access-control-allow-origin');
  const preflight = await ping(
    {
      origin,
      'access-control-request-method': 'PATCH',
      'access-control-request-headers': 'x-device-id',
    },
    'OPTIONS',
  );
  expect(allowed(preflight)).toBe(origin);
  expect(preflight.headers.get('access-control-allow-headers')).toBe('x-device-id');
  expect(allowed(await ping({ origin: 'https://example.com' }))).toBeNull();
  expect(
    allowed(await server.client().request('GET', '/v1/ping', undefined, { origin })),
  ).toBeNull();
});

test('mail that needs TLS is not sent to a server without it', async () => {
  const smtp = { url: server.inbox.url, requireTLS: true };
  const mailer = new Mailer({ ...server.get(Settings), smtp });
  onTestFinished(() => mailer.onApplicationShutdown());
  const sending = mailer.send({ to: 'a@example.com', subject: 'Private', paragraphs: [] });
  await expect(sending).rejects.toMatchObject({ cause: { code: 'ETLS' } });
  expect(server.inbox.mails).toEqual([]);
});
