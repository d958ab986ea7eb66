import { Body, Controller, Get, Patch, Put } from '@nestjs/common';
import type { OwnVendor } from '@trundle/shared/api/trader';
import { Access } from '../access/access.decorator';
import { UserId } from '../access/caller';
import { OwnVendorId } from '../vendors/own-vendor.decorator';
import { RushDto } from './dto/rush.dto';
import { VendorDto } from './dto/vendor.dto';
import { OwnVendorService } from './own-vendor.service';

@Access('signed-in')
@Controller('v1/trader')
export class TraderController {
  constructor(private readonly vendor: OwnVendorService) {}

  @Get('vendor')
  read(@OwnVendorId() vendorId: string): Promise<OwnVendor> {
    return this.vendor.read(vendorId);
  }

  @Put('vendor')
  save(@UserId() userId: string, @Body() body: VendorDto): Promise<OwnVendor> {
    return this.vendor.save(userId, body);
  }

  @Patch('rush')
  setRush(@OwnVendorId() vendorId: string, @Body() body: RushDto): Promise<OwnVendor> {
    return this.vendor.setRush(vendorId, body);
  }
}
