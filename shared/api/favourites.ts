import type { Timed } from './common';
import type { TradingSession, VendorSummary } from './vendors';

export interface Favourite {
  vendor: VendorSummary;
  /** Those that end within 7 days, wherever they are, earliest first. */
  sessions: TradingSession[];
  /** No nearby alerts for this vendor. */
  muted: boolean;
  /** The customer's latest completed order from this vendor. */
  lastOrderId: string | null;
}

export interface FavouriteList extends Timed {
  favourites: Favourite[];
}

export interface FavouriteEdit {
  muted?: boolean;
}

export interface FavouriteRoutes {
  'GET /v1/favourites': { reply: FavouriteList };
  /** Saves the vendor `:id`. Like removal, it is safe to repeat. */
  'PUT /v1/favourites/:id': { body: FavouriteEdit; reply: Favourite };
  'DELETE /v1/favourites/:id': { reply: void };
}
