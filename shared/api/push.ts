import type { IsoTime } from './common';

/** Server-sent `message` events, each a PushMessage in JSON, with a `ping` event between them. */
export const PUSH_STREAM_PATH = '/v1/push/stream';

export const PUSH_PING_MS = 20_000;

/** The screen that a tap opens, and what the app reads afresh when the message arrives. */
export type PushTarget =
  | { screen: 'order'; orderId: string }
  | { screen: 'board'; orderId: string }
  | { screen: 'vendor'; vendorId: string; sessionId: string };

export type PushKind =
  'order_status' | 'order_late' | 'session_moved' | 'allergen_correction' | 'new_order' | 'nearby';

export interface PushMessage {
  id: string;
  kind: PushKind;
  title: string;
  body: string;
  target: PushTarget;
  createdAt: IsoTime;
}

export interface PushReceipts {
  ids: string[];
}

export interface PushToken {
  /** Apple's device token in hex, for the optional push gateway. */
  token: string;
}

/** A message is sent on each connection until the device takes it, by a receipt or as Last-Event-ID. */
export interface PushRoutes {
  /** The messages not yet taken, for a background fetch. */
  'GET /v1/push/messages': { reply: { messages: PushMessage[] } };
  'POST /v1/push/receipts': { body: PushReceipts; reply: void };
  'PUT /v1/push/token': { body: PushToken; reply: void };
}
