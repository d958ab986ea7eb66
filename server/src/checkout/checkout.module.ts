import { Module } from '@nestjs/common';
import { GeocodeModule } from '../geocode/geocode.module';
import { OrdersModule } from '../orders/orders.module';
import { PaymentsModule } from '../payments/payments.module';
import { CheckoutController } from './checkout.controller';
import { CheckoutService } from './checkout.service';
import { OrderIntake } from './order-intake.service';
import { Placement } from './placement.service';
import { SlotsService } from './slots.service';

@Module({
  imports: [GeocodeModule, OrdersModule, PaymentsModule],
  controllers: [CheckoutController],
  providers: [CheckoutService, OrderIntake, Placement, SlotsService],
  exports: [Placement],
})
export class CheckoutModule {}
