import { Body, Controller, Post } from '@nestjs/common';
import type { Reply } from '@trundle/shared/api/routes';
import { Access } from '../access/access.decorator';
import { CurrentCaller, type Caller } from '../access/caller';
import { LookupAnswerDto, LookupRequestDto } from './dto/order-lookup.dto';
import { OrderLookupService } from './order-lookup.service';

@Controller('v1/order-lookup')
@Access('device')
export class OrderLookupController {
  constructor(private readonly lookup: OrderLookupService) {}

  @Post('code')
  sendCode(@CurrentCaller() caller: Caller, @Body() body: LookupRequestDto): Promise<void> {
    return this.lookup.sendCode(caller, body.publicRef);
  }

  @Post()
  redeem(
    @CurrentCaller() caller: Caller,
    @Body() body: LookupAnswerDto,
  ): Promise<Reply<'POST /v1/order-lookup'>> {
    return this.lookup.redeem(caller, body);
  }
}
