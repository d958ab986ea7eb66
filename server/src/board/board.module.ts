import { Module } from '@nestjs/common';
import { OrdersModule } from '../orders/orders.module';
import { BoardController } from './board.controller';
import { BoardService } from './board.service';
import { TicketsService } from './tickets.service';

@Module({
  imports: [OrdersModule],
  controllers: [BoardController],
  providers: [BoardService, TicketsService],
})
export class BoardModule {}
