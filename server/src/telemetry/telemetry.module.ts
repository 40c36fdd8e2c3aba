import { Module } from '@nestjs/common';
import { TelemetryController } from './telemetry.controller.ts';
import { TelemetryService } from './telemetry.service.ts';

@Module({ controllers: [TelemetryController], providers: [TelemetryService] })
export class TelemetryModule {}
