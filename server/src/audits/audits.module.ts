import { Module } from '@nestjs/common';
import { syncs } from '../sync/record-types.ts';
import { assetAuditSync } from './asset-audit.sync.ts';
import { locationAuditSync } from './location-audit.sync.ts';
import { tradeAssetSync } from './trade-asset.sync.ts';

@Module({ providers: [syncs(locationAuditSync), syncs(tradeAssetSync), syncs(assetAuditSync)] })
export class AuditsModule {}
