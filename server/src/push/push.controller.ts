import { Body, Controller, Get, Post, Put, Res } from '@nestjs/common';
import { PUSH_STREAM_PATH } from '@trundle/shared/api/push';
import type { FastifyReply } from 'fastify';
import { Access } from '../access/access.decorator';
import { CurrentCaller, type Caller } from '../access/caller';
import { uuid } from '../common/uuid';
import { PushReceiptsDto, PushTokenDto } from './dto/push.dto';
import { EventStream } from './event-stream';
import { PushGateway } from './push-gateway.service';
import { PushInbox } from './push-inbox.service';
import { PushStreams } from './push-streams.service';

@Access('device')
@Controller()
export class PushController {
  constructor(
    private readonly inbox: PushInbox,
    private readonly streams: PushStreams,
    private readonly gateway: PushGateway,
  ) {}

  @Get(PUSH_STREAM_PATH)
  async stream(@CurrentCaller() { deviceHash }: Caller, @Res() reply: FastifyReply) {
    const lastSeen = uuid(reply.request.headers['last-event-id']).value;
    if (lastSeen) await this.inbox.take(deviceHash, [lastSeen]);
    this.streams.add(deviceHash, new EventStream(reply));
  }

  @Get('v1/push/messages')
  async messages(@CurrentCaller() { deviceHash }: Caller) {
    const waiting = await this.inbox.waitingFor([deviceHash]);
    return { messages: waiting.flatMap(device => device.messages) };
  }

  @Post('v1/push/receipts')
  take(@CurrentCaller() { deviceHash }: Caller, @Body() { ids }: PushReceiptsDto) {
    return this.inbox.take(deviceHash, ids);
  }

  @Put('v1/push/token')
  saveToken(@CurrentCaller() caller: Caller, @Body() { token }: PushTokenDto) {
    return this.gateway.register(caller, token);
  }
}
