import { Module, type DynamicModule } from '@nestjs/common';
import { AccessModule } from './access/access.module';
import { AuthModule } from './auth/auth.module';
import { CodesModule } from './codes/codes.module';
import { DatabaseModule } from './database/database.module';
import { HealthModule } from './health/health.module';
import { JobsModule } from './jobs/jobs.module';
import { MailModule } from './mail/mail.module';
import { PushModule } from './push/push.module';
import { RateLimitsModule } from './rate-limits/rate-limits.module';
import { UsersModule } from './users/users.module';
import { FavouritesModule } from './favourites/favourites.module';
import { AlertsModule } from './alerts/alerts.module';
import { BoardModule } from './board/board.module';
import { CheckoutModule } from './checkout/checkout.module';
import { MoneyModule } from './money/money.module';
import { OrdersModule } from './orders/orders.module';
import { GeocodeModule } from './geocode/geocode.module';
import { VendorsModule } from './vendors/vendors.module';
import { MenusModule } from './menus/menus.module';
import { DiscoveryModule } from './discovery/discovery.module';
import { TraderModule } from './trader/trader.module';
import { MenuEditorModule } from './menu-editor/menu-editor.module';
import { ScheduleModule } from './schedule/schedule.module';
import { DeletionModule } from './deletion/deletion.module';
import { Settings } from './settings/settings';

@Module({
  imports: [
    DatabaseModule,
    MailModule,
    JobsModule,
    RateLimitsModule,
    AccessModule,
    CodesModule,
    PushModule,
    HealthModule,
    GeocodeModule,
    VendorsModule,
    MenusModule,
    DiscoveryModule,
    OrdersModule,
    CheckoutModule,
    MoneyModule,
    BoardModule,
    TraderModule,
    MenuEditorModule,
    ScheduleModule,
    AuthModule,
    UsersModule,
    FavouritesModule,
    AlertsModule,
    DeletionModule,
  ],
})
export class AppModule {
  static with(settings: Settings): DynamicModule {
    return {
      module: AppModule,
      global: true,
      providers: [{ provide: Settings, useValue: settings }],
      exports: [Settings],
    };
  }
}
