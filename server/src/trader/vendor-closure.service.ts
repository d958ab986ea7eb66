import { Injectable } from '@nestjs/common';
import { IsNull, MoreThan } from 'typeorm';
import type { Tx } from '../database/database.service';
import { VendorChanges } from '../orders/vendor-changes.service';
import { PitchEntity } from '../sessions/entities/pitch.entity';
import { TradingSessionEntity } from '../sessions/entities/trading-session.entity';
import { VendorEntity } from '../vendors/entities/vendor.entity';
import { lockVendor } from '../vendors/vendor-lock';

@Injectable()
export class VendorClosureService {
  constructor(private readonly changes: VendorChanges) {}

  /** For an owner who deletes their data. The vendor's name stays, since past orders show it. */
  async retire(tx: Tx, vendorId: string): Promise<void> {
    const now = new Date();
    await lockVendor(tx, vendorId, 'exclusive');
    await tx.manager.update(VendorEntity, vendorId, {
      active: false,
      phone: '',
      ownerUserId: null,
    });
    await this.changes.vendorClosed(tx, vendorId);
    await tx.manager.update(
      TradingSessionEntity,
      { vendorId, endsAt: MoreThan(now), cancelledAt: IsNull() },
      { cancelledAt: now },
    );
    await tx.manager.delete(PitchEntity, { vendorId });
  }
}
