import { Global, Module } from '@nestjs/common';
import { PushFallback } from './push-fallback.service';
import { PushGateway } from './push-gateway.service';
import { PushInbox } from './push-inbox.service';
import { PushListener } from './push-listener.service';
import { PushOutbox } from './push-outbox.service';
import { PushStreams } from './push-streams.service';
import { PushController } from './push.controller';

@Global()
@Module({
  controllers: [PushController],
  providers: [PushOutbox, PushInbox, PushStreams, PushListener, PushFallback, PushGateway],
  exports: [PushOutbox, PushInbox],
})
export class PushModule {}
