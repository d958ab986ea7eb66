import { Controller, Headers, Post, RawBody } from '@nestjs/common';
import { Access } from '../access/access.decorator';
import { SIGNATURE_HEADER } from '../payments/webhook';
import { Reconciler } from './reconciler.service';

@Controller('v1/payments/webhook')
@Access('public')
export class WebhookController {
  constructor(private readonly reconciler: Reconciler) {}

  @Post()
  hear(@RawBody() body?: Buffer, @Headers(SIGNATURE_HEADER) signature?: string): Promise<void> {
    return this.reconciler.hear(body, signature);
  }
}
