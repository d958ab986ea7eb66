import { Module } from '@nestjs/common';
import { OrdersModule } from '../orders/orders.module';
import { OwnVendorService } from './own-vendor.service';
import { TraderController } from './trader.controller';
import { VendorClosureService } from './vendor-closure.service';

@Module({
  imports: [OrdersModule],
  controllers: [TraderController],
  providers: [OwnVendorService, VendorClosureService],
  exports: [VendorClosureService],
})
export class TraderModule {}
