import { Module } from '@nestjs/common';
import { CustomerRecords } from './customer-records.service';
import { OrderLookupController } from './order-lookup.controller';
import { OrderLookupService } from './order-lookup.service';
import { OrderMailService } from './order-mail.service';
import { OrderStatusService } from './order-status.service';
import { OrderTallies } from './order-tallies.service';
import { OrderTimers } from './order-timers.service';
import { OrdersController } from './orders.controller';
import { OrdersService } from './orders.service';
import { VendorChanges } from './vendor-changes.service';

const SHARED = [CustomerRecords, OrderStatusService, OrderTallies, VendorChanges];

@Module({
  controllers: [OrdersController, OrderLookupController],
  providers: [...SHARED, OrderLookupService, OrderMailService, OrdersService, OrderTimers],
  exports: SHARED,
})
export class OrdersModule {}
