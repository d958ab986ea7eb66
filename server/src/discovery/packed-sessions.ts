import type { SortedSessions } from '@trundle/shared/discovery';
import type { Point } from '@trundle/shared/distance';

/** Times are in milliseconds since 1970. */
export interface SessionRecord extends Point {
  id: string;
  startsAt: number;
  endsAt: number;
  acceptingOrders: boolean;
}

const OFFSETS = { startsAt: 0, endsAt: 8, lat: 16, lng: 24, acceptingOrders: 32, id: 33 } as const;
const ID_BYTES = 36;
const RECORD_BYTES = OFFSETS.id + ID_BYTES;

/** One vendor's sessions, stored outside the JavaScript heap because a nation has about 170,000. */
export class PackedSessions implements SortedSessions {
  readonly length: number;
  private readonly view: DataView;

  /** `sessions` must be sorted by `startsAt`. */
  constructor(sessions: SessionRecord[]) {
    this.length = sessions.length;
    this.view = new DataView(new ArrayBuffer(sessions.length * RECORD_BYTES));
    sessions.forEach((session, index) => this.writeSession(index, session));
  }

  at(index: number) {
    const byteOffset = index * RECORD_BYTES;
    return {
      startsAt: this.view.getFloat64(byteOffset + OFFSETS.startsAt),
      endsAt: this.view.getFloat64(byteOffset + OFFSETS.endsAt),
      acceptingOrders: this.view.getUint8(byteOffset + OFFSETS.acceptingOrders) === 1,
    };
  }

  readId(index: number): string {
    return this.getIdBytes(index).toString('latin1');
  }

  readPoint(index: number): Point {
    const byteOffset = index * RECORD_BYTES;
    return {
      lat: this.view.getFloat64(byteOffset + OFFSETS.lat),
      lng: this.view.getFloat64(byteOffset + OFFSETS.lng),
    };
  }

  private writeSession(index: number, session: SessionRecord) {
    const { view } = this;
    const byteOffset = index * RECORD_BYTES;
    view.setFloat64(byteOffset + OFFSETS.startsAt, session.startsAt);
    view.setFloat64(byteOffset + OFFSETS.endsAt, session.endsAt);
    view.setFloat64(byteOffset + OFFSETS.lat, session.lat);
    view.setFloat64(byteOffset + OFFSETS.lng, session.lng);
    view.setUint8(byteOffset + OFFSETS.acceptingOrders, Number(session.acceptingOrders));
    this.getIdBytes(index).write(session.id, 'latin1');
  }

  private getIdBytes(index: number): Buffer {
    return Buffer.from(this.view.buffer, index * RECORD_BYTES + OFFSETS.id, ID_BYTES);
  }
}
