import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { useServer } from '../../test/harness';
import { Database } from '../database/database.service';
import { Settings } from '../settings/settings';
import { Jobs } from './jobs.service';
import { Queue, type Job } from './queue';

const server = useServer();

const CHORES = new Queue<{ id: number; failures?: number; hangs?: boolean }>('chores');

let jobs: Jobs;
let runs: number[];
let release: () => void;

beforeAll(async () => {
  jobs = new Jobs(server.get(Settings));
  jobs.work(CHORES, async ({ id, failures = 0, hangs }, attempt) => {
    runs.push(id);
    if (hangs) await new Promise<void>(resolve => (release = resolve));
    if (attempt <= failures) throw new Error('Not yet');
  });
  await jobs.onApplicationBootstrap();
});

beforeEach(() => void (runs = []));

afterAll(async () => {
  await jobs.onModuleDestroy();
  await jobs.onApplicationShutdown();
});

const enqueue = (...list: Job[]) =>
  server.get(Database).transaction(tx => jobs.enqueue(tx, ...list));

test('a failing job is tried again, and the rest of its batch is not', async () => {
  const others = Array.from({ length: 300 }, (_, index) => CHORES.job({ id: index + 1 }));
  await enqueue(CHORES.job({ id: 0, failures: 1 }), ...others);
  await server.drain();
  await server.advance(5_000);
  expect(runs.filter(id => id === 0)).toHaveLength(2);
  expect(runs).toHaveLength(302);
  expect(await server.sql('SELECT FROM pgboss.job')).toEqual([]);
});

test('a job that hangs holds no other back', async () => {
  const others = Array.from({ length: 120 }, (_, id) => CHORES.job({ id }));
  await enqueue(CHORES.job({ id: -1, hangs: true }));
  await enqueue(...others);
  await expect
    .poll(() => server.sql('SELECT state FROM pgboss.job'))
    .toEqual([{ state: 'active' }]);
  release();
  await server.drain();
  expect(runs).toHaveLength(121);
});

test('a timer waits for its time', async () => {
  await enqueue(CHORES.job({ id: 1 }, new Date(Date.now() + 600_000)), CHORES.job({ id: 2 }));
  await server.drain();
  expect(runs).toEqual([2]);
  await server.advance(600_000);
  expect(runs).toEqual([2, 1]);
});

test('a job dies with its transaction', async () => {
  const failing = server.get(Database).transaction(async tx => {
    await jobs.enqueue(tx, CHORES.job({ id: 1 }));
    throw new Error('undo');
  });
  await expect(failing).rejects.toThrow('undo');
  await server.drain();
  expect(runs).toEqual([]);
});

test('a job that a dead server held is handed out again', async () => {
  await enqueue(CHORES.job({ id: 1 }, new Date(Date.now() + 600_000)));
  await server.sql("UPDATE pgboss.job SET state = 'active', started_on = now() - interval '46 s'");
  await jobs['boss'].maintain();
  await server.advance(5_000);
  expect(runs).toEqual([1]);
});

test('a job for a queue that nothing works is refused, not lost', async () => {
  await expect(enqueue(new Queue('unknown').job({}))).rejects.toThrow('Nothing works the queue');
});
