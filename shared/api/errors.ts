import type { OrderChange } from './checkout';

export const ERROR_STATUS = {
  bad_request: 400,
  /** The token or device id is missing, malformed or revoked. */
  unauthorised: 401,
  tls_required: 403,
  /** Also the answer for something that is somebody else's. */
  not_found: 404,
  conflict: 409,
  key_reused: 409,
  order_changed: 409,
  not_taking_orders: 409,
  /** The order's status does not allow that. */
  wrong_status: 409,
  /** Customers would be affected: ask, then repeat with `confirmed: true`. */
  has_live_orders: 409,
  too_large: 413,
  invalid: 422,
  wrong_code: 422,
  invalid_options: 422,
  invalid_slot: 422,
  invalid_amount: 422,
  no_delivery: 422,
  /** A well-formed postcode that the table lacks: repeat with the phone's position. */
  unknown_postcode: 422,
  too_many: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

/** The body of every refusal. `message` is fit to show as it is. */
export interface ErrorBody {
  code: ErrorCode;
  message: string;
  /** A message for each faulty field, by dotted path: `address.postcode`, `groups.0.name`. */
  fields?: Record<string, string>;
  changes?: OrderChange[];
  liveOrders?: number;
}
