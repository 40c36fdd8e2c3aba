import { Injectable, type OnApplicationBootstrap } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { LONGEST_ABSENCE_DAYS } from '@shelfround/domain';
import dayjs from 'dayjs';
import { DataSource, LessThan } from 'typeorm';
import { ChangeLogEntity } from './log/change-log.entity.ts';
import { cursorToStamp } from './log/cursor.ts';
import { AppliedOpEntity } from './push/applied-op.entity.ts';
import { RefusedOpEntity } from './push/refused-op.entity.ts';

const MARGIN_DAYS = 30;

/** Keeps the op ledger and the change log's evictions from growing for ever. */
@Injectable()
export class RetentionService implements OnApplicationBootstrap {
  constructor(private readonly database: DataSource) {}

  onApplicationBootstrap(): Promise<void> {
    return this.forgetOld();
  }

  @Cron(CronExpression.EVERY_DAY_AT_3AM)
  async forgetOld(): Promise<void> {
    const { manager } = this.database;
    const before = dayjs()
      .subtract(LONGEST_ABSENCE_DAYS + MARGIN_DAYS, 'day')
      .toISOString();
    await manager.delete(AppliedOpEntity, { appliedAt: LessThan(before) });
    await manager.delete(RefusedOpEntity, { status: 'applied', updatedAt: LessThan(before) });
    await manager.delete(ChangeLogEntity, {
      evicted: true,
      stamp: LessThan(String(cursorToStamp(before))),
    });
  }
}
