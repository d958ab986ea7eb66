import { Body, Controller, Get, Post, Put } from '@nestjs/common';
import type { Menu } from '@trundle/shared/api/menu';
import { Access } from '../access/access.decorator';
import { MenusService } from '../menus/menus.service';
import { OwnVendorId } from '../vendors/own-vendor.decorator';
import { ArrangementDto } from './dto/section.dto';
import { MenuEditorService } from './menu-editor.service';
import { SectionsService } from './sections.service';

@Access('signed-in')
@Controller('v1/trader/menu')
export class MenuEditorController {
  constructor(
    private readonly menus: MenusService,
    private readonly editor: MenuEditorService,
    private readonly sections: SectionsService,
  ) {}

  @Get()
  read(@OwnVendorId() vendorId: string): Promise<Menu> {
    return this.menus.getFullMenu(vendorId);
  }

  @Post('confirm-allergens')
  confirmAllergens(@OwnVendorId() vendorId: string): Promise<Menu> {
    return this.editor.confirmAllergens(vendorId);
  }

  @Put('order')
  arrange(@OwnVendorId() vendorId: string, @Body() body: ArrangementDto): Promise<Menu> {
    return this.sections.arrange(vendorId, body.ids);
  }
}
