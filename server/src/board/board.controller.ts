import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import type { Order } from '@trundle/shared/api/orders';
import { Access } from '../access/access.decorator';
import { PageQueryDto } from '../common/common.dto';
import { IdParam } from '../common/id-param.decorator';
import { SerialisedJson } from '../common/serialised-json';
import { OwnVendorId } from '../vendors/own-vendor.decorator';
import { BoardService } from './board.service';
import { DelayDto, StatusMoveDto } from './dto/board.dto';
import { TicketsService } from './tickets.service';

@Controller('v1/trader')
@Access('signed-in')
export class BoardController {
  constructor(
    private readonly boards: BoardService,
    private readonly tickets: TicketsService,
  ) {}

  @Get('board')
  @SerialisedJson()
  getBoard(@OwnVendorId() vendorId: string): Promise<string> {
    return this.boards.getBoardJson(vendorId);
  }

  @Get('sessions/:id/orders')
  @SerialisedJson()
  getSessionOrders(
    @OwnVendorId() vendorId: string,
    @IdParam() id: string,
    @Query() { cursor }: PageQueryDto,
  ): Promise<string> {
    return this.boards.getSessionOrdersJson(vendorId, id, cursor);
  }

  @Post('orders/:id/status')
  move(
    @OwnVendorId() vendorId: string,
    @IdParam() id: string,
    @Body() body: StatusMoveDto,
  ): Promise<Order> {
    return this.tickets.move(vendorId, id, body);
  }

  @Post('orders/:id/allergy-seen')
  seeAllergy(@OwnVendorId() vendorId: string, @IdParam() id: string): Promise<Order> {
    return this.tickets.seeAllergy(vendorId, id);
  }

  @Post('orders/:id/delay')
  delay(
    @OwnVendorId() vendorId: string,
    @IdParam() id: string,
    @Body() body: DelayDto,
  ): Promise<Order> {
    return this.tickets.delay(vendorId, id, body.readyAt);
  }

  @Post('orders/:id/dismiss')
  dismiss(@OwnVendorId() vendorId: string, @IdParam() id: string): Promise<void> {
    return this.tickets.dismiss(vendorId, id);
  }
}
