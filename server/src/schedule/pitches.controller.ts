import { Body, Controller, Delete, Get, Post } from '@nestjs/common';
import type { SavedPitch } from '@trundle/shared/api/trader';
import { Access } from '../access/access.decorator';
import { IdParam } from '../common/id-param.decorator';
import { OwnVendorId } from '../vendors/own-vendor.decorator';
import { PitchInputDto } from './dto/pitch.dto';
import { PitchesService } from './pitches.service';

@Access('signed-in')
@Controller('v1/trader/pitches')
export class PitchesController {
  constructor(private readonly pitches: PitchesService) {}

  @Get()
  async list(@OwnVendorId() vendorId: string): Promise<{ pitches: SavedPitch[] }> {
    return { pitches: await this.pitches.list(vendorId) };
  }

  @Post()
  add(@OwnVendorId() vendorId: string, @Body() body: PitchInputDto): Promise<SavedPitch> {
    return this.pitches.add(vendorId, body);
  }

  @Delete(':id')
  remove(@OwnVendorId() vendorId: string, @IdParam() id: string): Promise<void> {
    return this.pitches.remove(vendorId, id);
  }
}
