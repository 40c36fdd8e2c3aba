import { Body, Controller, Get, HttpCode, Post } from '@nestjs/common';
import { RouteConfig } from '@nestjs/platform-fastify';
import {
  ROLES,
  telemetrySchema,
  type TelemetryBatch,
  type TelemetryReport,
} from '@shelfround/domain';
import { Allow } from '../auth/access.decorators.ts';
import { bearerToken } from '../auth/access.guard.ts';
import { TelemetryService } from './telemetry.service.ts';

@Controller('telemetry')
export class TelemetryController {
  constructor(private readonly telemetry: TelemetryService) {}

  @Post()
  @HttpCode(202)
  @Allow(...ROLES)
  // By token, since a whole depot shares one address.
  @RouteConfig({ rateLimit: { max: 20, timeWindow: '1 minute', keyGenerator: bearerToken } })
  async add(
    @Body({ schema: telemetrySchema }) batch: TelemetryBatch,
  ): Promise<{ received: number }> {
    await this.telemetry.add(batch);
    return { received: batch.counts.length };
  }

  @Get()
  @Allow('admin')
  report(): Promise<TelemetryReport> {
    return this.telemetry.report();
  }
}
