import { Injectable, type OnApplicationBootstrap } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { awaitsOffice, LONGEST_ABSENCE_DAYS, type Fields } from '@shelfround/domain';
import dayjs from 'dayjs';
import { Any, DataSource, LessThan, Not, type EntityManager } from 'typeorm';
import { ChangeLogEntity } from './log/change-log.entity.ts';
import { cursorToStamp } from './log/cursor.ts';
import { AppliedOpEntity } from './push/applied-op.entity.ts';
import { RefusedOpEntity } from './push/refused-op.entity.ts';

const MARGIN_DAYS = 30;

/** Every phone has heard of what came before this, or will pull from the start. */
export function retentionStart(): string {
  return dayjs()
    .subtract(LONGEST_ABSENCE_DAYS + MARGIN_DAYS, 'day')
    .toISOString();
}

async function forgetRefusals(manager: EntityManager, before: string): Promise<void> {
  const refusals = manager.getRepository(RefusedOpEntity);
  const updatedAt = LessThan(before);
  await refusals.delete({ status: 'applied', updatedAt });
  // Only this row keeps a settled op from being judged afresh, however late it is sent again.
  await refusals.update({ status: 'settled', updatedAt, payload: Not('{}') }, { payload: '{}' });

  const isWithdrawn = { status: 'open' as const, withdrawn: true, updatedAt };
  const unwanted = (await refusals.findBy(isWithdrawn)).filter(
    (op) => !awaitsOffice({ ...op, payload: JSON.parse(op.payload) as Fields }),
  );
  await refusals.delete({ ...isWithdrawn, id: Any(unwanted.map(({ id }) => id)) });
}

/** Keeps the op ledger, refused ops and the change log's evictions from growing for ever. */
@Injectable()
export class RetentionService implements OnApplicationBootstrap {
  constructor(private readonly database: DataSource) {}

  onApplicationBootstrap(): Promise<void> {
    return this.forgetOld();
  }

  @Cron(CronExpression.EVERY_DAY_AT_3AM)
  async forgetOld(): Promise<void> {
    const { manager } = this.database;
    const before = retentionStart();
    await manager.delete(AppliedOpEntity, { appliedAt: LessThan(before) });
    await forgetRefusals(manager, before);
    await manager.delete(ChangeLogEntity, {
      evicted: true,
      stamp: LessThan(String(cursorToStamp(before))),
    });
  }
}
