import { Controller, Get } from '@nestjs/common';
import type { VendorDetail } from '@trundle/shared/api/vendors';
import { Access } from '../access/access.decorator';
import { IdParam } from '../common/id-param.decorator';
import { VendorsService } from './vendors.service';

@Access('public')
@Controller('v1/vendors')
export class VendorsController {
  constructor(private readonly vendors: VendorsService) {}

  @Get(':id')
  detail(@IdParam() id: string): Promise<VendorDetail> {
    return this.vendors.detail(id);
  }
}
