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
  listVendors(
    @Query() query: NearbyQueryDto,
    @UserId() userId: string | null,
  ): Promise<NearbyVendors> {
    return this.discovery.listVendors(query, userId);
  }

  @Get('vendor-pins')
  async listPins(
    @Query() query: NearbyQueryDto,
    @UserId() userId: string | null,
  ): Promise<{ pins: VendorPin[] }> {
    return { pins: await this.discovery.listPins(query, userId) };
  }
}
