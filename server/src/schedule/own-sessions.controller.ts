import { Body, Controller, Get, Post, Put, Query } from '@nestjs/common';
import { Access } from '../access/access.decorator';
import { IdParam } from '../common/id-param.decorator';
import { OwnVendorId } from '../vendors/own-vendor.decorator';
import {
  NewSessionsDto,
  SessionCancelDto,
  SessionEditDto,
  SessionQueryDto,
} from './dto/session.dto';
import { OwnSessionsService } from './own-sessions.service';
import { SessionEditorService } from './session-editor.service';

@Access('signed-in')
@Controller('v1/trader/sessions')
export class OwnSessionsController {
  constructor(
    private readonly sessions: OwnSessionsService,
    private readonly editor: SessionEditorService,
  ) {}

  @Get()
  list(@OwnVendorId() vendorId: string, @Query() query: SessionQueryDto) {
    return this.sessions.list(vendorId, query);
  }

  @Post()
  async add(@OwnVendorId() vendorId: string, @Body() body: NewSessionsDto) {
    return { sessions: await this.editor.add(vendorId, body) };
  }

  @Put(':id')
  update(@OwnVendorId() vendorId: string, @IdParam() id: string, @Body() body: SessionEditDto) {
    return this.editor.update(vendorId, id, body);
  }

  @Post(':id/cancel')
  cancel(@OwnVendorId() vendorId: string, @IdParam() id: string, @Body() body: SessionCancelDto) {
    return this.editor.cancel(vendorId, id, body);
  }
}
