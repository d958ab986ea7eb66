import { Module } from '@nestjs/common';
import { MenusModule } from '../menus/menus.module';
import { OrdersModule } from '../orders/orders.module';
import { ItemsController } from './items.controller';
import { ItemsService } from './items.service';
import { MenuEditorController } from './menu-editor.controller';
import { MenuEditorService } from './menu-editor.service';
import { SectionsController } from './sections.controller';
import { SectionsService } from './sections.service';

@Module({
  imports: [MenusModule, OrdersModule],
  controllers: [MenuEditorController, SectionsController, ItemsController],
  providers: [MenuEditorService, SectionsService, ItemsService],
})
export class MenuEditorModule {}
