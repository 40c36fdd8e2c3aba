import { Controller, Get, NotFoundException, Param } from '@nestjs/common';
import { id, ROLES, type DayClose, type DayReview } from '@shelfround/domain';
import { DataSource } from 'typeorm';
import { Allow, CurrentCaller } from '../auth/access.decorators.ts';
import type { Caller } from '../auth/caller.ts';
import { RecordTypes } from '../sync/record-types.ts';
import { loadVisible } from '../sync/visibility.ts';
import { reviewDay } from './review.ts';

@Controller('day-closes')
@Allow(...ROLES)
export class DayCloseController {
  constructor(
    private readonly database: DataSource,
    private readonly types: RecordTypes,
  ) {}

  /** Fresh until the day is checked, since documents and unloads may still arrive. */
  @Get(':id/review')
  review(
    @CurrentCaller() caller: Caller,
    @Param('id', { schema: id }) closeId: string,
  ): Promise<DayReview | null> {
    return this.database.transaction(async (manager) => {
      const [close] = (await loadVisible(manager, caller, this.types.get('name', 'dayClose'), [
        closeId,
      ])) as DayClose[];
      if (!close) throw new NotFoundException('There is no such day close.');
      return close.status === 'checked' ? close.review : reviewDay(manager, close);
    });
  }
}
