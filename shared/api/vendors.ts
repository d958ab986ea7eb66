import type { Cuisine } from '../cuisines';
import type { Point } from '../distance';
import type { IsoTime, Paged, PageQuery, Timed } from './common';

export interface Vendor {
  id: string;
  name: string;
  description: string;
  cuisines: Cuisine[];
  phone: string;
  /** The vendor's own statement on cross-contact in the kitchen. */
  crossContact: string;
  deliveryEnabled: boolean;
  deliveryRadiusKm: number;
  deliveryFeePence: number;
  minOrderPence: number;
  prepMinutes: number;
  isIndependent: boolean;
  /** False once closed down. */
  active: boolean;
  /** Orders for sessions not yet started are accepted without a tap. */
  autoAcceptAdvance: boolean;
  pausedUntil: IsoTime | null;
}

export type VendorSummary = Omit<Vendor, 'phone' | 'crossContact' | 'autoAcceptAdvance'>;

export interface Pitch extends Point {
  placeLabel: string;
}

export interface TradingSession extends Pitch {
  id: string;
  vendorId: string;
  /** Null for a pitch placed by the phone's position alone. */
  postcode: string | null;
  startsAt: IsoTime;
  endsAt: IsoTime;
  acceptingOrders: boolean;
}

/** `openNow` and `distanceKm` both come from `session`. */
export interface VendorListing extends VendorSummary {
  session: TradingSession;
  openNow: boolean;
  distanceKm: number;
}

export interface NearbyQuery extends Point {
  /** 5 when left out. */
  radiusKm?: number;
  q?: string;
  cuisine?: Cuisine;
  delivers?: boolean;
  /** Needs a signed-in caller. */
  favourites?: boolean;
}

export interface NearbyVendors extends Paged, Timed {
  vendors: VendorListing[];
}

export interface VendorPin extends Point {
  vendorId: string;
  sessionId: string;
  name: string;
  openNow: boolean;
}

export interface VendorDetail extends Timed {
  vendor: Vendor;
  /** Those that end within 7 days, earliest first. None for a vendor that has closed down. */
  sessions: TradingSession[];
}

export interface Slot {
  at: IsoTime;
  full: boolean;
}

export interface SlotList extends Timed {
  slots: Slot[];
}

export interface VendorRoutes {
  'GET /v1/vendors': { query: NearbyQuery & PageQuery; reply: NearbyVendors };
  /** The same search for the map: its first 1,000 results. */
  'GET /v1/vendor-pins': { query: NearbyQuery; reply: { pins: VendorPin[] } };
  'GET /v1/vendors/:id': { reply: VendorDetail };
  'GET /v1/sessions/:id/slots': { reply: SlotList };
}
