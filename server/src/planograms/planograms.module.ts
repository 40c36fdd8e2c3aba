import { Module } from '@nestjs/common';
import { syncs } from '../sync/record-types.ts';
import { planogramCheckSync, planogramSync } from './planogram.sync.ts';

@Module({ providers: [syncs(planogramSync), syncs(planogramCheckSync)] })
export class PlanogramsModule {}
