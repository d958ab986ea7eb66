import type { Profile } from '@trundle/shared/api/account';
import type { OrderChange, OrderRequest, PaymentHandle } from '@trundle/shared/api/checkout';
import type { Menu } from '@trundle/shared/api/menu';
import type { Order } from '@trundle/shared/api/orders';
import type { PushMessage } from '@trundle/shared/api/push';
import type { Reply, Route, RouteInput } from '@trundle/shared/api/routes';
import type { SavedPitch } from '@trundle/shared/api/trader';
import type { TradingSession, Vendor } from '@trundle/shared/api/vendors';
import { MESSAGES } from '@trundle/shared/messages';
import type { PaymentSwitch } from '../switch';
import { found, refuse } from './refusals';

export interface Account {
  profile: Profile;
  /** Whether each favourite vendor is muted. */
  favourites: Map<string, boolean>;
}

export interface Stall {
  vendor: Vendor;
  owner: Account;
  ordersPerSlot: number | null;
  menu: Menu;
  pitches: SavedPitch[];
  dates: { session: TradingSession; pitchId: string | null; seriesId: string | null }[];
}

export interface Sale {
  order: Order;
  stall: Stall;
  request: OrderRequest;
  payment: PaymentHandle;
  changes: OrderChange[];
  account?: Account;
  /** The device that ordered, then any that looked the order up. */
  devices: string[];
  dismissed?: boolean;
}

export function createWorld(url: string, paymentSwitch: PaymentSwitch) {
  return {
    url,
    paymentSwitch,
    accounts: new Map<string, Account>(),
    logins: new Map<string, { account: Account; deviceId: string }>(),
    codes: new Map<string, { code: string; tries: number; expiresAt: number }>(),
    /** The last code sent to each address. */
    mailed: new Map<string, string>(),
    stalls: [] as Stall[],
    sales: [] as Sale[],
    waiting: [] as { deviceId: string; message: PushMessage }[],
    streams: new Set<{ deviceId: string; send(message: PushMessage): void }>(),
  };
}

export type World = ReturnType<typeof createWorld>;

export interface Caller {
  world: World;
  deviceId: string;
  token?: string;
  account?: Account;
}

/** The handlers for one group of routes, such as `Handlers<MenuRoutes>`. */
export type Handlers<Group> = {
  [R in keyof Group & Route]: (call: Caller & RouteInput<R>) => Reply<R> | Promise<Reply<R>>;
};

export const now = () => new Date().toISOString();

export const signedIn = ({ account }: Caller) =>
  account ?? refuse('unauthorised', MESSAGES.signInAgain);

export const stallOf = (world: World, vendorId: string | null) =>
  found(world.stalls.find(stall => stall.vendor.id === vendorId));

export const ownStall = (caller: Caller) =>
  stallOf(caller.world, signedIn(caller).profile.vendorId);

export const sessionsOf = (stall: Stall) =>
  stall.dates.map(date => date.session).sort((a, b) => a.startsAt.localeCompare(b.startsAt));
