import { Module } from '@nestjs/common';
import { OrdersModule } from '../orders/orders.module';
import { AuthController } from './auth.controller';
import { AuthService } from './auth.service';

@Module({ imports: [OrdersModule], controllers: [AuthController], providers: [AuthService] })
export class AuthModule {}
