import { Module } from '@nestjs/common';
import { syncs } from '../sync/record-types.ts';
import { campaignSync } from './campaign.sync.ts';

@Module({ providers: [syncs(campaignSync)] })
export class CampaignsModule {}
