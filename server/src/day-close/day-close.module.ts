import { Module } from '@nestjs/common';
import { syncs } from '../sync/record-types.ts';
import { DayCloseController } from './day-close.controller.ts';
import { dayCloseSync } from './day-close.sync.ts';

@Module({ controllers: [DayCloseController], providers: [syncs(dayCloseSync)] })
export class DayCloseModule {}
