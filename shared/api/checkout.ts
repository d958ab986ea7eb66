import type { AllergenInfo } from '../allergens';
import type { IsoTime } from './common';
import type { AddressInput } from './geocode';
import type { DeclaredAllergy, Fulfilment, Order, OrderLine } from './orders';
import type { Pitch } from './vendors';

/** A choice, with the names, price and allergens that the customer saw. */
export type SeenLine = OrderLine;

/** `optionIds` and `optionNames` are parallel arrays. */
export type LineNames = Pick<OrderLine, 'itemName' | 'optionIds' | 'optionNames'>;

export type LineChange = { lineIndex: number } & (
  | { kind: 'off_menu' | 'sold_out' | 'option_sold_out' | 'invalid_options' }
  | { kind: 'price' | 'portions'; was: number; now: number }
  | { kind: 'name'; was: LineNames; now: LineNames }
  | { kind: 'allergens'; was: AllergenInfo; now: AllergenInfo }
);

export type OrderChange =
  | LineChange
  | { kind: 'fee'; was: number; now: number }
  | { kind: 'pitch'; was: Pitch; now: Pitch }
  | { kind: 'slot_lapsed' | 'slot_full'; was: IsoTime };

/** `pitch`, `deliveryFeePence` and `totalPence` are what the customer saw. */
export interface OrderRequest {
  /** A UUID that the device saved before sending, bound to that device and this body. */
  idempotencyKey: string;
  sessionId: string;
  pitch: Pitch;
  lines: SeenLine[];
  fulfilment: Fulfilment;
  /** Needed for delivery, and never stored for collection. */
  address?: AddressInput;
  readyAt: IsoTime;
  note: string;
  allergy?: DeclaredAllergy & { consent: true };
  customerName: string;
  phone: string;
  email: string;
  deliveryFeePence: number;
  totalPence: number;
}

/** What the app needs to send card details straight to the payment switch. */
export interface PaymentHandle {
  switchUrl: string;
  publishableKey: string;
  paymentId: string;
  clientSecret: string;
  /** 3-D Secure is over once its page arrives here. */
  returnUrl: string;
}

/**
 * Where one attempt to order stands. After `placed`, `declined`, `changed` or `abandoned` its key is
 * spent, and only then may the app take a new one.
 */
export type Checkout =
  | { state: 'unpaid'; orderId: string; payment: PaymentHandle }
  | { state: 'processing'; orderId: string }
  | { state: 'placed'; order: Order }
  | { state: 'changed'; changes: OrderChange[] }
  | { state: 'declined' | 'abandoned' };

export interface CheckoutRoutes {
  /** A repeat answers with where the first stands. */
  'POST /v1/orders': { body: OrderRequest; reply: Checkout };
  /** Reads the payment from the switch, and places the order if it is good. */
  'POST /v1/orders/:id/confirm': { reply: Checkout };
  /**
   * Ends the attempt whose idempotency key is `:id`: a paid order is placed, an unpaid one is
   * cancelled, and an unknown key is `abandoned`. It never answers `unpaid`.
   */
  'POST /v1/checkouts/:id/settle': { reply: Checkout };
}
