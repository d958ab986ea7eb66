import type { INestApplication } from '@nestjs/common';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { DEVICE_HEADER } from '@trundle/shared/api/common';
import { ErrorBodyDto } from '../common/error-body.dto';

export function serveOpenApi(app: INestApplication) {
  const outline = new DocumentBuilder()
    .setTitle('Trundle')
    .setVersion('1')
    .addApiKey(
      { type: 'apiKey', in: 'header', name: DEVICE_HEADER, description: "The device's own UUID" },
      'device',
    )
    .addBearerAuth({ type: 'http', bearerFormat: 'opaque' }, 'session')
    .addGlobalResponse(
      { status: '2XX', description: '200 with the reply, or 204 where there is none' },
      { status: 'default', description: 'A refusal or a failure', type: ErrorBodyDto },
    )
    .build();
  SwaggerModule.setup('openapi', app, () => SwaggerModule.createDocument(app, outline), {
    ui: false,
    raw: ['json'],
    jsonDocumentUrl: 'openapi.json',
  });
}
