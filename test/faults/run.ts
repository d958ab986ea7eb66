import { parseArgs } from 'node:util';
import { waitUntilIdle } from './aftermath';
import { audit } from './audit';
import { environmentWithout, GUARDS, type Guard } from './guards';
import { startHavoc } from './havoc';
import { visit, type Visit } from './visit';
import { openWorld } from './world';

const CUSTOMERS_AT_ONCE = 20;
const ORDERS_PER_BLOW = 50;
const ORDERS_WITHOUT_A_GUARD = 150;

async function trial(orders: number, seed: number, without?: Guard) {
  const began = Date.now();
  const world = await openWorld(orders, without ? environmentWithout(without) : {});
  try {
    const havoc = startHavoc(world, seed);
    const visits: Visit[] = [];
    let blow: Promise<unknown> = Promise.resolve();
    let next = 0;
    let refused = 0;

    // Each wave of orders waits for the last blow to pass, and has its own struck while it is busy.
    async function queueOfCustomers() {
      while (next - refused < orders) {
        if (next % ORDERS_PER_BLOW === 0) await blow;
        if (next - refused >= orders) return;
        const number = next++;
        if (number % ORDERS_PER_BLOW === ORDERS_PER_BLOW - CUSTOMERS_AT_ONCE) blow = havoc.strike();
        const made = await visit(world, seed, number);
        if (made.told === 'refused') refused += 1;
        visits.push(made);
      }
    }
    await Promise.all(Array.from({ length: CUSTOMERS_AT_ONCE }, queueOfCustomers));
    await blow;

    await waitUntilIdle(world, without ? 10 : 90);
    const { findings, figures } = await audit(world, visits);
    const seconds = Math.round((Date.now() - began) / 1000);
    return { findings, figures: { seed, ...figures, ...havoc.tally, seconds } };
  } finally {
    await world.backend.stop();
  }
}

async function main() {
  const { values } = parseArgs({
    options: {
      orders: { type: 'string', default: '2000' },
      seed: { type: 'string', default: '1' },
      'prove-audit': { type: 'boolean' },
    },
  });
  const seed = Number(values.seed);

  const { findings, figures } = await trial(Number(values.orders), seed);
  console.table(figures);
  for (const { heading, text } of findings.slice(0, 30)) console.log(`[${heading}] ${text}`);
  console.log(`The audit has ${findings.length} findings.`);
  if (findings.length > 0) process.exitCode = 1;

  for (const guard of values['prove-audit'] ? GUARDS : []) {
    const weakened = await trial(ORDERS_WITHOUT_A_GUARD, seed, guard);
    const noticed = weakened.findings.filter(finding => finding.heading === guard.heading);
    console.log(`Without ${guard.name} it has ${noticed.length} on ${guard.heading}.`);
    console.log(`  ${noticed[0]?.text ?? 'It should have had some.'}`);
    if (noticed.length === 0) process.exitCode = 1;
  }
}

void main();
