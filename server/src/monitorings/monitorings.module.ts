import { Module } from '@nestjs/common';
import { syncs } from '../sync/record-types.ts';
import { answerSync } from './answer.sync.ts';
import { AnswersController } from './answers.controller.ts';
import { monitoringSync } from './monitoring.sync.ts';

@Module({ controllers: [AnswersController], providers: [syncs(monitoringSync), syncs(answerSync)] })
export class MonitoringsModule {}
