/** Sent with every call. The device id is a credential: a random UUID that the server stores hashed. */
export const DEVICE_HEADER = 'x-device-id';

/** An instant in UTC, as `2027-03-26T12:00:00.000Z`. */
export type IsoTime = string;

export interface PageQuery {
  cursor?: string;
}

export interface Paged {
  nextCursor: string | null;
}

/** The server's clock decides; replies that depend on it say what it read. */
export interface Timed {
  now: IsoTime;
}

/** For a change that touches live orders, which is refused with `has_live_orders` until confirmed. */
export interface Confirmable {
  confirmed?: boolean;
}
