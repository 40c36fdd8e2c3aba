import { Body, Controller, Get, Header, HttpCode, Post, Query } from '@nestjs/common';
import {
  pullSchema,
  pushSchema,
  ROLES,
  type PullRequest,
  type PushReply,
  type PushRequest,
} from '@shelfround/domain';
import { Allow, CurrentCaller } from '../auth/access.decorators.ts';
import type { Caller } from '../auth/caller.ts';
import { PullService } from './pull.service.ts';
import { PushService } from './push/push.service.ts';

@Controller('sync')
@Allow(...ROLES)
export class SyncController {
  constructor(
    private readonly pulls: PullService,
    private readonly pushes: PushService,
  ) {}

  @Get()
  @Header('Content-Type', 'application/json; charset=utf-8')
  @Header('Cache-Control', 'no-store')
  pull(
    @CurrentCaller() caller: Caller,
    @Query({ schema: pullSchema }) request: PullRequest,
  ): Promise<string> {
    return this.pulls.pull(caller, request);
  }

  @Post('ops')
  @HttpCode(200)
  push(
    @CurrentCaller() caller: Caller,
    @Body({ schema: pushSchema }) request: PushRequest,
  ): Promise<PushReply> {
    return this.pushes.push(caller, request);
  }
}
