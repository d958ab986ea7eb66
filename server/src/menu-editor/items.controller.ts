import { Body, Controller, Delete, Patch, Post, Put } from '@nestjs/common';
import { Access } from '../access/access.decorator';
import { IdParam } from '../common/id-param.decorator';
import { OwnVendorId } from '../vendors/own-vendor.decorator';
import { ItemDto, ItemEditDto } from './dto/item.dto';
import { ItemStockDto, OptionStockDto } from './dto/stock.dto';
import { ItemsService } from './items.service';

@Access('signed-in')
@Controller('v1/trader')
export class ItemsController {
  constructor(private readonly items: ItemsService) {}

  @Post('items')
  add(@OwnVendorId() vendorId: string, @Body() body: ItemDto) {
    return this.items.add(vendorId, body);
  }

  @Put('items/:id')
  update(@OwnVendorId() vendorId: string, @IdParam() id: string, @Body() body: ItemEditDto) {
    return this.items.update(vendorId, id, body);
  }

  @Delete('items/:id')
  remove(@OwnVendorId() vendorId: string, @IdParam() id: string) {
    return this.items.remove(vendorId, id);
  }

  @Patch('items/:id/stock')
  setStock(@OwnVendorId() vendorId: string, @IdParam() id: string, @Body() body: ItemStockDto) {
    return this.items.setStock(vendorId, id, body);
  }

  @Patch('options/:id/stock')
  setOptionStock(
    @OwnVendorId() vendorId: string,
    @IdParam() id: string,
    @Body() body: OptionStockDto,
  ) {
    return this.items.setOptionStock(vendorId, id, body.soldOut);
  }
}
