import { Injectable } from '@nestjs/common';
import type { OwnVendor, RushEdit, VendorInput } from '@trundle/shared/api/trader';
import type { Vendor } from '@trundle/shared/api/vendors';
import { searchKey } from '@trundle/shared/discovery';
import { unauthorised } from '../common/api-error';
import { Database, type Sql, type Tx } from '../database/database.service';
import { OrderTallies } from '../orders/order-tallies.service';
import { VendorChanges } from '../orders/vendor-changes.service';
import { VendorEntity } from '../vendors/entities/vendor.entity';
import { editVendor, lockVendor } from '../vendors/vendor-lock';
import { vendorJson } from '../vendors/vendor.sql';
import { requireConfirmation } from './confirmation';

const OWN_VENDOR = `
  SELECT ${vendorJson('v')} AS vendor, v.orders_per_slot AS "ordersPerSlot",
    (SELECT count(*)::int FROM favourites WHERE vendor_id = v.id) AS "followerCount"
  FROM vendors v WHERE v.id = $1 AND v.owner_user_id IS NOT NULL`;

@Injectable()
export class OwnVendorService {
  constructor(
    private readonly db: Database,
    private readonly tallies: OrderTallies,
    private readonly changes: VendorChanges,
  ) {}

  async read(vendorId: string, sql: Sql = this.db): Promise<OwnVendor> {
    const [row] = await sql.rows<{ vendor: Vendor } & Omit<OwnVendor, keyof Vendor>>(OWN_VENDOR, [
      vendorId,
    ]);
    // The owner has just deleted their data from another phone.
    if (!row) throw unauthorised();
    const { vendor, ...own } = row;
    return { ...vendor, ...own };
  }

  save(ownerUserId: string, { confirmed, ...profile }: VendorInput): Promise<OwnVendor> {
    const columns = { ...profile, searchKey: searchKey(profile.name) };
    return this.db.transaction(async tx => {
      const id = await this.createIfMissing(tx, ownerUserId, columns);
      await lockVendor(tx, id, 'exclusive');
      await tx.manager.update(VendorEntity, id, columns);
      if (!profile.active) {
        const liveOrders = await this.tallies.liveForVendor(tx, id);
        requireConfirmation(
          { confirmed },
          liveOrders,
          'Closing down cancels and refunds every order.',
        );
        await this.changes.vendorClosed(tx, id);
      }
      return this.read(id, tx);
    });
  }

  setRush(vendorId: string, { ordersPerSlot, pauseMinutes }: RushEdit): Promise<OwnVendor> {
    return editVendor(this.db, vendorId, async tx => {
      if (ordersPerSlot !== undefined)
        await tx.manager.update(VendorEntity, vendorId, { ordersPerSlot });
      if (pauseMinutes !== undefined) {
        const pausedUntil = pauseMinutes ? new Date(Date.now() + pauseMinutes * 60_000) : null;
        await tx.manager.update(VendorEntity, vendorId, { pausedUntil });
      }
      return this.read(vendorId, tx);
    });
  }

  private async createIfMissing(
    { manager }: Tx,
    ownerUserId: string,
    columns: Partial<VendorEntity>,
  ) {
    const insert = manager.createQueryBuilder().insert().into(VendorEntity);
    await insert
      .values({ ...columns, ownerUserId })
      .orIgnore()
      .execute();
    return (await manager.findOneByOrFail(VendorEntity, { ownerUserId })).id;
  }
}
