import { randomUUID } from 'node:crypto';
import type { AccountRoutes } from '@trundle/shared/api/account';
import { FIELDS } from '@trundle/shared/fields';
import { optional } from '@trundle/shared/fields/rule';
import { LIMITS } from '@trundle/shared/limits';
import { issueCode, redeemCode } from './codes';
import { placeAddress } from './places';
import { clean, refuse, refuseField } from './refusals';
import { askFirst, cancelAll, live, purchases, salesAt } from './sales';
import { type Account, type Caller, type Handlers, signedIn } from './world';

const ANONYMOUS = {
  customerName: '',
  phone: '',
  email: '',
  note: '',
  address: null,
  allergy: null,
};

const newAccount = (email: string): Account => ({
  favourites: new Map(),
  profile: {
    id: randomUUID(),
    email,
    name: '',
    phone: '',
    defaultAddress: null,
    nearbyAlerts: false,
    alertRadiusKm: LIMITS.searchRadiusKm,
    vendorId: null,
  },
});

function atStake(caller: Caller) {
  const stall = caller.world.stalls.find(each => each.owner === caller.account);
  const bought = live(purchases(caller));
  const inProgress = bought.filter(sale => sale.order.status !== 'placed').length;
  return { stall, bought, inProgress, sold: stall ? live(salesAt(caller.world, stall)) : [] };
}

function forgetDevice({ world, deviceId }: Caller) {
  world.waiting = world.waiting.filter(each => each.deviceId !== deviceId);
  for (const sale of world.sales) sale.devices = sale.devices.filter(id => id !== deviceId);
}

export const account: Handlers<AccountRoutes> = {
  'POST /v1/auth/code': ({ world, body }) =>
    issueCode(world, clean(body, { email: FIELDS.email }).email),
  'POST /v1/auth/sign-in'({ world, deviceId, body }) {
    const { email, code } = clean(body, { email: FIELDS.email, code: FIELDS.emailedCode });
    redeemCode(world, email, code);
    const account = world.accounts.get(email) ?? newAccount(email);
    const token = randomUUID();
    world.accounts.set(email, account);
    world.logins.set(token, { account, deviceId });
    for (const sale of world.sales) if (sale.devices[0] === deviceId) sale.account ??= account;
    return { token, profile: account.profile };
  },
  'POST /v1/auth/sign-out'(call) {
    signedIn(call);
    call.world.logins.delete(call.token!);
    forgetDevice(call);
  },
  'GET /v1/profile': call => signedIn(call).profile,
  'PATCH /v1/profile'(call) {
    const { profile } = signedIn(call);
    const { defaultAddress, ...edit } = clean(call.body, {
      name: optional(FIELDS.name),
      phone: optional(FIELDS.phone),
      alertRadiusKm: FIELDS.alertRadiusKm,
    });
    const next = { ...profile, ...edit };
    if (defaultAddress !== undefined)
      next.defaultAddress = defaultAddress && placeAddress(defaultAddress);
    if (edit.nearbyAlerts && !next.defaultAddress)
      refuseField('defaultAddress', 'Add your address first');
    return Object.assign(profile, next, {
      name: next.name ?? '',
      phone: next.phone ?? '',
      nearbyAlerts: next.nearbyAlerts && next.defaultAddress !== null,
    });
  },
  'GET /v1/deletion'(call) {
    const { stall, bought, inProgress, sold } = atStake(call);
    return {
      ordersToCancel: bought.length - inProgress,
      ordersInProgress: inProgress,
      vendor: stall ? { name: stall.vendor.name, liveOrders: sold.length } : null,
    };
  },
  async 'POST /v1/deletion'(call) {
    const { world, account } = call;
    const { stall, bought, inProgress, sold } = atStake(call);
    if (inProgress > 0) refuse('conflict', 'Wait until your order is finished');
    askFirst([...bought, ...sold], call.body.confirmed);
    await cancelAll(world, bought, 'customer');
    await cancelAll(world, sold, 'vendor_closed');

    if (stall) stall.vendor.active = false;
    for (const sale of purchases(call)) {
      Object.assign(sale.order, ANONYMOUS);
      Object.assign(sale, { account: undefined, devices: [] });
    }
    forgetDevice(call);
    for (const [token, login] of world.logins)
      if (login.account === account) world.logins.delete(token);
    if (account) world.accounts.delete(account.profile.email);
  },
};
