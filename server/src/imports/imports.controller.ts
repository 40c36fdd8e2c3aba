import { Controller, Get, HttpCode, Param, Post, Req, type StreamableFile } from '@nestjs/common';
import {
  IMPORT_FIELDS,
  IMPORT_KINDS,
  type ImportKind,
  type ImportOutline,
  type ImportProgress,
  type ImportResult,
} from '@shelfround/domain';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import { Allow, CurrentCaller } from '../auth/access.decorators.ts';
import type { Caller } from '../auth/caller.ts';
import { csvFile } from '../exports/csv-file.ts';
import { ImportsService } from './imports.service.ts';
import { KINDS } from './kinds/index.ts';
import { ApiUpload, readUpload } from './upload.ts';

const kindSchema = z.enum(IMPORT_KINDS);

@Controller('imports')
@Allow('admin')
export class ImportsController {
  constructor(private readonly imports: ImportsService) {}

  @Post(':kind')
  @HttpCode(200)
  @ApiUpload()
  async run(
    @CurrentCaller() caller: Caller,
    @Param('kind', { schema: kindSchema }) kind: ImportKind,
    @Req() request: FastifyRequest,
  ): Promise<ImportResult> {
    return this.imports.run(KINDS[kind], await readUpload(request), caller.id);
  }

  @Get('progress')
  progress(@CurrentCaller() caller: Caller): ImportProgress {
    return this.imports.progress(caller.id);
  }

  /** People fill these columns with codes and names, so no heading asks for an id. */
  @Get(':kind/template')
  template(@Param('kind', { schema: kindSchema }) kind: ImportKind): StreamableFile {
    const headings = IMPORT_FIELDS[kind].map((field) => field.replace(/Id$/, ''));
    return csvFile(`${kind}-template`, [[headings]]);
  }

  @Post(':kind/outline')
  @HttpCode(200)
  @ApiUpload()
  async outline(
    @Param('kind', { schema: kindSchema }) kind: ImportKind,
    @Req() request: FastifyRequest,
  ): Promise<ImportOutline> {
    return this.imports.outline(KINDS[kind], await readUpload(request));
  }
}
