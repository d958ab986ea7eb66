import { Body, Controller, Delete, Post, Put } from '@nestjs/common';
import { Access } from '../access/access.decorator';
import { IdParam } from '../common/id-param.decorator';
import { OwnVendorId } from '../vendors/own-vendor.decorator';
import { ArrangementDto, SectionDto } from './dto/section.dto';
import { SectionsService } from './sections.service';

@Access('signed-in')
@Controller('v1/trader/sections')
export class SectionsController {
  constructor(private readonly sections: SectionsService) {}

  @Post()
  add(@OwnVendorId() vendorId: string, @Body() body: SectionDto) {
    return this.sections.add(vendorId, body.title);
  }

  @Put(':id')
  rename(@OwnVendorId() vendorId: string, @IdParam() id: string, @Body() body: SectionDto) {
    return this.sections.rename(vendorId, id, body.title);
  }

  @Put(':id/order')
  arrange(@OwnVendorId() vendorId: string, @IdParam() id: string, @Body() body: ArrangementDto) {
    return this.sections.arrangeItems(vendorId, id, body.ids);
  }

  @Delete(':id')
  remove(@OwnVendorId() vendorId: string, @IdParam() id: string) {
    return this.sections.remove(vendorId, id);
  }
}
