import { Controller, Get, Query } from '@nestjs/common';
import { answerSchema, forbidden, OFFICE, type Answer } from '@shelfround/domain';
import { DataSource } from 'typeorm';
import type * as z from 'zod';
import { Allow, CurrentCaller } from '../auth/access.decorators.ts';
import { coversTerritory, type Caller } from '../auth/caller.ts';
import { CustomerEntity } from '../customers/customer.entity.ts';
import { AnswerEntity } from './answer.entity.ts';

const latestSchema = answerSchema.pick({ customerId: true, userId: true });

@Controller('answers')
export class AnswersController {
  constructor(private readonly database: DataSource) {}

  /** What a rep's phone holds of one colleague's answers at a store. Office phones ask instead. */
  @Get('latest')
  @Allow(...OFFICE)
  async latest(
    @CurrentCaller() caller: Caller,
    @Query({ schema: latestSchema }) { customerId, userId }: z.infer<typeof latestSchema>,
  ): Promise<Answer[]> {
    const { manager } = this.database;
    const customer = await manager.findOneBy(CustomerEntity, { id: customerId });
    if (!customer || !coversTerritory(caller, customer.territoryId))
      throw forbidden('This customer is not in your territories.');
    return manager.findBy(AnswerEntity, { customerId, userId, superseded: false });
  }
}
