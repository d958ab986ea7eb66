import type { MenuItem } from '@trundle/shared/api/menu';
import type { OrderLine } from '@trundle/shared/api/orders';
import { LIMITS } from '@trundle/shared/limits';
import { lineKey } from '@trundle/shared/orderLines';

export const quantityOf = (lines: readonly OrderLine[]) =>
  lines.reduce((sum, line) => sum + line.qty, 0);

export const withoutLine = (lines: readonly OrderLine[], key?: string) =>
  lines.filter(line => lineKey(line) !== key);

/** Puts a line at `index`, unless there is an equal one for it to merge with. */
export function withLine(lines: readonly OrderLine[], line: OrderLine, index = lines.length) {
  const equal = lines.find(each => lineKey(each) === lineKey(line));
  if (!equal) return [...lines.slice(0, index), line, ...lines.slice(index)];
  const qty = Math.min(equal.qty + line.qty, LIMITS.quantity);
  return lines.map(each => (each === equal ? { ...equal, qty } : each));
}

/** How many of a choice can join `lines`, and why no more. */
export function roomFor(lines: readonly OrderLine[], item: MenuItem, optionIds: string[]) {
  const key = lineKey({ itemId: item.id, optionIds });
  const equal = quantityOf(lines.filter(line => lineKey(line) === key));
  if (equal === 0 && lines.length >= LIMITS.linesPerOrder)
    return { most: 0, why: `A basket holds up to ${LIMITS.linesPerOrder} different things` };

  const taken = quantityOf(lines.filter(line => line.itemId === item.id));
  const spare = Math.max(0, (item.portionsLeft ?? Infinity) - taken);
  const inBasket = (count: number) => (count > 0 ? `, with ${count} already in your basket` : '');
  return spare < LIMITS.quantity - equal
    ? { most: spare, why: `Only ${item.portionsLeft} left${inBasket(taken)}` }
    : {
        most: LIMITS.quantity - equal,
        why: `Up to ${LIMITS.quantity} in one order${inBasket(equal)}`,
      };
}
