import type { Backend } from '../../support/backend';
import { placeOrder } from '../../support/customer';
import { setUpTrader } from '../../support/trader';
import { expect } from '../support/journey';
import type { Phone, PhoneOptions } from '../support/Phone';
import { GUEST_DETAILS, openCheckout } from './checkout';
import { fillBasket } from './menu';

export interface Fixtures {
  backend: Backend;
  openPhone(options?: PhoneOptions): Promise<Phone>;
}

/** Creates a trader, and a guest at checkout with one Burrito (£8.50) and every field but the card filled in. */
export async function setUpCheckout(
  { backend, openPhone }: Fixtures,
  traderOptions?: Parameters<typeof setUpTrader>[1],
  phoneOptions?: PhoneOptions,
) {
  const trader = await setUpTrader(await backend.client().signIn(), traderOptions);
  const phone = await openPhone({ near: 'M1 1AE', ...phoneOptions });
  await fillBasket(phone);
  await openCheckout(phone);
  await phone.fill(GUEST_DETAILS);
  return { trader, phone };
}

/** Creates a trader, and a guest on the tracking screen of a placed order for one Taco (£7.00). */
export async function setUpTracking({ backend, openPhone }: Fixtures, phoneOptions?: PhoneOptions) {
  const trader = await setUpTrader(await backend.client().signIn());
  const guest = backend.client();
  const order = await placeOrder(guest, trader);
  const phone = await openPhone({ near: 'M1 1AE', as: guest, ...phoneOptions });
  await phone.tap(new RegExp(order.publicRef));
  await expect(phone.role('heading', 'Order placed')).toBeVisible();
  return { trader, phone, order };
}
