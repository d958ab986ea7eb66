import {
  addedAllergens,
  combineAllergens,
  listsAny,
  sameAllergens,
  type AllergenInfo,
} from './allergens';
import type { LineChange, SeenLine } from './api/checkout';
import type { MenuItem } from './api/menu';
import type { Order, OrderLine } from './api/orders';
import { searchKey } from './discovery';
import { hasSameNames, pickLineNames } from './lineNames';
import { isItemOnSale, isOptionOnSale, optionsOf, unmetGroups } from './menuRules';

/** The one place where a choice becomes names, a price and allergens: for sheet, basket and order alike. */
export function buildLine(item: MenuItem, optionIds: readonly string[], qty: number): OrderLine {
  const options = optionsOf(item).filter(option => optionIds.includes(option.id));
  return {
    itemId: item.id,
    itemName: item.name,
    optionIds: options.map(option => option.id),
    optionNames: options.map(option => option.name),
    unitPence: options.reduce((sum, option) => sum + option.pricePence, item.pricePence),
    qty,
    allergens: combineAllergens([item, ...options].map(part => part.allergens)),
  };
}

/** Equal for lines that merge in a basket. */
export const lineKey = (line: Pick<OrderLine, 'itemId' | 'optionIds'>) =>
  [line.itemId, ...[...line.optionIds].sort()].join(':');

/** Why a choice cannot be bought at all, or null. */
function blockedBy(item: MenuItem, optionIds: readonly string[]) {
  if (!isItemOnSale(item)) return 'sold_out';
  const options = optionsOf(item).filter(option => optionIds.includes(option.id));
  if (options.length !== optionIds.length || unmetGroups(item, optionIds).length > 0)
    return 'invalid_options';
  return options.every(isOptionOnSale) ? null : 'option_sold_out';
}

/**
 * Compares the lines that a customer saw with today's items. `lines` is what can be bought now, and
 * `changes` says, by index in `seen`, how that differs.
 */
export function refreshLines(items: readonly MenuItem[], seen: readonly SeenLine[]) {
  const lines: OrderLine[] = [];
  const changes: LineChange[] = [];
  const portionsTaken = new Map<string, number>();

  for (const [lineIndex, seenLine] of seen.entries()) {
    const item = items.find(each => each.id === seenLine.itemId);
    const blocked = item && blockedBy(item, seenLine.optionIds);
    if (!item || blocked) {
      changes.push({ kind: blocked ?? 'off_menu', lineIndex });
      continue;
    }

    const taken = portionsTaken.get(item.id) ?? 0;
    const line = buildLine(
      item,
      seenLine.optionIds,
      Math.min(seenLine.qty, (item.portionsLeft ?? Infinity) - taken),
    );
    if (line.qty === 0) {
      changes.push({ kind: 'sold_out', lineIndex });
      continue;
    }
    portionsTaken.set(item.id, taken + line.qty);
    lines.push(line);

    if (!hasSameNames(seenLine, line)) {
      changes.push({
        kind: 'name',
        lineIndex,
        was: pickLineNames(seenLine),
        now: pickLineNames(line),
      });
    }
    if (line.qty !== seenLine.qty)
      changes.push({ kind: 'portions', lineIndex, was: seenLine.qty, now: line.qty });
    if (line.unitPence !== seenLine.unitPence) {
      changes.push({ kind: 'price', lineIndex, was: seenLine.unitPence, now: line.unitPence });
    }
    if (!sameAllergens(line.allergens, seenLine.allergens)) {
      changes.push({ kind: 'allergens', lineIndex, was: seenLine.allergens, now: line.allergens });
    }
  }
  return { lines, changes };
}

type Correctable = Pick<Order, 'lines' | 'corrections'>;

/** For each line, its frozen allergens together with every correction made since. */
export const correctedAllergens = (order: Correctable): AllergenInfo[] =>
  order.lines.map((line, index) =>
    combineAllergens([
      line.allergens,
      ...order.corrections.filter(each => each.lineIndex === index).map(each => each.added),
    ]),
  );

/** A line's options on today's item. One that was removed and added afresh is known by its name. */
function optionsNow(line: OrderLine, item: MenuItem): string[] {
  const options = optionsOf(item);
  return line.optionIds.flatMap((id, index) => {
    if (options.some(option => option.id === id)) return [id];
    const name = searchKey(line.optionNames[index] ?? '');
    return options.filter(option => searchKey(option.name) === name).map(option => option.id);
  });
}

/** What the customer must be told now that `item` has been edited. Nothing is reported twice. */
export function correctionsFor(order: Correctable, item: MenuItem) {
  return correctedAllergens(order).flatMap((known, lineIndex) => {
    const line = order.lines[lineIndex];
    if (line?.itemId !== item.id) return [];
    const added = addedAllergens(
      known,
      buildLine(item, optionsNow(line, item), line.qty).allergens,
    );
    return listsAny(added) ? [{ lineIndex, added }] : [];
  });
}
