import { readFileSync } from 'node:fs';
import { userInfo } from 'node:os';
import { expect, test } from 'vitest';
import { readSettings } from './read-settings';

const VALID = {
  DATABASE_URL: 'postgres://trundle@db.example.com/trundle?sslmode=verify-full',
  PUBLIC_URL: 'https://api.example.com/',
  CODE_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtp://user:password@mail.example.com:587',
  MAIL_FROM: 'orders@example.com',
  PAYMENTS_URL: 'https://pay.example.com',
  PAYMENTS_SECRET_KEY: 'secret',
  PAYMENTS_PUBLISHABLE_KEY: 'publishable',
  PAYMENTS_WEBHOOK_KEY: 'webhook',
};

test('the defaults expose nothing', () => {
  expect(readSettings(VALID)).toMatchObject({
    host: '127.0.0.1',
    publicUrl: 'https://api.example.com',
    corsOrigins: [],
    smtp: { requireTLS: true },
    payments: { publicUrl: 'https://pay.example.com' },
    gorush: null,
  });
});

test.each(Object.keys(VALID))('%s is required, and said in one sentence', name => {
  expect(() => readSettings({ ...VALID, [name]: ' ' })).toThrow(RegExp(`^Set ${name} to .*\\.$`));
  expect(() => readSettings({})).toThrow(`Set ${name} to`);
});

test.each([
  ['DATABASE_URL', 'postgres://db.example.com/trundle'],
  ['DATABASE_URL', 'postgres://db.example.com/trundle?sslmode=no-verify'],
  ['DATABASE_URL', 'postgres://localhost/trundle?host=db.example.com'],
  ['DATABASE_URL', 'mysql://localhost/trundle'],
  ['PUBLIC_URL', 'http://api.example.com'],
  ['PAYMENTS_URL', 'http://127.0.0.1.example.com'],
  ['PAYMENTS_PUBLIC_URL', 'http://pay.example.com'],
  ['PAYMENTS_PUBLIC_URL', 'http://localhost:8080'],
  ['GORUSH_URL', 'http://push.example.com'],
  ['GORUSH_URL', 'https://user:password@push.example.com'],
  ['SMTP_URL', 'smtp://mail.example.com?ignoreTLS=true'],
  ['CODE_SECRET', 'short'],
  ['PORT', 'http'],
  ['DATABASE_POOL_SIZE', '1'],
  ['TLS_PROXIES', '0.0.0.0/0'],
  ['TLS_CERT_FILE', 'missing.pem'],
  ['CORS_ORIGINS', '*'],
  ['LOG_LEVEL', 'loud'],
])('%s=%s is refused', (name, value) => {
  expect(() => readSettings({ ...VALID, [name]: value })).toThrow(`Set ${name} to`);
});

test('plain HTTP beyond loopback needs a named TLS proxy', () => {
  const open = { ...VALID, HOST: '0.0.0.0' };
  expect(() => readSettings(open)).toThrow('Set TLS_PROXIES');
  const { tlsProxies } = readSettings({ ...open, TLS_PROXIES: '10.0.0.0/8, ::1' });
  expect(tlsProxies).toEqual(['10.0.0.0/8', '::1']);
});

test('a database address with no user connects as psql would', () => {
  const { databaseUrl } = readSettings({ ...VALID, DATABASE_URL: 'postgres://localhost:5432/x' });
  const user = new URL(databaseUrl).searchParams.get('user');
  expect(user).toBe(process.env.PGUSER ?? userInfo().username);
});

test('.env.example lists every setting that is read', () => {
  const read = new Set<string>();
  const everythingSet = new Proxy({}, { get: (_, name: string) => read.add(name) && 'set' });
  expect(() => readSettings(everythingSet)).toThrow();
  expect([...read]).toEqual(expect.arrayContaining([...Object.keys(VALID), 'GORUSH_TOPIC']));
  const example = readFileSync(new URL('../../../.env.example', import.meta.url), 'utf8');
  for (const name of read) expect(example).toMatch(RegExp(`^(# )?${name}=`, 'm'));
});
