import { setTimeout as sleep } from 'node:timers/promises';
import type { World } from './world';

const UNRELIABLE_SWITCH = {
  fail: 0.04,
  timeOut: 0.03,
  processing: 0.05,
  pendingRefund: 0.3,
  declineRefund: 0.1,
  repeatWebhook: 0.2,
  reorderWebhook: 0.2,
  dropWebhook: 0.2,
  lingerMs: 400,
};

/** Longer than the server waits for the switch. */
const LONG_SILENCE_MS = 7_000;

const CUT_CONNECTIONS = `
  SELECT pg_terminate_backend(pid) FROM pg_stat_activity
  WHERE datname = current_database() AND usename = current_user AND application_name <> 'audit'`;

/** Makes the switch unreliable, and gives the larger blows to be struck in turn. */
export function startHavoc({ backend, instances, sql, traffic }: World, seed: number) {
  const tally = { kills: 0, connectionsCut: 0, mailOutages: 0, switchOutages: 0 };
  const setSwitch = (worse = {}) =>
    backend.switch.setFaults({ ...UNRELIABLE_SWITCH, seed, ...worse });

  async function kill(index: number) {
    tally.kills += 1;
    const exitCode = await instances[index]!.kill();
    if (exitCode !== null) traffic.surprises.push(`a server had exited with ${exitCode}`);
    instances[index] = await backend.startInstance(instances[index]!.port);
  }

  async function cutDatabase() {
    for (const pause of [300, 300, 0]) {
      tally.connectionsCut += (await sql(CUT_CONNECTIONS)).length;
      await sleep(pause);
    }
  }

  async function takeMailAway() {
    tally.mailOutages += 1;
    await backend.inbox.stop();
    await sleep(1_500);
    await backend.inbox.start();
  }

  async function breakSwitch() {
    tally.switchOutages += 1;
    setSwitch({ fail: 0.5, timeOut: 0.2, lingerMs: LONG_SILENCE_MS });
    await sleep(500);
    setSwitch();
  }

  const blows = [
    cutDatabase,
    () => Promise.all([takeMailAway(), breakSwitch()]),
    () => kill(tally.kills % 2),
    () => Promise.all([kill(0), kill(1)]),
  ];
  let struck = 0;
  setSwitch();
  return { tally, strike: (): Promise<unknown> => blows[struck++ % blows.length]!() };
}
