import { Global, Module } from '@nestjs/common';
import { PushOutbox } from './push-outbox.service';

@Global()
@Module({ providers: [PushOutbox], exports: [PushOutbox] })
export class PushModule {}
