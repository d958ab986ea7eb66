import { Injectable } from '@nestjs/common';
import type { DeletionPreview } from '@trundle/shared/api/account';
import type { Confirmable } from '@trundle/shared/api/common';
import type { Caller } from '../access/caller';
import { AuthSession } from '../access/entities/auth-session.entity';
import { ApiError } from '../common/api-error';
import { Database, type Sql } from '../database/database.service';
import { CustomerRecords } from '../orders/customer-records.service';
import { OrderTallies } from '../orders/order-tallies.service';
import { PushInbox } from '../push/push-inbox.service';
import { VendorClosureService } from '../trader/vendor-closure.service';
import { User } from '../users/entities/user.entity';
import { VendorEntity } from '../vendors/entities/vendor.entity';
import { lockVendor } from '../vendors/vendor-lock';

const ownVendor = async ({ manager }: Sql, { userId }: Caller) =>
  userId ? manager.findOneBy(VendorEntity, { ownerUserId: userId }) : null;

@Injectable()
export class DeletionService {
  constructor(
    private readonly db: Database,
    private readonly customers: CustomerRecords,
    private readonly tallies: OrderTallies,
    private readonly closure: VendorClosureService,
    private readonly pushes: PushInbox,
  ) {}

  async preview(caller: Caller): Promise<DeletionPreview> {
    return this.consequences(this.db, caller, await ownVendor(this.db, caller));
  }

  erase(caller: Caller, { confirmed }: Confirmable): Promise<void> {
    return this.db.transaction(async tx => {
      const vendor = await ownVendor(tx, caller);
      if (vendor) await lockVendor(tx, vendor.id, 'exclusive');
      const preview = await this.consequences(tx, caller, vendor);
      const liveOrders = preview.ordersToCancel + (preview.vendor?.liveOrders ?? 0);
      if (liveOrders > 0 && !confirmed)
        throw new ApiError('has_live_orders', 'Live orders will be cancelled and refunded', {
          liveOrders,
        });

      if (vendor) await this.closure.retire(tx, vendor.id);
      const orderIds = await this.customers.erase(tx, caller);
      const { userId } = caller;
      const sessions = userId ? await tx.manager.findBy(AuthSession, { userId }) : [];
      // Sessions, favourites, the alert log and the account's messages go with the user.
      if (userId) await tx.manager.delete(User, userId);
      const deviceHashes = [caller, ...sessions].map(device => device.deviceHash);
      await this.pushes.erase(tx, deviceHashes, orderIds);
    });
  }

  private async consequences(sql: Sql, caller: Caller, vendor: VendorEntity | null) {
    return {
      ...(await this.customers.preview(sql, caller)),
      vendor: vendor && {
        name: vendor.name,
        liveOrders: await this.tallies.liveForVendor(sql, vendor.id),
      },
    };
  }
}
