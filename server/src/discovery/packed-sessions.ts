import { distanceKm, type Point } from '@trundle/shared/distance';
import { isListed, isOpen } from '@trundle/shared/trading';

/** Times are in milliseconds since 1970. */
export interface SessionRecord extends Point {
  id: string;
  startsAt: number;
  endsAt: number;
  acceptingOrders: boolean;
}

interface Circle extends Point {
  radiusKm: number;
}

export interface FeaturedSession {
  /** Identifies the session to `readId` and `readPoint`, which only a search's results need. */
  byteOffset: number;
  openNow: boolean;
  distanceKm: number;
}

const OFFSETS = { startsAt: 0, endsAt: 8, lat: 16, lng: 24, acceptingOrders: 32, id: 33 } as const;
const ID_BYTES = 36;
const RECORD_BYTES = OFFSETS.id + ID_BYTES;

/** One vendor's sessions, stored outside the JavaScript heap because a nation has about 170,000. */
export class PackedSessions {
  private readonly view: DataView;
  private readonly sessionCount: number;

  /** `sessions` must be sorted by `startsAt`. */
  constructor(sessions: SessionRecord[]) {
    this.sessionCount = sessions.length;
    this.view = new DataView(new ArrayBuffer(sessions.length * RECORD_BYTES));
    sessions.forEach((session, index) => this.writeSession(index * RECORD_BYTES, session));
  }

  /**
   * The shared `featuredSession` of the sessions inside `area`, found without unpacking them all.
   * A property test asserts that the two agree.
   */
  findFeatured(now: number, area: Circle): FeaturedSession | undefined {
    let earliest: FeaturedSession | undefined;
    for (let index = 0; index < this.sessionCount; index++) {
      const byteOffset = index * RECORD_BYTES;
      const hours = this.readHours(byteOffset);
      if (earliest && hours.startsAt > now) break;
      if (!isListed(hours, now)) continue;
      const km = distanceKm(area, this.readPoint(byteOffset));
      if (km > area.radiusKm) continue;

      const candidate = { byteOffset, openNow: isOpen(hours, now), distanceKm: km };
      if (candidate.openNow) return candidate;
      earliest ??= candidate;
    }
    return earliest;
  }

  readId(byteOffset: number): string {
    return this.getIdBytes(byteOffset).toString('latin1');
  }

  readPoint(byteOffset: number): Point {
    return {
      lat: this.view.getFloat64(byteOffset + OFFSETS.lat),
      lng: this.view.getFloat64(byteOffset + OFFSETS.lng),
    };
  }

  private readHours(byteOffset: number) {
    return {
      startsAt: this.view.getFloat64(byteOffset + OFFSETS.startsAt),
      endsAt: this.view.getFloat64(byteOffset + OFFSETS.endsAt),
      acceptingOrders: this.view.getUint8(byteOffset + OFFSETS.acceptingOrders) === 1,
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
