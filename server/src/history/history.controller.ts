import { Controller, Get, Query } from '@nestjs/common';
import { text, type HistoryEntry } from '@shelfround/domain';
import { DataSource } from 'typeorm';
import * as z from 'zod';
import { Allow } from '../auth/access.decorators.ts';
import { HistoryEntryEntity } from './history-entry.entity.ts';

const requestSchema = z.object({
  search: text(100).default(''),
  limit: z.coerce.number().int().min(1).max(100_000).default(100),
});

@Controller('history')
@Allow('admin')
export class HistoryController {
  constructor(private readonly database: DataSource) {}

  @Get()
  list(
    @Query({ schema: requestSchema }) { search, limit }: z.infer<typeof requestSchema>,
  ): Promise<HistoryEntry[]> {
    return this.database
      .createQueryBuilder(HistoryEntryEntity, 'entry')
      .where(
        `strpos(lower(concat_ws(' ', entry."actorName", entry.subject)), lower(:search)) > 0`,
        { search },
      )
      .orderBy('entry.id', 'DESC')
      .limit(limit)
      .getMany();
  }
}
