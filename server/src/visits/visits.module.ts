import { Module } from '@nestjs/common';
import { syncs } from '../sync/record-types.ts';
import { activityStepSync } from './activity-step.sync.ts';
import { visitTemplateSync } from './visit-template.sync.ts';
import { visitSync } from './visit.sync.ts';

@Module({ providers: [syncs(visitSync), syncs(activityStepSync), syncs(visitTemplateSync)] })
export class VisitsModule {}
