import {
  Controller,
  Get,
  Header,
  HttpCode,
  Param,
  Post,
  Req,
  type StreamableFile,
} from '@nestjs/common';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';
import { fileTooLarge, id, MAX_FILE_BYTES, parseOrRefuse, ROLES } from '@shelfround/domain';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import { Allow, CurrentCaller } from '../auth/access.decorators.ts';
import type { Caller } from '../auth/caller.ts';
import { readForm } from '../http/multipart.ts';
import { MediaService } from './media.service.ts';

const fieldsSchema = z.object({ attachmentId: id });

@Controller('media')
@Allow(...ROLES)
export class MediaController {
  constructor(private readonly media: MediaService) {}

  @Post()
  @HttpCode(200)
  @ApiConsumes('multipart/form-data')
  @ApiBody({
    schema: {
      type: 'object',
      required: ['attachmentId', 'file'],
      properties: {
        attachmentId: { type: 'string', format: 'uuid', description: 'Push its op first' },
        file: { type: 'string', format: 'binary', description: 'Up to 10 MB' },
      },
    },
  })
  async upload(
    @CurrentCaller() caller: Caller,
    @Req() request: FastifyRequest,
  ): Promise<{ storageKey: string }> {
    const { fields, bytes } = await readForm(request, MAX_FILE_BYTES, fileTooLarge);
    const { attachmentId } = parseOrRefuse(fieldsSchema, fields);
    return { storageKey: await this.media.store(caller, attachmentId, bytes) };
  }

  @Get(':storageKey')
  @Header('Cache-Control', 'no-store')
  download(
    @CurrentCaller() caller: Caller,
    @Param('storageKey') storageKey: string,
  ): Promise<StreamableFile> {
    return this.media.fetch(caller, storageKey);
  }
}
