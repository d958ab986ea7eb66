import type { Confirmable } from './common';
import type { Address, AddressInput } from './geocode';

export interface Profile {
  id: string;
  email: string;
  /** Blank until given, like `phone`. */
  name: string;
  phone: string;
  defaultAddress: Address | null;
  /** Never on without a default address. */
  nearbyAlerts: boolean;
  alertRadiusKm: number;
  /** The vendor that this person runs; an account has at most one. */
  vendorId: string | null;
}

/** What is left out stays as it is, and null clears. */
export interface ProfileEdit {
  name?: string | null;
  phone?: string | null;
  defaultAddress?: AddressInput | null;
  nearbyAlerts?: boolean;
  alertRadiusKm?: number;
}

export interface CodeRequest {
  email: string;
}

export interface SignInRequest extends CodeRequest {
  code: string;
}

export interface SignedIn {
  token: string;
  profile: Profile;
}

/** What deleting would do, for the person to read first. */
export interface DeletionPreview {
  /** Their orders that no vendor has accepted: cancelled, with the money returned. */
  ordersToCancel: number;
  /** Their accepted orders: deletion is refused until these are finished. */
  ordersInProgress: number;
  /** Their vendor closes down, and its customers' live orders are cancelled and refunded. */
  vendor: { name: string; liveOrders: number } | null;
}

export interface AccountRoutes {
  'POST /v1/auth/code': { body: CodeRequest; reply: void };
  /** Creates the account if there is none, and moves this device's guest orders to it. */
  'POST /v1/auth/sign-in': { body: SignInRequest; reply: SignedIn };
  'POST /v1/auth/sign-out': { reply: void };
  'GET /v1/profile': { reply: Profile };
  'PATCH /v1/profile': { body: ProfileEdit; reply: Profile };
  /** Both deletion routes serve a guest's device too. */
  'GET /v1/deletion': { reply: DeletionPreview };
  'POST /v1/deletion': { body: Confirmable; reply: void };
}
