import { Body, Controller, Get, Param, Post, HttpCode } from '@nestjs/common';
import {
  ATTENTION_KINDS,
  id,
  OFFICE,
  ROLES,
  rulingSchema,
  sealsSchema,
  type AttentionItem,
  type AttentionKind,
  type Ruling,
  type Seals,
} from '@shelfround/domain';
import * as z from 'zod';
import { Allow, CurrentCaller } from '../auth/access.decorators.ts';
import type { Caller } from '../auth/caller.ts';
import { AttentionService } from './attention.service.ts';
import { SealsService } from './seals.service.ts';

@Controller('attention')
@Allow(...OFFICE)
export class AttentionController {
  constructor(
    private readonly attention: AttentionService,
    private readonly seals: SealsService,
  ) {}

  @Get()
  list(@CurrentCaller() caller: Caller): Promise<AttentionItem[]> {
    return this.attention.list(caller);
  }

  /** Carries out the decisions that a restore lost, and gives the seals that have to wait. */
  @Post('seals')
  @Allow(...ROLES)
  @HttpCode(200)
  async restore(@Body({ schema: sealsSchema }) { seals }: Seals): Promise<Seals> {
    return { seals: await this.seals.restore(seals) };
  }

  /** Gives what still waits. */
  @Post(':kind/:id')
  @HttpCode(200)
  async decide(
    @CurrentCaller() caller: Caller,
    @Param('kind', { schema: z.enum(ATTENTION_KINDS) }) kind: AttentionKind,
    @Param('id', { schema: id }) itemId: string,
    @Body({ schema: rulingSchema }) ruling: Ruling,
  ): Promise<AttentionItem[]> {
    await this.attention.decide(caller, kind, itemId, ruling);
    return this.attention.list(caller);
  }
}
