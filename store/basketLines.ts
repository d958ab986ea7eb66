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

const formatBasketCount = (count: number) =>
  count > 0 ? `, with ${count} already in your basket` : '';

/** The largest quantity of `item` with `optionIds` that can be added to `lines`, and the reason to show. */
export function getQuantityLimit(lines: readonly OrderLine[], item: MenuItem, optionIds: string[]) {
  const key = lineKey({ itemId: item.id, optionIds });
  const lineQuantity = quantityOf(lines.filter(line => lineKey(line) === key));
  if (lineQuantity === 0 && lines.length >= LIMITS.linesPerOrder) {
    const reason = `A basket holds up to ${LIMITS.linesPerOrder} different things`;
    return { maxQuantity: 0, reason };
  }

  const itemQuantity = quantityOf(lines.filter(line => line.itemId === item.id));
  const stockLimit = Math.max(0, (item.portionsLeft ?? Infinity) - itemQuantity);
  const lineLimit = LIMITS.quantity - lineQuantity;
  if (stockLimit < lineLimit) {
    const reason = `Only ${item.portionsLeft} left${formatBasketCount(itemQuantity)}`;
    return { maxQuantity: stockLimit, reason };
  }
  const reason = `Up to ${LIMITS.quantity} in one order${formatBasketCount(lineQuantity)}`;
  return { maxQuantity: lineLimit, reason };
}
