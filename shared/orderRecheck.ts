import { millisecondsInMinute } from 'date-fns/constants';
import type { OrderChange } from './api/checkout';
import type { MenuItem } from './api/menu';
import type { Order } from './api/orders';
import type { Pitch, Vendor } from './api/vendors';
import { distanceKm } from './distance';
import { LIMITS } from './limits';
import { toMs, type Instant } from './londonTime';
import { refreshLines } from './orderLines';
import { isSessionSlot, pitchOf, samePitch } from './trading';

/** `pitch` is where the customer was told the vendor would be; `session` is how it stands now. */
type Promised = Pick<Order, 'lines' | 'slotAt' | 'session' | 'address'> & { pitch: Pitch };

interface PaymentFacts {
  vendor: Pick<Vendor, 'active' | 'prepMinutes'>;
  /** With any portions that this order holds counted as left. */
  items: readonly MenuItem[];
  slotFull: boolean;
  now: Instant;
}

/** What has changed while the customer was paying. Any change means that the order is not placed. */
export function changesWhilePaying(order: Promised, facts: PaymentFacts): OrderChange[] {
  const { session, slotAt, pitch } = order;
  const { vendor } = facts;
  const changes: OrderChange[] = refreshLines(facts.items, order.lines).changes;
  if (!samePitch(pitch, session))
    changes.push({ kind: 'pitch', was: pitch, now: pitchOf(session) });

  const minutesLeft = (toMs(slotAt) - toMs(facts.now)) / millisecondsInMinute;
  const inTime = minutesLeft > Math.max(0, vendor.prepMinutes - LIMITS.prepMinutesLostToPaying);
  const onOffer = vendor.active && session.acceptingOrders && isSessionSlot(session, slotAt);
  if (!inTime || !onOffer) changes.push({ kind: 'slot_lapsed', was: slotAt });
  else if (facts.slotFull) changes.push({ kind: 'slot_full', was: slotAt });
  return changes;
}

/** A delivery that is no further than it was still fits, whatever the vendor's radius has become. */
export function fitsMovedSession(order: Promised, deliveryRadiusKm: number): boolean {
  const { address, pitch, session } = order;
  const inReach =
    !address ||
    distanceKm(session, address) <= Math.max(deliveryRadiusKm, distanceKm(pitch, address));
  return inReach && isSessionSlot(session, order.slotAt);
}
