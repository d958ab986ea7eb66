import { Body, Controller, Get, Post } from '@nestjs/common';
import type { Checkout } from '@trundle/shared/api/checkout';
import type { SlotList } from '@trundle/shared/api/vendors';
import { Access } from '../access/access.decorator';
import { CurrentCaller, type Caller } from '../access/caller';
import { IdParam } from '../common/id-param.decorator';
import { CheckoutService } from './checkout.service';
import { OrderRequestDto } from './dto/order-request.dto';
import { SlotsService } from './slots.service';

@Controller('v1')
@Access('device')
export class CheckoutController {
  constructor(
    private readonly checkout: CheckoutService,
    private readonly slots: SlotsService,
  ) {}

  @Get('sessions/:id/slots')
  @Access('public')
  listSlots(@IdParam() sessionId: string): Promise<SlotList> {
    return this.slots.list(sessionId);
  }

  @Post('orders')
  start(@CurrentCaller() caller: Caller, @Body() body: OrderRequestDto): Promise<Checkout> {
    return this.checkout.start(caller, body);
  }

  @Post('orders/:id/confirm')
  confirm(@CurrentCaller() caller: Caller, @IdParam() id: string): Promise<Checkout> {
    return this.checkout.confirm(caller, id);
  }

  @Post('checkouts/:id/settle')
  settle(@CurrentCaller() caller: Caller, @IdParam() key: string): Promise<Checkout> {
    return this.checkout.settle(caller, key);
  }
}
