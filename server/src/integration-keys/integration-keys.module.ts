import { Module } from '@nestjs/common';
import { IntegrationKeysController } from './integration-keys.controller.ts';
import { IntegrationKeysService } from './integration-keys.service.ts';

@Module({
  controllers: [IntegrationKeysController],
  providers: [IntegrationKeysService],
  exports: [IntegrationKeysService],
})
export class IntegrationKeysModule {}
