import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { Menu } from '@trundle/shared/api/menu';
import { Database, type Tx } from '../database/database.service';
import { MenusService } from '../menus/menus.service';
import { VendorEntity } from '../vendors/entities/vendor.entity';
import { editVendor } from '../vendors/vendor-lock';

type Step = (tx: Tx, menu: Menu) => Promise<unknown>;

@Injectable()
export class MenuEditorService {
  constructor(
    private readonly db: Database,
    private readonly menus: MenusService,
  ) {}

  /** Every edit goes through here. `change` gets the menu as it stands, and `followUp` the result. */
  edit(vendorId: string, change: Step, followUp?: Step): Promise<Menu> {
    return editVendor(this.db, vendorId, async tx => {
      await change(tx, await this.menus.getFullMenu(vendorId, tx));
      await tx.manager.update(VendorEntity, vendorId, { menuVersion: randomUUID() });
      const edited = await this.menus.getFullMenu(vendorId, tx);
      await followUp?.(tx, edited);
      return edited;
    });
  }

  confirmAllergens(vendorId: string): Promise<Menu> {
    return this.edit(vendorId, tx =>
      tx.manager.update(VendorEntity, vendorId, { allergensConfirmedAt: new Date() }),
    );
  }
}
