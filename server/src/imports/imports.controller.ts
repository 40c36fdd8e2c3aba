import { Controller, HttpCode, Param, Post, Req } from '@nestjs/common';
import {
  IMPORT_KINDS,
  type ImportKind,
  type ImportOutline,
  type ImportResult,
} from '@shelfround/domain';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { Allow } from '../auth/access.decorators.ts';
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
    @Param('kind', { schema: kindSchema }) kind: ImportKind,
    @Req() request: FastifyRequest,
  ): Promise<ImportResult> {
    return this.imports.run(KINDS[kind], await readUpload(request));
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
