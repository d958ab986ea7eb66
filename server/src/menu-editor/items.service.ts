import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { ItemEdit, ItemInput, Menu, StockEdit } from '@trundle/shared/api/menu';
import { itemsOf, optionsOf } from '@trundle/shared/menuRules';
import { ApiError } from '../common/api-error';
import type { Tx } from '../database/database.service';
import { MenuItemEntity } from '../menus/entities/menu-item.entity';
import { MenuOptionEntity } from '../menus/entities/menu-option.entity';
import { VendorChanges } from '../orders/vendor-changes.service';
import { checkItem } from './check-item';
import { MenuEditorService } from './menu-editor.service';
import { partOf } from './menu-parts';
import { replacementsOf } from './replacements';
import { writeItem } from './write-item';

@Injectable()
export class ItemsService {
  constructor(
    private readonly editor: MenuEditorService,
    private readonly changes: VendorChanges,
  ) {}

  add(vendorId: string, input: ItemInput): Promise<Menu> {
    const id = randomUUID();
    return this.editAndCorrect(vendorId, id, (tx, menu) => {
      checkItem(menu, input);
      return writeItem(tx, menu, { ...input, id, revision: 1 });
    });
  }

  update(vendorId: string, id: string, edit: ItemEdit): Promise<Menu> {
    return this.editAndCorrect(vendorId, id, (tx, menu) => {
      const saved = partOf(itemsOf(menu), id);
      if (saved.revision !== edit.revision)
        throw new ApiError(
          'conflict',
          'This dish has been changed since you opened it. Open it again to see the latest.',
        );
      checkItem(menu, edit, saved);
      return writeItem(tx, menu, { ...edit, id, revision: saved.revision + 1 });
    });
  }

  remove(vendorId: string, id: string): Promise<Menu> {
    return this.editAndCorrect(vendorId, id, (tx, menu) =>
      tx.manager.delete(MenuItemEntity, partOf(itemsOf(menu), id).id),
    );
  }

  setStock(vendorId: string, id: string, edit: StockEdit): Promise<Menu> {
    return this.editor.edit(vendorId, (tx, menu) => {
      const saved = partOf(itemsOf(menu), id);
      const { soldOut = saved.soldOut, portionsLeft = saved.portionsLeft } = edit;
      return tx.manager.update(MenuItemEntity, id, { soldOut, portionsLeft });
    });
  }

  setOptionStock(vendorId: string, id: string, soldOut: boolean): Promise<Menu> {
    return this.editor.edit(vendorId, (tx, menu) =>
      tx.manager.update(MenuOptionEntity, partOf(itemsOf(menu).flatMap(optionsOf), id).id, {
        soldOut,
      }),
    );
  }

  /** Live orders hear of any allergen that the edit adds, in the same transaction. */
  private editAndCorrect(
    vendorId: string,
    id: string,
    change: (tx: Tx, menu: Menu) => Promise<unknown>,
  ) {
    return this.editor.edit(vendorId, change, async (tx, menu) => {
      const edited = itemsOf(menu).filter(item => item.id === id);
      for (const item of [...edited, ...(await replacementsOf(tx, menu))])
        await this.changes.itemEdited(tx, vendorId, item);
    });
  }
}
