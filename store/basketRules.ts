import { addedAllergens, hasClash, sameAllergens, type Allergen } from '@trundle/shared/allergens';
import type { LineChange, OrderChange } from '@trundle/shared/api/checkout';
import type { IsoTime } from '@trundle/shared/api/common';
import type { MenuItem } from '@trundle/shared/api/menu';
import type { OrderLine } from '@trundle/shared/api/orders';
import type { TradingSession, Vendor } from '@trundle/shared/api/vendors';
import { hasSameNames } from '@trundle/shared/lineNames';
import { londonDay } from '@trundle/shared/londonTime';
import { lineKey, refreshLines } from '@trundle/shared/orderLines';
import { pitchOf, samePitch } from '@trundle/shared/trading';

/** A change to a line carries that line as it was, since it may have left the basket. */
export type BasketChange =
  | (LineChange & { line: OrderLine })
  | Extract<OrderChange, { kind: 'fee' | 'pitch' }>
  | { kind: 'day'; was: IsoTime; now: IsoTime };

/** Everything as the customer saw it, apart from `changes`, which they have yet to acknowledge. */
export interface Basket {
  vendor: Vendor;
  session: TradingSession;
  lines: OrderLine[];
  changes: BasketChange[];
}

/** What a vendor offers today. */
export interface Offer {
  vendor: Vendor;
  sessions: TradingSession[];
  items: MenuItem[];
}

const subjectOf = (change: BasketChange) => ('line' in change ? lineKey(change.line) : change.kind);

function isChangeReverted(change: BasketChange) {
  if (change.kind === 'name') return hasSameNames(change.was, change.now);
  if (change.kind === 'allergens') return sameAllergens(change.was, change.now);
  if (change.kind === 'pitch') return samePitch(change.was, change.now);
  if (change.kind === 'day') return londonDay(change.was) === londonDay(change.now);
  return 'now' in change && change.was === change.now;
}

/** Adds `change` to `pendingChanges`. It replaces an earlier change to the same value, keeping its `was`. */
function mergeChange(pendingChanges: BasketChange[], change: BasketChange): BasketChange[] {
  const isLineRemoved = !('was' in change);
  const supersededChanges = pendingChanges.filter(
    each => subjectOf(each) === subjectOf(change) && (isLineRemoved || each.kind === change.kind),
  );
  const [earliestChange] = supersededChanges;
  const mergedChange =
    earliestChange && 'now' in earliestChange && 'now' in change
      ? ({ ...change, was: earliestChange.was } as BasketChange)
      : change;
  const otherChanges = pendingChanges.filter(each => !supersededChanges.includes(each));
  return isChangeReverted(mergedChange) ? otherChanges : [...otherChanges, mergedChange];
}

/** The basket as it can be bought today, with every difference added to its changes. */
export function checkBasket(basket: Basket, { vendor, sessions, items }: Offer): Basket {
  const seen = basket.session;
  const session = sessions.find(each => each.id === seen.id) ?? { ...seen, acceptingOrders: false };
  const { lines, changes } = refreshLines(items, basket.lines);

  const found: BasketChange[] = [
    ...basket.lines.flatMap((line, index) =>
      changes.filter(change => change.lineIndex === index).map(change => ({ ...change, line })),
    ),
    { kind: 'pitch', was: pitchOf(seen), now: pitchOf(session) },
    { kind: 'day', was: seen.startsAt, now: session.startsAt },
  ];
  if (basket.vendor.deliveryEnabled && vendor.deliveryEnabled)
    found.push({ kind: 'fee', was: basket.vendor.deliveryFeePence, now: vendor.deliveryFeePence });

  return { vendor, session, lines, changes: found.reduce(mergeChange, basket.changes) };
}

export const isChangeToLine = (change: BasketChange, key: string) =>
  'line' in change && lineKey(change.line) === key;

/** The lines to which an unacknowledged change adds one of the `avoided` allergens. */
export function listNewlyClashingLines({ lines, changes }: Basket, avoided: readonly Allergen[]) {
  const clashingChanges = changes.filter(
    change =>
      change.kind === 'allergens' && hasClash(addedAllergens(change.was, change.now), avoided),
  );
  return lines.filter(line =>
    clashingChanges.some(change => isChangeToLine(change, lineKey(line))),
  );
}

/** The state needed to restore a removed line, including its unacknowledged changes. */
export interface Removal {
  vendorId: string;
  line: OrderLine;
  index: number;
  changes: BasketChange[];
}

export const createRemoval = (basket: Basket, line: OrderLine): Removal => ({
  vendorId: basket.vendor.id,
  line,
  index: basket.lines.indexOf(line),
  changes: basket.changes.filter(change => isChangeToLine(change, lineKey(line))),
});
