import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

export type ServerProcess = Awaited<ReturnType<typeof spawnServer>>;

/** The production build, under a name of its own so that runs side by side do not collide. */
export async function buildServer(entry?: string): Promise<string> {
  const npm = (...args: string[]) => promisify(execFile)('npm', args, { cwd: root });
  let root = process.cwd();
  root = (await npm('prefix')).stdout.trim();
  const file = resolve(root, `server/dist/run-${randomUUID()}.js`);
  const input = entry ? ['--input', resolve(root, entry)] : [];
  await npm('run', 'build', '--workspace', 'server', '--', '--file', file, ...input);
  return file;
}

const inherited = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => /^(PG\w+|PATH|HOME|TZ)$/.test(name)),
);

/** Runs a build until it answers at `url`. If it exits instead, the error says what it printed. */
export async function spawnServer(
  file: string,
  url: string,
  env: Record<string, string>,
  onLog?: (text: string) => void,
) {
  if (await isHealthy(url))
    throw new Error(`Something is running at ${url}: stop it, or set PORT.`);
  const child = spawn(process.execPath, [file], {
    env: { ...inherited, ...env },
    stdio: ['ignore', onLog ? 'pipe' : 'inherit', 'pipe'],
  });
  child.stdout?.on('data', chunk => onLog?.(String(chunk)));
  const abandon = () => child.kill('SIGKILL');
  process.once('exit', abandon);
  let isRunning = true;
  const exited = once(child, 'close').then(([code]): number | null => {
    isRunning = false;
    process.off('exit', abandon);
    return code;
  });

  let complaint = '';
  const collect = (chunk: Buffer) => (complaint += chunk);
  child.stderr!.on('data', collect);
  while (!(await isHealthy(url))) {
    if (!isRunning) throw new Error(complaint.trim());
    await sleep(100);
  }
  child.stderr!.off('data', collect).pipe(process.stderr, { end: false });

  const signal = (name: NodeJS.Signals) => {
    child.kill(name);
    return exited;
  };
  return {
    url,
    port: Number(env.PORT),
    pid: child.pid!,
    exited,
    stop: () => signal('SIGTERM'),
    kill: () => signal('SIGKILL'),
  };
}

const isHealthy = (url: string) =>
  fetch(`${url}/health`, { signal: AbortSignal.timeout(2_000) }).then(
    response => response.ok,
    () => false,
  );
