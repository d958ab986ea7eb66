import { isDeepStrictEqual } from 'node:util';
import { balanceOf } from '../stand-ins/switch';
import type { Visit } from './visit';
import type { World } from './world';

// The audit restates what must be true in its own words, and calls none of the server's rules.

export type Heading = 'money' | 'orders' | 'stock' | 'messages' | 'stuck';

const LAWFUL_TIMELINE =
  /^(placed( rejected|( accepted( (ready|out_for_delivery))?)?( cancelled)?| accepted (ready|out_for_delivery) completed))?$/;

const ORDERS = `
  SELECT o.*, pushes.* FROM orders o, LATERAL (
    SELECT count(*) FILTER (WHERE target ->> 'screen' = 'order')::int AS customer_pushes,
      count(*) FILTER (WHERE target ->> 'screen' = 'board')::int AS vendor_pushes
    FROM push_messages WHERE order_id = o.id) pushes`;

const isDead = (order: any) => order.status === 'cancelled' || order.status === 'rejected';

function moneyDue(order: any, pence: number) {
  if (isDead(order)) return { balance: { held: 0, taken: 0 }, shown: 'returned' };
  if (order.status === 'placed') return { balance: { held: pence, taken: 0 }, shown: 'held' };
  return { balance: { held: 0, taken: pence }, shown: 'paid' };
}

/** Compares the database with the switch's ledger, the inbox and what people were told. */
export async function audit({ backend, stalls, sql, traffic }: World, visits: Visit[]) {
  const findings: { heading: Heading; text: string }[] = [];
  const check = (heading: Heading, what: string, found: unknown, due: unknown) => {
    if (!isDeepStrictEqual(found, due))
      findings.push({
        heading,
        text: `${what}: ${JSON.stringify(found)}, not ${JSON.stringify(due)}`,
      });
  };
  const orders = await sql(ORDERS);
  const { ledger } = backend.switch;
  let repeatedMails = 0;

  for (const { request, told, statusesSeen } of visits) {
    const [order, ...twins] = orders.filter(
      each => each.idempotency_key === request.idempotencyKey,
    );
    const name = request.email;
    const steps: string[] = order?.timeline.map((entry: any) => entry.status) ?? [];
    const wasPlaced = steps.length > 0;
    check('orders', `${name} further orders`, twins.length, 0);
    check('orders', `${name} has an order`, order !== undefined, told !== 'refused');
    if (told !== 'nothing') check('orders', `${name} was placed`, wasPlaced, told === 'placed');
    if (!order) continue;
    check('orders', `${name} went ${steps}`, LAWFUL_TIMELINE.test(steps.join(' ')), true);
    check(
      'orders',
      `${name} lost steps`,
      [...statusesSeen].filter(seen => !steps.includes(seen)),
      [],
    );
    check('stuck', `${name} status`, order.status, steps.at(-1) ?? 'cancelled');
    check('stuck', `${name} awaits a look at its money`, order.money_check_at, null);
    check('stuck', `${name} has a deadline`, order.expires_at !== null, order.status === 'placed');

    const payment = ledger.get(order.payment_id);
    const { balance, shown } = moneyDue(order, request.totalPence);
    check(
      'money',
      `${name} balance`,
      payment ? balanceOf(payment) : { held: 0, taken: 0 },
      balance,
    );
    if (!wasPlaced) continue;
    check('money', `${name} money shown`, order.money, shown);
    if (!isDead(order)) check('money', `${name} refunds`, payment?.refunds, []);

    const vendorIsTold = order.status === 'cancelled' && order.cancel_cause !== 'vendor';
    check('messages', `${name} pushes`, order.customer_pushes, steps.length);
    check('messages', `${name} vendor's pushes`, order.vendor_pushes, vendorIsTold ? 2 : 1);
    const subjects = backend.inbox.mails.flatMap(({ to, subject }) =>
      to === name && subject.includes(order.public_ref) ? subject : [],
    );
    check('messages', `${name} e-mails`, new Set(subjects).size, isDead(order) ? 2 : 1);
    repeatedMails += subjects.length - new Set(subjects).size;
  }

  const paymentIds = new Set(orders.map(order => order.payment_id));
  check(
    'money',
    'payments with no order',
    [...ledger.keys()].filter(id => !paymentIds.has(id)),
    [],
  );
  check('stuck', 'jobs', await sql('SELECT name, state FROM pgboss.job'), []);
  check('orders', 'unexpected answers', traffic.surprises, []);

  const standing = orders.filter(order => !isDead(order));
  for (const { vendor, portions, ordersPerSlot } of stalls) {
    const own = standing.filter(order => order.vendor_id === vendor.id);
    for (const item of await sql('SELECT * FROM menu_items WHERE vendor_id = $1', [vendor.id])) {
      const lines = own.flatMap(order => order.lines).filter(line => line.itemId === item.id);
      const sold = lines.reduce((sum, line) => sum + line.qty, 0);
      check('stock', `${item.name} left`, item.portions_left, portions && portions - sold);
    }
    const slots = own.map(order => +order.slot_at);
    const overfull = [...new Set(slots)].filter(
      slot => slots.filter(each => each === slot).length > (ordersPerSlot ?? Infinity),
    );
    check('stock', 'overfull slots', overfull, []);
  }
  check(
    'stock',
    'places held by unpaid orders',
    orders.filter(order => order.hold_until).length,
    0,
  );

  const payments = [...ledger.values()];
  const figures = {
    attempts: visits.length,
    refused: visits.length - orders.length,
    neverPlaced: orders.filter(order => !order.placed_at).length,
    liveOrCompleted: standing.length,
    rejectedOrCancelled: orders.filter(order => order.placed_at && isDead(order)).length,
    refunded: payments.filter(payment => payment.refunds.length > 0).length,
    penceTaken: payments.reduce((sum, payment) => sum + balanceOf(payment).taken, 0),
    callsRetried: traffic.retried,
    // SMTP cannot be told "once only": a server killed just after sending sends again.
    repeatedMails,
  };
  return { findings, figures };
}
