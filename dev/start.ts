import { once } from 'node:events';
import { createServer } from 'node:net';
import { startBackend } from '../test/support/backend';
import { createDatabaseIfMissing } from '../test/support/database';
import { persistLedger } from './ledgerFile';
import { startWebServer } from './webServer';

const databaseUrl = process.env.DATABASE_URL || 'postgres://localhost:5432/trundle_dev';
const host = process.env.HOST || undefined;

async function openPort(setting: string, usual: number, address = '127.0.0.1') {
  const port = Number(process.env[setting] || usual);
  try {
    const probe = createServer().listen(port, address);
    await once(probe, 'listening');
    await once(probe.close(), 'close');
    return port;
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    throw new Error(
      code === 'EADDRINUSE'
        ? `Port ${port} is taken: stop whatever is using it, or set ${setting} to another.`
        : `Can't listen there (${message}): check ${setting} and HOST.`,
    );
  }
}

async function startDevEnvironment() {
  const port = await openPort('PORT', 3000, host);
  const webPort = await openPort('WEB_PORT', 8080);
  await createDatabaseIfMissing(databaseUrl).catch(error => {
    throw new Error(
      `Can't use PostgreSQL (${error.message || error.code}): start it, or set DATABASE_URL to a server where you may create a database.`,
    );
  });

  const corsOrigins = ['localhost', '127.0.0.1'].map(name => `http://${name}:${webPort}`);
  const backend = await startBackend({ databaseUrl, port, host, corsOrigins });
  persistLedger(backend.switch.ledger);

  let isStopping = false;
  async function stopAndExit(exitCode: number) {
    if (isStopping) return;
    isStopping = true;
    await backend.stop();
    process.exit(exitCode);
  }
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopAndExit(0));
  backend.first.exited.then(() => stopAndExit(1));

  await startWebServer(backend, webPort).catch(async error => {
    console.error(error.message);
    await stopAndExit(1);
  });
  console.log(
    `Trundle is ready at ${corsOrigins[0]}, with its API at ${backend.url}. Ctrl-C stops it.`,
  );
}

startDevEnvironment().catch(error => {
  console.error(error.message);
  process.exit(1);
});
