import { Module } from '@nestjs/common';
import { PaymentReturnController } from './payment-return.controller';
import { Payments } from './payments.service';
import { SwitchClient } from './switch-client.service';

@Module({
  controllers: [PaymentReturnController],
  providers: [Payments, SwitchClient],
  exports: [Payments],
})
export class PaymentsModule {}
