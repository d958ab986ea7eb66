import type { Allergen, AllergenInfo } from '../allergens';
import type { OrderStatus } from '../orderStatus';
import type { IsoTime, Paged, PageQuery } from './common';
import type { Address } from './geocode';
import type { TradingSession, Vendor } from './vendors';

export const FULFILMENTS = ['collection', 'delivery'] as const;

export type Fulfilment = (typeof FULFILMENTS)[number];

/** A line of a basket or an order. An order's lines never change. */
export interface OrderLine {
  itemId: string;
  itemName: string;
  optionIds: string[];
  optionNames: string[];
  /** For one, its options included, as are `allergens`. */
  unitPence: number;
  qty: number;
  allergens: AllergenInfo;
}

export interface Totals {
  subtotalPence: number;
  deliveryFeePence: number;
  totalPence: number;
}

/** Health data: for the order's vendor alone, and never in a push, e-mail, log or crash report. */
export interface DeclaredAllergy {
  allergens: Allergen[];
  details: string;
}

/** An allergen that the vendor added to a line after it was ordered. */
export interface AllergenCorrection {
  lineIndex: number;
  added: AllergenInfo;
  at: IsoTime;
}

export type MoneyState = 'none' | 'held' | 'paid' | 'returning' | 'returned';

export type CancelCause =
  | 'declined'
  | 'unpaid'
  | 'changed'
  | 'unanswered'
  | 'customer'
  | 'vendor'
  | 'session_cancelled'
  | 'session_moved'
  | 'vendor_closed'
  | 'capture_failed';

export interface TimelineEntry {
  status: OrderStatus;
  at: IsoTime;
}

/** The customer and the vendor see the same order. An anonymised one has blank contact details. */
export interface Order extends Totals {
  id: string;
  publicRef: string;
  vendor: Pick<Vendor, 'id' | 'name' | 'phone' | 'cuisines'>;
  /** Where and when the vendor trades, as it stands now. */
  session: TradingSession;
  sessionMovedAt: IsoTime | null;
  customerName: string;
  phone: string;
  email: string;
  fulfilment: Fulfilment;
  address: Address | null;
  /** For delivery, when it leaves the vendor. Later than `slotAt` when they run late. */
  readyAt: IsoTime;
  slotAt: IsoTime;
  note: string;
  lines: OrderLine[];
  allergy: DeclaredAllergy | null;
  allergySeenAt: IsoTime | null;
  corrections: AllergenCorrection[];
  status: OrderStatus;
  /** From `placed` onwards. */
  timeline: TimelineEntry[];
  /** When an unpaid or unanswered order is cancelled. */
  expiresAt: IsoTime | null;
  money: MoneyState;
  cancelCause: CancelCause | null;
  /** The vendor's words on rejecting or cancelling. */
  rejectReason: string | null;
  createdAt: IsoTime;
  updatedAt: IsoTime;
}

export interface OrderList {
  orders: Order[];
}

export interface LookupRequest {
  publicRef: string;
}

export interface LookupAnswer extends LookupRequest {
  code: string;
}

export interface OrderRoutes {
  /** Live orders, newest first. A guest also gets those finished in the last 24 hours. */
  'GET /v1/orders': { reply: OrderList };
  /** A signed-in customer's finished orders, newest first. */
  'GET /v1/order-history': { query: PageQuery; reply: OrderList & Paged };
  'GET /v1/orders/:id': { reply: Order };
  'POST /v1/orders/:id/cancel': { reply: Order };
  /** E-mails a code to the order's address. It answers the same for an unknown reference. */
  'POST /v1/order-lookup/code': { body: LookupRequest; reply: void };
  /** Lets the caller follow that order from now on. */
  'POST /v1/order-lookup': { body: LookupAnswer; reply: Order };
}
