import { Controller, Get, Post, Query } from '@nestjs/common';
import type { Reply } from '@trundle/shared/api/routes';
import { Access } from '../access/access.decorator';
import { CurrentCaller, type Caller } from '../access/caller';
import { PageQueryDto } from '../common/common.dto';
import { IdParam } from '../common/id-param.decorator';
import { SerialisedJson } from '../common/serialised-json';
import { OrdersService } from './orders.service';

@Controller('v1')
@Access('device')
export class OrdersController {
  constructor(private readonly orders: OrdersService) {}

  @Get('orders')
  current(@CurrentCaller() caller: Caller): Promise<Reply<'GET /v1/orders'>> {
    return this.orders.current(caller);
  }

  @Get('order-history')
  @Access('signed-in')
  @SerialisedJson()
  getHistory(@CurrentCaller() caller: Caller, @Query() { cursor }: PageQueryDto): Promise<string> {
    return this.orders.getHistoryJson(caller, cursor);
  }

  @Get('orders/:id')
  one(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
  ): Promise<Reply<'GET /v1/orders/:id'>> {
    return this.orders.one(caller, id);
  }

  @Post('orders/:id/cancel')
  cancel(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
  ): Promise<Reply<'POST /v1/orders/:id/cancel'>> {
    return this.orders.cancel(caller, id);
  }
}
