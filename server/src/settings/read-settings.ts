import { millisecondsInSecond } from 'date-fns/constants';
import { DATA_DIR } from '../data-dir';
import { isAddressRange, isLoopback, isPrivateDatabase, withDatabaseUser } from './addresses';
import { Environment, type Variables } from './environment';
import type { Settings } from './settings';
import { SetupError } from './setup-error';

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'];

export function readSettings(variables: Variables): Settings {
  const env = new Environment(variables);
  const logLevel = env.given('LOG_LEVEL')?.toLowerCase() ?? 'info';
  env.check('LOG_LEVEL', LOG_LEVELS.includes(logLevel), `one of ${LOG_LEVELS.join(', ')}`);
  const settings: Settings = {
    ...readDatabase(env),
    ...readListening(env),
    ...readMail(env),
    payments: readPayments(env),
    gorush: readGorush(env),
    codeSecret: env.text('CODE_SECRET', 'at least 32 random characters', text => text.length >= 32),
    geodataDir: env.given('GEODATA_DIR') ?? DATA_DIR,
    logLevel,
  };
  env.check(
    'PAYMENTS_PUBLIC_URL',
    !(settings.publicUrl.startsWith('https:') && settings.payments.publicUrl.startsWith('http:')),
    'the https address of the Hyperswitch server, since phones cannot reach loopback',
  );
  if (env.problems.size > 0) throw new SetupError([...env.problems.values()].join('\n'));
  return { ...settings, databaseUrl: withDatabaseUser(settings.databaseUrl) };
}

function readDatabase(env: Environment) {
  const wanted = 'a PostgreSQL address, like postgres://user@host/trundle';
  env.url('DATABASE_URL', wanted, url => /^postgres(ql)?:$/.test(url.protocol));
  return {
    databaseUrl: env.url(
      'DATABASE_URL',
      'an address on this machine, or one that ends in ?sslmode=verify-full',
      isPrivateDatabase,
    ),
    poolSize: env.whole('DATABASE_POOL_SIZE', 16, 2, 500),
    queryTimeoutMs: env.whole('DATABASE_TIMEOUT_SECONDS', 20, 1, 600) * millisecondsInSecond,
  };
}

function readListening(env: Environment) {
  const host = env.given('HOST') ?? '127.0.0.1';
  const tls =
    env.given('TLS_CERT_FILE') || env.given('TLS_KEY_FILE')
      ? {
          cert: env.file('TLS_CERT_FILE', 'the certificate chain in PEM'),
          key: env.file('TLS_KEY_FILE', 'the private key in PEM'),
        }
      : null;
  const tlsProxies = env.list('TLS_PROXIES', 'IP addresses or ranges', isAddressRange);
  env.check(
    'TLS_PROXIES',
    isLoopback(host) || tls !== null || tlsProxies.length > 0,
    "your TLS proxy's address, or give TLS_CERT_FILE and TLS_KEY_FILE: plain HTTP is for loopback only",
  );
  return {
    host,
    port: env.whole('PORT', 3000, 0, 65_535),
    publicUrl: env.httpsUrl('PUBLIC_URL', 'this server, as phones reach it'),
    tls,
    tlsProxies,
    corsOrigins: env.list(
      'CORS_ORIGINS',
      'origins like https://example.com',
      entry => URL.canParse(entry) && new URL(entry).origin === entry,
    ),
  };
}

function readMail(env: Environment) {
  // Nodemailer reads options from a query string, where they could switch TLS off.
  const url = env.url(
    'SMTP_URL',
    'a mail server, like smtps://user:password@host:465, with nothing after the port',
    ({ protocol, hostname, search }) => /^smtps?:$/.test(protocol) && hostname !== '' && !search,
  );
  return {
    smtp: { url, requireTLS: !(URL.canParse(url) && isLoopback(new URL(url).hostname)) },
    mailFrom: env.text('MAIL_FROM', 'a sender, like Trundle <orders@example.com>', text =>
      text.includes('@'),
    ),
  };
}

function readPayments(env: Environment) {
  const url = env.httpsUrl('PAYMENTS_URL', 'the Hyperswitch server');
  return {
    url,
    publicUrl: env.given('PAYMENTS_PUBLIC_URL')
      ? env.httpsUrl('PAYMENTS_PUBLIC_URL', 'the Hyperswitch server, as phones reach it')
      : url,
    secretKey: env.text('PAYMENTS_SECRET_KEY', "Hyperswitch's API key"),
    publishableKey: env.text('PAYMENTS_PUBLISHABLE_KEY', "Hyperswitch's publishable key"),
    webhookKey: env.text('PAYMENTS_WEBHOOK_KEY', "Hyperswitch's payment response hash key"),
  };
}

function readGorush(env: Environment) {
  if (!env.given('GORUSH_URL')) return null;
  return {
    url: env.httpsUrl('GORUSH_URL', 'the gorush gateway'),
    topic: env.text('GORUSH_TOPIC', "the iOS app's bundle identifier"),
  };
}
