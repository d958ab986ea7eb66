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
    AuthModule,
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
