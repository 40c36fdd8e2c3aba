import { Module } from '@nestjs/common';
import { syncs } from '../sync/record-types.ts';
import { taskSync } from './task.sync.ts';

@Module({ providers: [syncs(taskSync)] })
export class TasksModule {}
