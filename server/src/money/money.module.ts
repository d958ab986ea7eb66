import { Module } from '@nestjs/common';
import { CheckoutModule } from '../checkout/checkout.module';
import { OrdersModule } from '../orders/orders.module';
import { PaymentsModule } from '../payments/payments.module';
import { MoneyService } from './money.service';
import { Reconciler } from './reconciler.service';
import { WebhookController } from './webhook.controller';

@Module({
  imports: [CheckoutModule, OrdersModule, PaymentsModule],
  controllers: [WebhookController],
  providers: [MoneyService, Reconciler],
})
export class MoneyModule {}
