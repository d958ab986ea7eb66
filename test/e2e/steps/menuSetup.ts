import type { AllergenCode, AllergenInfo } from '@trundle/shared/allergens';
import type { GroupInput, StockEdit } from '@trundle/shared/api/menu';
import { setUpTrader } from '../../support/trader';
import type { PhoneOptions } from '../support/Phone';
import { openVendor } from './menu';
import type { Fixtures } from './orderSetup';
import { getMenuItem, type Trader } from './traderApi';

/** Creates a trader, and a guest on that trader's menu. */
export async function setUpMenu(
  { backend, openPhone }: Fixtures,
  traderOptions?: Parameters<typeof setUpTrader>[1],
  phoneOptions?: PhoneOptions,
) {
  const trader = await setUpTrader(await backend.client().signIn(), traderOptions);
  const phone = await openPhone({ near: 'M1 1AE', ...phoneOptions });
  await openVendor(phone, trader.vendor.name);
  return { trader, phone };
}

export const declareMayContain = (...codes: AllergenCode[]): AllergenInfo => ({
  contains: [],
  mayContain: codes,
  none: false,
});

/** A group of free options. By default exactly one must be selected. */
export function buildOptionGroup(
  name: string,
  allergensByOption: Record<string, AllergenInfo>,
  limits = { minChoices: 1, maxChoices: 1 },
): GroupInput {
  const options = Object.entries(allergensByOption).map(([optionName, allergens]) => ({
    name: optionName,
    pricePence: 0,
    allergens,
  }));
  return { name, ...limits, options };
}

export function updateStock(trader: Trader, itemName: string, stock: StockEdit) {
  const { id } = getMenuItem(trader, itemName);
  return trader.client.call('PATCH /v1/trader/items/:id/stock', { id, body: stock });
}
