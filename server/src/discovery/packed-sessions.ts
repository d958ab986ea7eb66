import type { Point } from '@trundle/shared/distance';
import { isListed, isOpen } from '@trundle/shared/trading';

/** Times are in milliseconds since 1970. */
export interface SessionRecord extends Point {
  id: string;
  startsAt: number;
  endsAt: number;
  acceptingOrders: boolean;
}

/** Decoding an id is slow, so a search passes `byteOffset` to `readId` only for its results. */
export interface UnpackedSession extends Omit<SessionRecord, 'id'> {
  byteOffset: number;
}

const OFFSETS = { startsAt: 0, endsAt: 8, lat: 16, lng: 24, acceptingOrders: 32, id: 33 } as const;
const ID_BYTES = 36;
const RECORD_BYTES = OFFSETS.id + ID_BYTES;

/** One vendor's sessions, stored outside the JavaScript heap because a nation has about 170,000. */
export class PackedSessions {
  private readonly view: DataView;

  /** `sessions` must be sorted by `startsAt`. */
  constructor(sessions: SessionRecord[]) {
    this.view = new DataView(new ArrayBuffer(sessions.length * RECORD_BYTES));
    sessions.forEach((session, index) => this.writeSession(index * RECORD_BYTES, session));
  }

  /**
   * The shared `featuredSession` of those sessions that pass `isInRange`, found without unpacking
   * them all. A property test asserts that the two agree.
   */
  findFeatured(now: number, isInRange: (point: Point) => boolean): UnpackedSession | undefined {
    const { byteLength } = this.view;
    let earliest: UnpackedSession | undefined;
    for (let byteOffset = 0; byteOffset < byteLength; byteOffset += RECORD_BYTES) {
      const session = this.readSession(byteOffset);
      if (earliest && session.startsAt > now) break;
      if (!isListed(session, now) || !isInRange(session)) continue;
      if (isOpen(session, now)) return session;
      earliest ??= session;
    }
    return earliest;
  }

  readId(byteOffset: number): string {
    return this.getIdBytes(byteOffset).toString('latin1');
  }

  private readSession(byteOffset: number): UnpackedSession {
    const { view } = this;
    return {
      byteOffset,
      startsAt: view.getFloat64(byteOffset + OFFSETS.startsAt),
      endsAt: view.getFloat64(byteOffset + OFFSETS.endsAt),
      lat: view.getFloat64(byteOffset + OFFSETS.lat),
      lng: view.getFloat64(byteOffset + OFFSETS.lng),
      acceptingOrders: view.getUint8(byteOffset + OFFSETS.acceptingOrders) === 1,
    };
  }

  private writeSession(byteOffset: number, session: SessionRecord) {
    const { view } = this;
    view.setFloat64(byteOffset + OFFSETS.startsAt, session.startsAt);
    view.setFloat64(byteOffset + OFFSETS.endsAt, session.endsAt);
    view.setFloat64(byteOffset + OFFSETS.lat, session.lat);
    view.setFloat64(byteOffset + OFFSETS.lng, session.lng);
    view.setUint8(byteOffset + OFFSETS.acceptingOrders, Number(session.acceptingOrders));
    this.getIdBytes(byteOffset).write(session.id, 'latin1');
  }

  private getIdBytes(byteOffset: number): Buffer {
    return Buffer.from(this.view.buffer, byteOffset + OFFSETS.id, ID_BYTES);
  }
}
