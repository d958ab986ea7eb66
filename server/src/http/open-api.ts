import type { INestApplication } from '@nestjs/common';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { DEVICE_HEADER } from '@trundle/shared/api/common';
import { ACCESS_LEVEL, type AccessLevel } from '../access/access.decorator';
import { ErrorBodyDto } from '../common/error-body.dto';

const GUEST = { device: [] };
const ACCOUNT = { device: [], session: [] };

// Any one entry of a list is enough.
const SECURITY: Record<AccessLevel, Record<string, string[]>[]> = {
  public: [],
  optional: [{}, ACCOUNT],
  device: [GUEST, ACCOUNT],
  'signed-in': [ACCOUNT],
};

function describe(app: INestApplication) {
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
  const document = SwaggerModule.createDocument(app, outline);
  for (const operation of Object.values(document.paths).flatMap(path => Object.values(path))) {
    const level: AccessLevel = operation[ACCESS_LEVEL];
    operation.security = SECURITY[level];
    // Nest assumes these from the method, but the reply decides the status.
    delete operation.responses[200];
    delete operation.responses[201];
  }
  return document;
}

export function serveOpenApi(app: INestApplication) {
  SwaggerModule.setup('openapi', app, () => describe(app), {
    ui: false,
    raw: ['json'],
    jsonDocumentUrl: 'openapi.json',
  });
}
