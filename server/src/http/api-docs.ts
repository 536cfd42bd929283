import type { INestApplication } from '@nestjs/common';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';

export const serveApiDocs = (app: INestApplication): void => {
  const about = new DocumentBuilder()
    .setTitle('Caregiver Alert Notifier')
    .setDescription('JSON in and out. An error is `{message}`, in words that a person can act on.')
    .addBearerAuth(
      { type: 'http', description: 'From POST /auth/verify', bearerFormat: 'opaque' },
      'token',
    )
    .addBearerAuth(
      { type: 'http', description: 'From Admin, under Feed', bearerFormat: 'opaque' },
      'feedKey',
    )
    .build();
  SwaggerModule.setup('api-docs', app, () => SwaggerModule.createDocument(app, about));
};
