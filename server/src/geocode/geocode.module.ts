import { Module } from '@nestjs/common';
import { GeocodeController } from './geocode.controller';
import { GeocodeService } from './geocode.service';
import { PostcodesService } from './postcodes.service';
import { TownsService } from './towns.service';

@Module({
  controllers: [GeocodeController],
  providers: [GeocodeService, PostcodesService, TownsService],
  exports: [GeocodeService],
})
export class GeocodeModule {}
