import { Controller, Get, Query } from '@nestjs/common';
import type { NearbyVendors, VendorPin } from '@trundle/shared/api/vendors';
import { Access } from '../access/access.decorator';
import { UserId } from '../access/caller';
import { DiscoveryService } from './discovery.service';
import { NearbyQueryDto } from './dto/nearby-query.dto';

@Access('optional')
@Controller('v1')
export class DiscoveryController {
  constructor(private readonly discovery: DiscoveryService) {}

  @Get('vendors')
  list(@Query() query: NearbyQueryDto, @UserId() userId: string | null): Promise<NearbyVendors> {
    return this.discovery.list(query, userId);
  }

  @Get('vendor-pins')
  async pins(
    @Query() query: NearbyQueryDto,
    @UserId() userId: string | null,
  ): Promise<{ pins: VendorPin[] }> {
    return { pins: await this.discovery.pins(query, userId) };
  }
}
