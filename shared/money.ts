import type { Fulfilment, Totals } from './api/orders';

interface Priced {
  unitPence: number;
  qty: number;
}

const pounds = new Intl.NumberFormat('en-GB', { style: 'currency', currency: 'GBP' });

export const formatPence = (pence: number) => pounds.format(pence / 100);

export const linePence = (line: Priced) => line.unitPence * line.qty;

export const subtotalOf = (lines: readonly Priced[]) =>
  lines.reduce((sum, line) => sum + linePence(line), 0);

/** The vendor's fee applies to delivery only. */
export function totalsOf(
  lines: readonly Priced[],
  fulfilment: Fulfilment,
  vendorFeePence: number,
): Totals {
  const subtotalPence = subtotalOf(lines);
  const deliveryFeePence = fulfilment === 'delivery' ? vendorFeePence : 0;
  return { subtotalPence, deliveryFeePence, totalPence: subtotalPence + deliveryFeePence };
}

/** What is missing to the minimum order. The fee never counts towards it. */
export const shortfallPence = (subtotalPence: number, minOrderPence: number) =>
  Math.max(0, minOrderPence - subtotalPence);
