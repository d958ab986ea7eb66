import { Body, Controller, Get, Post } from '@nestjs/common';
import { Access } from '../access/access.decorator';
import { CurrentCaller, type Caller } from '../access/caller';
import { ConfirmableDto } from '../common/common.dto';
import { DeletionService } from './deletion.service';

@Access('device')
@Controller('v1/deletion')
export class DeletionController {
  constructor(private readonly deletion: DeletionService) {}

  @Get()
  preview(@CurrentCaller() caller: Caller) {
    return this.deletion.preview(caller);
  }

  @Post()
  erase(@CurrentCaller() caller: Caller, @Body() request: ConfirmableDto) {
    return this.deletion.erase(caller, request);
  }
}
