import { Module } from '@nestjs/common';
import { syncs } from '../sync/record-types.ts';
import { territorySync } from './territory.sync.ts';

@Module({ providers: [syncs(territorySync)] })
export class TerritoriesModule {}
