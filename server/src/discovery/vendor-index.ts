import type { Vendor } from '@trundle/shared/api/vendors';
import { listingHorizon } from '@trundle/shared/trading';
import { millisecondsInHour } from 'date-fns/constants';
import type { Sql } from '../database/database.service';
import { getPointBounds, type Bounds } from './bounds';
import { PackedSessions, type SessionRecord } from './packed-sessions';
import { SpatialMap } from './spatial-map';
import { SELECT_ALL_IDS, SELECT_CHANGED_IDS, SELECT_VENDORS } from './vendor-index.sql';

type SearchFields = Pick<Vendor, 'id' | 'name' | 'cuisines' | 'deliveryEnabled' | 'isIndependent'>;

interface VendorRow extends SearchFields {
  searchKey: string;
  sessions: SessionRecord[];
}

export interface IndexedVendor extends SearchFields, Bounds {
  searchKey: string;
  sessions: PackedSessions;
}

/** A later page is ranked at its first page's time, so the index also covers the recent past. */
const LOOK_BACK_MS = 24 * millisecondsInHour;
const LOOK_AHEAD_MS = 12 * millisecondsInHour;

/** Bounds the memory and event loop time that loading takes at once. */
const BATCH_SIZE = 200;

/** Every field is listed, because V8 stores fields added by a spread outside the object. */
function toIndexedVendor(row: VendorRow): IndexedVendor {
  const { south, north, west, east } = getPointBounds(row.sessions);
  return {
    south,
    north,
    west,
    east,
    id: row.id,
    name: row.name,
    searchKey: row.searchKey,
    cuisines: row.cuisines,
    deliveryEnabled: row.deliveryEnabled,
    isIndependent: row.isIndependent,
    sessions: new PackedSessions(row.sessions),
  };
}

/** An in-memory copy of the fields that a search filters and sorts by, for times near `createdAt`. */
export class VendorIndex {
  readonly vendors = new SpatialMap<IndexedVendor>();
  /** The PostgreSQL snapshot as of which `vendors` is current. */
  private snapshot?: string;
  private runningSync?: Promise<void>;
  private queuedSync?: Promise<void>;

  constructor(
    private readonly sql: Sql,
    readonly createdAt: number,
  ) {}

  /** Whether the index holds every session that is listed at `time`. */
  coversTime(time: number): boolean {
    return time >= this.createdAt - LOOK_BACK_MS && time <= this.createdAt + LOOK_AHEAD_MS;
  }

  /** Loads every change committed before this call. Calls made during one sync share the next. */
  syncChanges(): Promise<void> {
    this.queuedSync ??= Promise.allSettled([this.runningSync]).then(() => {
      this.queuedSync = undefined;
      this.runningSync = this.loadChanges();
      return this.runningSync;
    });
    return this.queuedSync;
  }

  private async loadChanges() {
    type Changes = { snapshot: string; vendorIds: string[] };
    const [changes] = this.snapshot
      ? await this.sql.rows<Changes>(SELECT_CHANGED_IDS, [this.snapshot])
      : await this.sql.rows<Changes>(SELECT_ALL_IDS);
    if (!changes) throw new TypeError('Expected one row of changed vendor ids, got none');
    for (let start = 0; start < changes.vendorIds.length; start += BATCH_SIZE)
      await this.loadVendors(changes.vendorIds.slice(start, start + BATCH_SIZE));
    this.snapshot = changes.snapshot;
  }

  private async loadVendors(vendorIds: string[]) {
    const rows = await this.sql.rows<VendorRow>(SELECT_VENDORS, [
      vendorIds,
      new Date(this.createdAt - LOOK_BACK_MS),
      new Date(listingHorizon(this.createdAt + LOOK_AHEAD_MS)),
    ]);
    const listedRows = rows.filter(row => row.sessions.length > 0);
    const listedIds = new Set(listedRows.map(row => row.id));
    for (const row of listedRows) this.vendors.set(toIndexedVendor(row));
    for (const vendorId of vendorIds) if (!listedIds.has(vendorId)) this.vendors.delete(vendorId);
  }
}
