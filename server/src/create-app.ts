import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import { HttpException, StandardSchemaValidationPipe } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import type { FastifyReply } from 'fastify';
import { AppModule } from './app.module.ts';
import type { Config } from './config.ts';
import { openDatabase } from './database/data-source.ts';
import { ErrorFilter, sendError } from './http/error.filter.ts';
import { nestLogger } from './http/logger.ts';

const MAX_BODY_BYTES = 20 * 1024 * 1024;

export async function createApp(config: Config): Promise<NestFastifyApplication> {
  const database = await openDatabase(config.DATABASE_URL);
  const adapter = new FastifyAdapter({
    // A failed query's error carries the records that it was writing.
    logger: { level: config.LOG_LEVEL, redact: ['err.parameters'] },
    bodyLimit: MAX_BODY_BYTES,
    trustProxy: config.TRUST_PROXY,
    // A URL that the router cannot read never reaches Nest.
    frameworkErrors: (error: unknown, _request: unknown, reply: FastifyReply) =>
      sendError(error, reply),
  });
  const app = await NestFactory.create<NestFastifyApplication>(
    AppModule.with(config, database),
    adapter,
    { logger: nestLogger(adapter.getInstance().log), abortOnError: false },
  );

  await app.register(helmet);
  await app.register(compress, {
    encodings: ['gzip'],
    zlibOptions: { level: 1, chunkSize: 128 * 1024 },
  });
  await app.register(rateLimit, {
    global: false,
    errorResponseBuilder: () => new HttpException('Too many requests. Try again in a minute.', 429),
  });
  await app.register(multipart);
  // Callers prove themselves by bearer token and never by cookie, so any origin may ask.
  app.enableCors({ methods: '*', exposedHeaders: '*', maxAge: 7200 });
  app.useGlobalPipes(new StandardSchemaValidationPipe());
  app.useGlobalFilters(new ErrorFilter());

  const openApi = new DocumentBuilder()
    .setTitle('Shelfround')
    .setVersion('1')
    .addBearerAuth()
    .build();
  SwaggerModule.setup('openapi', app, () => SwaggerModule.createDocument(app, openApi), {
    ui: false,
    raw: ['json'],
    jsonDocumentUrl: 'openapi.json',
  });
  return app;
}
