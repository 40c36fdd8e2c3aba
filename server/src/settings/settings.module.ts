import { Module } from '@nestjs/common';
import { syncs } from '../sync/record-types.ts';
import { settingSync } from './setting.sync.ts';

@Module({ providers: [syncs(settingSync)] })
export class SettingsModule {}
