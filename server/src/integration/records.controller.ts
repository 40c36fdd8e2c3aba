import { Body, Controller, Get, Header, HttpCode, Param, Post, Query } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import {
  IMPORT_KINDS,
  pullSchema,
  type ImportKind,
  type ImportResult,
  type PullRequest,
} from '@shelfround/domain';
import * as z from 'zod';
import { AllowKey, KeyMakerId } from '../auth/access.decorators.ts';
import { toErrors, type RefusedRow } from '../imports/faults.ts';
import { KINDS } from '../imports/kinds/index.ts';
import { UpsertService } from '../imports/upsert/upsert.service.ts';
import { FeedsService, type FeedPage } from './feeds.service.ts';
import { feedSchema, type Feed } from './feeds.ts';
import { publicName, readItems, upsertSchema, type UpsertRequest } from './items.ts';
import { ApiFeed, ApiUpsert } from './openapi.ts';

@Controller('integration/v1')
@ApiTags('Integration')
export class RecordsController {
  constructor(
    private readonly feeds: FeedsService,
    private readonly upserts: UpsertService,
  ) {}

  @Get(':kind')
  @AllowKey('read')
  @Header('Cache-Control', 'no-store')
  @ApiFeed()
  feed(
    @Param('kind', { schema: feedSchema }) feed: Feed,
    @Query({ schema: pullSchema.pick({ since: true, limit: true }) }) request: PullRequest,
  ): Promise<FeedPage> {
    return this.feeds.page(feed, request);
  }

  @Post(':kind')
  @AllowKey('write')
  @HttpCode(200)
  @ApiUpsert()
  async upsert(
    @KeyMakerId() userId: string,
    @Param('kind', { schema: z.enum(IMPORT_KINDS) }) kind: ImportKind,
    @Body({ schema: upsertSchema }) { items, dryRun }: UpsertRequest,
  ): Promise<ImportResult> {
    const unread: RefusedRow[] = [];
    const entries = await readItems(KINDS[kind], items, unread);
    const { refused, ...counts } = await this.upserts.upsert(KINDS[kind], entries, {
      defaults: {},
      dryRun,
      userId,
    });
    return { ...counts, errors: toErrors([...unread, ...refused], publicName) };
  }
}
