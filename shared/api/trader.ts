import type { Point } from '../distance';
import type { Confirmable, Paged, PageQuery, Timed } from './common';
import type { Pitch, TradingSession, Vendor } from './vendors';

export interface OwnVendor extends Vendor {
  /** Null for no limit. */
  ordersPerSlot: number | null;
  followerCount: number;
}

export type VendorInput = Omit<Vendor, 'id' | 'pausedUntil'> & Confirmable;

export interface RushEdit {
  ordersPerSlot?: number | null;
  /** From now; 0 resumes. */
  pauseMinutes?: number;
}

export interface SavedPitch extends Pitch {
  id: string;
  postcode: string | null;
}

/** Needs a postcode or the phone's position. Given both, the position is the more exact. */
export interface PitchInput {
  placeLabel: string;
  postcode?: string;
  position?: Point;
}

export interface OwnSession extends TradingSession {
  /** Null once the saved pitch is removed. */
  pitchId: string | null;
  /** Shared by the sessions of one weekly repeat. */
  seriesId: string | null;
  liveOrders: number;
  completedOrders: number;
  /** Money captured and not returned. */
  takingsPence: number;
}

/** London clock times. An end at or before the start is on the next day. */
export interface SessionInput {
  day: string;
  startTime: string;
  endTime: string;
  acceptingOrders: boolean;
}

export interface NewSessions extends SessionInput {
  pitchId: string;
  /** How many weeks in a row; 1 for a single session. */
  weeks: number;
}

export interface SessionEdit extends SessionInput, Confirmable {
  /** Left out, the session stays where it is. */
  pitchId?: string;
}

export interface SessionCancel extends Confirmable {
  /** Also ends its weekly repeat. Without this, only the one session is skipped. */
  andLater?: boolean;
}

export interface SessionQuery extends PageQuery {
  /** `upcoming` includes any under way, earliest first; `past` is latest first. */
  when: 'upcoming' | 'past';
}

export interface SessionList {
  sessions: OwnSession[];
}

export interface TraderRoutes {
  /** Like every trader route but the next, `not_found` until the vendor is set up. */
  'GET /v1/trader/vendor': { reply: OwnVendor };
  /** Creates or edits. Closing down cancels and refunds live orders. */
  'PUT /v1/trader/vendor': { body: VendorInput; reply: OwnVendor };
  'PATCH /v1/trader/rush': { body: RushEdit; reply: OwnVendor };
  'GET /v1/trader/pitches': { reply: { pitches: SavedPitch[] } };
  'POST /v1/trader/pitches': { body: PitchInput; reply: SavedPitch };
  /** Sessions already at that pitch stay. */
  'DELETE /v1/trader/pitches/:id': { reply: void };
  'GET /v1/trader/sessions': { query: SessionQuery; reply: SessionList & Paged & Timed };
  /** `conflict` when one would overlap another session at the same pitch. */
  'POST /v1/trader/sessions': { body: NewSessions; reply: SessionList };
  /** Orders that no longer fit the hours or the delivery radius are refunded; the rest are told. */
  'PUT /v1/trader/sessions/:id': { body: SessionEdit; reply: OwnSession };
  'POST /v1/trader/sessions/:id/cancel': { body: SessionCancel; reply: void };
}
