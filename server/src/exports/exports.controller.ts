import { Controller, Get, Header, Param, Query, Res, type StreamableFile } from '@nestjs/common';
import { ApiProduces } from '@nestjs/swagger';
import {
  EXPORT_KINDS,
  exportFiltersSchema,
  ROLES,
  type ExportFilters,
  type ExportKind,
} from '@shelfround/domain';
import type { FastifyReply } from 'fastify';
import * as z from 'zod';
import { Allow, CurrentCaller } from '../auth/access.decorators.ts';
import type { Caller } from '../auth/caller.ts';
import { ExportsService } from './exports.service.ts';

const STALLED_MS = 120_000;

@Controller('exports')
@Allow(...ROLES)
export class ExportsController {
  constructor(private readonly exports: ExportsService) {}

  @Get(':kind')
  @Header('Cache-Control', 'no-store')
  @ApiProduces('text/csv')
  file(
    @CurrentCaller() caller: Caller,
    @Param('kind', { schema: z.enum(EXPORT_KINDS) }) kind: ExportKind,
    @Query({ schema: exportFiltersSchema }) filters: ExportFilters,
    @Res({ passthrough: true }) { raw }: FastifyReply,
  ): Promise<StreamableFile> {
    // A phone that has lost its signal would otherwise keep a database connection for good.
    raw.setTimeout(STALLED_MS, () => raw.destroy());
    return this.exports.file(caller, kind, filters);
  }
}
