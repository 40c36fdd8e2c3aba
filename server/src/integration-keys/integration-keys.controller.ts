import { Body, Controller, Delete, Get, HttpCode, Param, Post } from '@nestjs/common';
import { id, newKeySchema, type IntegrationKey, type NewKey } from '@shelfround/domain';
import { Allow, CurrentCaller } from '../auth/access.decorators.ts';
import type { Caller } from '../auth/caller.ts';
import { IntegrationKeysService } from './integration-keys.service.ts';

@Controller('integration-keys')
@Allow('admin')
export class IntegrationKeysController {
  constructor(private readonly keys: IntegrationKeysService) {}

  @Get()
  list(): Promise<IntegrationKey[]> {
    return this.keys.list();
  }

  @Post()
  create(
    @CurrentCaller() caller: Caller,
    @Body({ schema: newKeySchema }) key: NewKey,
  ): Promise<{ id: string; key: string }> {
    return this.keys.create(caller, key);
  }

  @Delete(':id')
  @HttpCode(204)
  revoke(
    @CurrentCaller() caller: Caller,
    @Param('id', { schema: id }) keyId: string,
  ): Promise<void> {
    return this.keys.revoke(caller, keyId);
  }
}
