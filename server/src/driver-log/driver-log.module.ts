import { Module } from '@nestjs/common';
import { syncs } from '../sync/record-types.ts';
import { driverLogEntrySync } from './driver-log-entry.sync.ts';

@Module({ providers: [syncs(driverLogEntrySync)] })
export class DriverLogModule {}
