import { Module } from '@nestjs/common';
import { VendorsModule } from '../vendors/vendors.module';
import { AllergenChartService } from './allergen-chart.service';
import { MenusController } from './menus.controller';
import { MenusService } from './menus.service';

@Module({
  imports: [VendorsModule],
  controllers: [MenusController],
  providers: [MenusService, AllergenChartService],
  exports: [MenusService],
})
export class MenusModule {}
