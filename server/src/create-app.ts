import 'reflect-metadata';
import { NestFactory } from '@nestjs/core';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { AppModule } from './app.module';
import { ErrorFilter } from './common/error.filter';
import { validationPipe } from './common/validation.pipe';
import { createAdapter } from './http/adapter';
import { nestLogger } from './http/logging';
import { serveOpenApi } from './http/open-api';
import type { Settings } from './settings/settings';

export async function createApp(settings: Settings): Promise<NestFastifyApplication> {
  const adapter = createAdapter(settings);
  const app = await NestFactory.create<NestFastifyApplication>(AppModule.with(settings), adapter, {
    logger: nestLogger(adapter.getInstance().log),
    abortOnError: false,
    rawBody: true,
  });
  if (settings.corsOrigins.length > 0)
    app.enableCors({
      origin: settings.corsOrigins,
      methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
      maxAge: 7200,
    });
  app.useGlobalFilters(new ErrorFilter());
  app.useGlobalPipes(validationPipe);
  serveOpenApi(app);
  return app;
}
