import { Controller, Get, Query } from '@nestjs/common';
import type { Geocoded } from '@trundle/shared/api/geocode';
import { Access } from '../access/access.decorator';
import { GeocodeQueryDto } from './dto/geocode-query.dto';
import { GeocodeService } from './geocode.service';

@Access('public')
@Controller('v1/geocode')
export class GeocodeController {
  constructor(private readonly geocode: GeocodeService) {}

  @Get()
  search(@Query() query: GeocodeQueryDto): Promise<Geocoded> {
    return this.geocode.search(query.q);
  }
}
