import type { OrderChange, OrderRequest } from './api/checkout';
import type { ErrorBody } from './api/errors';
import type { MenuItem } from './api/menu';
import type { OrderLine, Totals } from './api/orders';
import type { TradingSession, Vendor } from './api/vendors';
import { distanceKm, formatDistance, type Point } from './distance';
import { LIMITS } from './limits';
import { toMs, type Instant } from './londonTime';
import { MESSAGES } from './messages';
import { formatPence, shortfallPence, totalsOf } from './money';
import { refreshLines } from './orderLines';
import { deliversTo, isSessionSlot, pitchOf, readySlots, samePitch } from './trading';

/** How things stand at the moment of ordering. */
interface OrderFacts {
  vendor: Vendor;
  session: TradingSession;
  items: readonly MenuItem[];
  /** Where the delivery address lies; null for collection. */
  destination: Point | null;
  slotFull: boolean;
  now: Instant;
}

/** Why this pitch cannot deliver there, or null. */
export function deliveryProblem(vendor: Vendor, pitch: Point, destination: Point): string | null {
  if (deliversTo(vendor, pitch, destination)) return null;
  if (!vendor.deliveryEnabled) return `${vendor.name} doesn't deliver. You can collect instead.`;
  const away = formatDistance(distanceKm(pitch, destination));
  const reach = formatDistance(vendor.deliveryRadiusKm);
  return `That address is ${away === reach ? 'just over ' : ''}${away} away, and ${vendor.name} delivers up to ${reach}. You can collect instead.`;
}

/** Why these totals cannot be paid, or null. */
export function amountProblem(totals: Totals, minOrderPence: number): string | null {
  const missing = shortfallPence(totals.subtotalPence, minOrderPence);
  if (missing > 0)
    return `Add ${formatPence(missing)} more to reach the ${formatPence(minOrderPence)} minimum`;
  if (totals.totalPence === 0) return 'Add something with a price to order';
  if (totals.totalPence > LIMITS.orderTotalPence)
    return `An order can't be more than ${formatPence(LIMITS.orderTotalPence)}`;
  return null;
}

/** Every check made before a charge. It passes only what the customer saw, to the penny. */
export function checkOrder(
  request: OrderRequest,
  facts: OrderFacts,
): { refusal: ErrorBody } | { lines: OrderLine[]; totals: Totals } {
  const { vendor, session, destination } = facts;
  const slots = readySlots(vendor, session, facts.now);
  if (slots.length === 0)
    return { refusal: { code: 'not_taking_orders', message: MESSAGES.notTakingOrders } };

  const { lines, changes: lineChanges } = refreshLines(facts.items, request.lines);
  const totals = totalsOf(lines, request.fulfilment, vendor.deliveryFeePence);
  const changes: OrderChange[] = lineChanges;
  if (totals.deliveryFeePence !== request.deliveryFeePence) {
    changes.push({ kind: 'fee', was: request.deliveryFeePence, now: totals.deliveryFeePence });
  }
  if (!samePitch(request.pitch, session))
    changes.push({ kind: 'pitch', was: request.pitch, now: pitchOf(session) });
  if (!slots.includes(toMs(request.readyAt)))
    changes.push({ kind: 'slot_lapsed', was: request.readyAt });
  else if (facts.slotFull) changes.push({ kind: 'slot_full', was: request.readyAt });

  if (changes.some(change => change.kind === 'invalid_options')) {
    return {
      refusal: { code: 'invalid_options', message: "Those choices don't match the menu", changes },
    };
  }
  if (!isSessionSlot(session, request.readyAt)) {
    return {
      refusal: { code: 'invalid_slot', message: "Pick a time within the vendor's hours", changes },
    };
  }
  if (changes.length > 0)
    return { refusal: { code: 'order_changed', message: MESSAGES.orderChanged, changes } };

  const tooFar = destination && deliveryProblem(vendor, session, destination);
  if (tooFar) return { refusal: { code: 'no_delivery', message: tooFar } };
  const wrongAmount =
    totals.totalPence === request.totalPence
      ? amountProblem(totals, vendor.minOrderPence)
      : `The total for this order is ${formatPence(totals.totalPence)}`;
  return wrongAmount
    ? { refusal: { code: 'invalid_amount', message: wrongAmount } }
    : { lines, totals };
}
