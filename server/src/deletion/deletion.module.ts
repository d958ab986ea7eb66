import { Module } from '@nestjs/common';
import { OrdersModule } from '../orders/orders.module';
import { TraderModule } from '../trader/trader.module';
import { DeletionController } from './deletion.controller';
import { DeletionService } from './deletion.service';

@Module({
  imports: [OrdersModule, TraderModule],
  controllers: [DeletionController],
  providers: [DeletionService],
})
export class DeletionModule {}
