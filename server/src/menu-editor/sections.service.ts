import { Injectable } from '@nestjs/common';
import type { Menu } from '@trundle/shared/api/menu';
import { LIMITS } from '@trundle/shared/limits';
import { ApiError } from '../common/api-error';
import { MenuSectionEntity } from '../menus/entities/menu-section.entity';
import { MenuEditorService } from './menu-editor.service';
import { idsOf, partOf, requireSameParts, saveOrder } from './menu-parts';

@Injectable()
export class SectionsService {
  constructor(private readonly editor: MenuEditorService) {}

  add(vendorId: string, title: string): Promise<Menu> {
    return this.editor.edit(vendorId, async (tx, { sections }) => {
      if (sections.length >= LIMITS.sectionsPerMenu)
        throw new ApiError('invalid', `A menu can have up to ${LIMITS.sectionsPerMenu} sections`);
      const added = await tx.manager.save(MenuSectionEntity, { vendorId, title, sort: 0 });
      await saveOrder(tx, 'menu_sections', idsOf([...sections, added]));
    });
  }

  rename(vendorId: string, id: string, title: string): Promise<Menu> {
    return this.editor.edit(vendorId, (tx, { sections }) =>
      tx.manager.update(MenuSectionEntity, partOf(sections, id).id, { title }),
    );
  }

  remove(vendorId: string, id: string): Promise<Menu> {
    return this.editor.edit(vendorId, (tx, { sections }) => {
      if (partOf(sections, id).items.length > 0)
        throw new ApiError('conflict', "Move or remove this section's dishes first");
      return tx.manager.delete(MenuSectionEntity, id);
    });
  }

  arrange(vendorId: string, ids: string[]): Promise<Menu> {
    return this.editor.edit(vendorId, (tx, { sections }) => {
      requireSameParts(sections, ids);
      return saveOrder(tx, 'menu_sections', ids);
    });
  }

  arrangeItems(vendorId: string, id: string, itemIds: string[]): Promise<Menu> {
    return this.editor.edit(vendorId, (tx, { sections }) => {
      requireSameParts(partOf(sections, id).items, itemIds);
      return saveOrder(tx, 'menu_items', itemIds);
    });
  }
}
